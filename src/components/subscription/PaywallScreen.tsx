import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';

export function PaywallScreen(): ReactElement {
  return (
    <Screen header={<IconButton icon="close" label="Close" onPress={navigateBack} />}>
      <AppText variant="largeTitle" role="heading" align="center">
        Keep your tally going
      </AppText>
      <AppText align="center">Paid for by you, never by ads or your data.</AppText>
    </Screen>
  );
}
