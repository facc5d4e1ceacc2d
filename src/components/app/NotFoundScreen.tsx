import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';

import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

/** Shown for an unknown link and for a record that no longer exists. */
export function NotFoundScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Longtally" />}>
      <EmptyState
        icon="help-circle-outline"
        title="Nothing here"
        message="It may have been deleted, or the link is out of date."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
