import type { ReactElement, ReactNode } from 'react';

import type { ColorToken } from '@/constants/colors';

import { AppText } from './AppText';
import { Column } from './Column';
import { Divider } from './Divider';
import { FigureText } from './FigureText';
import { Row } from './Row';
import { StatGroup, type Stat } from './StatGroup';
import { Surface } from './Surface';

interface OverviewCardProps {
  /** Content above the label. */
  header?: ReactNode;
  /** Text, or a control such as a month picker. */
  label: string | ReactElement;
  /** A badge on the line of the label, which leaves the figure its full width. */
  badge?: ReactNode;
  value: string;
  valueColor?: ColorToken;
  valueSuffix?: string;
  caption?: string;
  /** A ring or a badge beside the figure. */
  trailing?: ReactNode;
  stats?: Stat[];
  onPress?: () => void;
  /** A chart or a sentence beneath the figure. */
  children?: ReactNode;
}

/** The card that leads a screen with one large figure. */
export function OverviewCard(props: OverviewCardProps): ReactElement {
  const { header, label, value, valueColor, valueSuffix, caption, trailing, stats } = props;
  return (
    <Surface onPress={props.onPress}>
      <Row gap="md" align="flex-start">
        <Column fills>
          {header}
          <Row wraps gap="xs" justify="space-between">
            {typeof label === 'string' ? <AppText variant="caption">{label}</AppText> : label}
            {props.badge}
          </Row>
          <FigureText variant="amountLarge" color={valueColor} suffix={valueSuffix}>
            {value}
          </FigureText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </Column>
        {trailing}
      </Row>
      {props.children}
      {stats && <Divider />}
      {stats && <StatGroup stats={stats} />}
    </Surface>
  );
}
