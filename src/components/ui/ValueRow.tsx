import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Row } from './Row';
import type { Stat } from './StatGroup';

/** A label and its figure on one line of a card. */
export function ValueRow({
  label,
  value,
  color,
  isTotal,
}: Omit<Stat, 'onPress'> & { isTotal?: boolean }): ReactElement {
  return (
    <Row gap="md" justify="space-between" accessible aria-label={`${label}, ${value}`}>
      <AppText variant={isTotal ? 'rowTitle' : 'body'}>{label}</AppText>
      <AppText variant="amount" color={color} style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });
