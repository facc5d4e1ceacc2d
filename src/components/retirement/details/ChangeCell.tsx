import type { ReactElement } from 'react';

import type { ColorToken } from '@/constants/colors';
import {
  countPointChange,
  formatPointChange,
  formatSuccessRate,
} from '@/lib/retirement/successDisplay';

import { ActionButton } from '../../ui/ActionButton';
import type { IconName } from '../../ui/Icon';
import { ListCell } from '../../ui/ListCell';
import { StrongText } from '../../ui/StrongText';

interface ChangeCellProps {
  icon?: IconName;
  title: string;
  currentRate: number;
  /** The rate after the change; `undefined` while it is being calculated. */
  changedRate: number | undefined;
  onApply: () => void;
}

function getChangeColor(pointChange: number): ColorToken {
  if (pointChange === 0) return 'textSecondary';
  return pointChange > 0 ? 'positive' : 'negative';
}

/** A proposed change to a plan, with its computed effect and an Apply button. */
export function ChangeCell({
  icon,
  title,
  currentRate,
  changedRate,
  onApply,
}: ChangeCellProps): ReactElement {
  if (changedRate === undefined)
    return <ListCell aria-busy icon={icon} title={title} subtitle="Calculating…" />;
  const pointChange = countPointChange(currentRate, changedRate);
  return (
    <ListCell
      icon={icon}
      title={title}
      subtitle={
        <>
          {formatSuccessRate(changedRate)} success ·{' '}
          <StrongText color={getChangeColor(pointChange)}>
            {formatPointChange(pointChange)}
          </StrongText>
        </>
      }
      trailing={
        <ActionButton
          size="small"
          variant="secondary"
          label="Apply"
          accessibilityLabel={`Apply: ${title}`}
          onPress={onApply}
        />
      }
    />
  );
}
