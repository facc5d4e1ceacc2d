import type { ReactElement } from 'react';

import { openLink } from '@/hooks/app/openLink';
import { useServices } from '@/hooks/app/useServices';

import { ActionButton } from '../ui/ActionButton';
import { Row } from '../ui/Row';
import { LegalLinks } from './LegalLinks';

export function ManageSubscriptionControls(): ReactElement {
  const { billing } = useServices();
  return (
    <>
      <ActionButton
        label="Manage subscription"
        variant="secondary"
        onPress={() => openLink(billing.managementUrl)}
      />
      <Row gap="xl" justify="center">
        <LegalLinks />
      </Row>
    </>
  );
}
