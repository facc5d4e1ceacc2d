import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FigureText } from '../../ui/FigureText';
import { Row } from '../../ui/Row';

interface ScheduleColumnsProps {
  leading: ReactNode;
  principal: string;
  interest: string;
  balance: string;
  isHeader?: boolean;
}

/** The four columns of the schedule, at the same widths in every row. */
export function ScheduleColumns(props: ScheduleColumnsProps): ReactElement {
  const { leading, principal, interest, balance, isHeader } = props;
  const variant = isHeader ? 'caption' : 'tableCell';
  return (
    <Row gap="xs">
      <Row gap="xs" style={styles.leading}>
        {leading}
      </Row>
      <View style={styles.amount}>
        <FigureText variant={variant} align="right">
          {principal}
        </FigureText>
      </View>
      <View style={styles.amount}>
        <FigureText variant={variant} align="right">
          {interest}
        </FigureText>
      </View>
      <View style={styles.balance}>
        <FigureText variant={isHeader ? 'caption' : 'amountSmall'} align="right">
          {balance}
        </FigureText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  leading: { flex: 4 },
  amount: { flex: 8 },
  balance: { flex: 10 },
});
