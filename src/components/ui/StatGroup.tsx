import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/constants/colors';

import { AppText } from './AppText';
import { Column } from './Column';
import { FigureText } from './FigureText';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface Stat {
  label: string;
  value: string;
  color?: ColorToken;
  onPress?: () => void;
}

/** Two or three labelled figures in equal columns, at most two to a line with large text. */
export function StatGroup({ stats }: { stats: Stat[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <Row wraps={hasLargeText} align="flex-end">
      {stats.map(({ label, value, color, onPress }) => {
        const statProps = {
          accessible: true,
          'aria-label': `${label}, ${value}`,
          style: hasLargeText ? styles.largeStat : styles.stat,
        };
        const content = (
          <Column>
            <AppText variant="caption">{label}</AppText>
            <FigureText color={color}>{value}</FigureText>
          </Column>
        );
        return onPress ? (
          <Touchable key={label} {...statProps} hitSlop={4} onPress={onPress}>
            {content}
          </Touchable>
        ) : (
          <View key={label} {...statProps}>
            {content}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1 },
  largeStat: { flexGrow: 1, flexBasis: '40%' },
});
