import type { ReactElement } from 'react';

import { TONE_TOKENS } from '@/constants/colors';
import { TARGET_SUCCESS_RATE } from '@/lib/retirement/analysis/targets';
import { formatSuccessRate, getVerdict } from '@/lib/retirement/successDisplay';

import { ProgressRing } from '../ui/ProgressRing';

interface SuccessRingProps {
  /** `undefined` draws an empty ring. */
  successRate: number | undefined;
  size: 'small' | 'footer' | 'medium' | 'large';
}

export function SuccessRing({ successRate, size }: SuccessRingProps): ReactElement {
  if (successRate === undefined)
    return <ProgressRing size={size} fraction={0} color="border" label="–" />;
  return (
    <ProgressRing
      size={size}
      fraction={successRate}
      color={TONE_TOKENS[getVerdict(successRate).tone].fill}
      label={formatSuccessRate(successRate)}
      caption={size === 'medium' || size === 'large' ? 'success' : undefined}
      // The label of 100% would touch the marker.
      markerFraction={size === 'large' && successRate < 1 ? TARGET_SUCCESS_RATE : undefined}
    />
  );
}
