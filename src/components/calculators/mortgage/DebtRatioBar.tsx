import type { ReactElement } from 'react';

import { TONE_TOKENS } from '@/constants/colors';
import { formatNumber } from '@/lib/money/formatNumber';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { LinearProgress } from '../../ui/LinearProgress';
import { Row } from '../../ui/Row';
import { StrongText } from '../../ui/StrongText';

interface DebtRatioBarProps {
  label: string;
  /** `undefined` until an income is entered. */
  percent: number | undefined;
  limitPercent: number;
}

export function DebtRatioBar({ label, percent, limitPercent }: DebtRatioBarProps): ReactElement {
  const isOverLimit = percent !== undefined && percent > limitPercent;
  const tokens = TONE_TOKENS[isOverLimit ? 'warning' : 'positive'];
  return (
    <Column gap="sm">
      <Row accessible justify="space-between">
        <AppText variant="label">{label}</AppText>
        {percent === undefined ? (
          <AppText variant="caption">Usually up to {limitPercent}%</AppText>
        ) : (
          <AppText variant="caption">
            <StrongText color={tokens.text}>{formatNumber(percent, 1)}%</StrongText>,{' '}
            {isOverLimit ? 'above' : 'within'} the usual {limitPercent}%
          </AppText>
        )}
      </Row>
      <LinearProgress
        fraction={(percent ?? 0) / 100}
        markerFraction={limitPercent / 100}
        color={tokens.fill}
        accessibilityLabel={`${label} as a share of income`}
      />
    </Column>
  );
}
