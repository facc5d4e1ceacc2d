import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from '../ui/AppText';
import { LeadingIcon } from '../ui/LeadingIcon';
import { Surface } from '../ui/Surface';

interface UnsolvedCardProps {
  reason: string;
  /** The height of the answer that it replaces, so that the fields stay still during typing. */
  minHeight: number;
}

export function UnsolvedCard({ reason, minHeight }: UnsolvedCardProps): ReactElement {
  return (
    <Surface style={[styles.card, { minHeight }]}>
      <LeadingIcon icon="alert-circle-outline" tone="warning" />
      <AppText variant="headline" role="heading" align="center">
        No answer for these numbers
      </AppText>
      <AppText align="center">{reason}</AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
