import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MINIMUM_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/app/useTheme';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { useTransactionCount } from '@/hooks/transactions/useTransactionCount';
import { formatCount } from '@/lib/money/formatNumber';
import { UNCATEGORIZED_ID } from '@/lib/transactions/transactionFilter';

import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

export function UncategorizedPrompt(): ReactElement | null {
  const styles = useStyles();
  const { data: count = 0 } = useTransactionCount({ categoryIds: [UNCATEGORIZED_ID] });
  const openReview = useGuardedAction(() => router.push('/transactions/uncategorized'));
  if (count === 0) return null;
  return (
    <Touchable onPress={openReview} style={styles.prompt}>
      <Icon name="help-circle" color="warning" />
      <Column fills>
        <AppText variant="label">{`${formatCount(count, 'needs', 'need')} a category`}</AppText>
      </Column>
      <AppText variant="label" color="warning">
        Review
      </AppText>
      <Icon name="chevron-forward" size={14} color="warning" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    minHeight: MINIMUM_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.warningSurface,
  },
}));
