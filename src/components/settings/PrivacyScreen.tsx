import type { ReactElement } from 'react';

import { useServices } from '@/hooks/app/useServices';

import { EmptyState } from '../ui/EmptyState';
import { ListCell } from '../ui/ListCell';
import { ListSection } from '../ui/ListSection';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { DocumentLink } from './DocumentLink';

export function PrivacyScreen(): ReactElement {
  const { buildSettings, cloudStore } = useServices();
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <EmptyState
        icon="shield-checkmark-outline"
        title="We can’t see your data"
        message="Longtally has no servers, no sign-in, no ads and no tracking."
      />
      <ListSection title="Never leaves this phone">
        <ListCell
          title="Your statement files"
          subtitle="They’re read here, and Longtally’s copy is deleted right after."
          icon="document-outline"
        />
        <ListCell
          title="Your face, fingerprint and passcode"
          subtitle="Your phone checks them and tells Longtally only yes or no."
          icon="finger-print-outline"
        />
      </ListSection>
      <ListSection title="What leaves, and where it goes">
        <ListCell
          title={`Your data, to your ${cloudStore.provider}`}
          subtitle="It’s encrypted and private to your account. You can turn sync off."
          icon="cloud-outline"
        />
        <ListCell
          title="Symbols, to a price provider"
          subtitle="When prices refresh, it sees your holdings’ symbols and your IP address, never how much you own."
          icon="trending-up-outline"
        />
        <ListCell
          title="Your subscription, to the store"
          subtitle="Apple or Google takes the payment. We never see your card."
          icon="card-outline"
        />
        <ListCell
          title="Exports, wherever you send them"
          subtitle="An export isn’t encrypted, so keep it somewhere you trust."
          icon="share-outline"
        />
      </ListSection>
      <DocumentLink title="Privacy Policy" url={buildSettings.privacyUrl} />
    </Screen>
  );
}
