import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';

import { AppText } from './AppText';
import { Column } from './Column';
import { FigureText } from './FigureText';
import { Row } from './Row';

export interface Stat {
  label: string;
  value: string;
  color?: ColorToken;
}

/** Two or three labelled figures in equal columns. */
export function StatGroup({ stats }: { stats: Stat[] }): ReactElement {
  return (
    <Row align="flex-end">
      {stats.map(({ label, value, color }) => (
        <Column key={label} fills accessible aria-label={`${label}, ${value}`}>
          <AppText variant="caption">{label}</AppText>
          <FigureText color={color}>{value}</FigureText>
        </Column>
      ))}
    </Row>
  );
}
