import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export default function HomeRoute(): ReactElement {
  return (
    <Screen isTabRoot header={<TabHeader title="Home" />}>
      {null}
    </Screen>
  );
}
