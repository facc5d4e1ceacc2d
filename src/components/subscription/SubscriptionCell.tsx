import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useActiveSubscriptionSummary } from '@/hooks/subscription/useActiveSubscriptionSummary';
import { useTrial } from '@/hooks/subscription/useTrial';

import { Logo } from '../brand/Logo';
import { LEADING_ICON_SIZE } from '../ui/LeadingIcon';
import { ListCell } from '../ui/ListCell';

export function SubscriptionCell(): ReactElement {
  const activeSummary = useActiveSubscriptionSummary();
  const trial = useTrial();
  return (
    <ListCell
      title="Subscription"
      subtitle={activeSummary ?? trial.summary}
      leading={<Logo size={LEADING_ICON_SIZE} />}
      accessoryIcon="chevron-forward"
      onPress={() => router.push('/paywall')}
    />
  );
}
