import type { ReactElement } from 'react';

import type { Tone } from '@/constants/colors';
import { usePurchaseFlow, type PurchaseProblem } from '@/hooks/subscription/usePurchaseFlow';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Row } from '../ui/Row';
import { TextButton } from '../ui/TextButton';
import { LegalLinks } from './LegalLinks';

const PROBLEM_BANNERS: Record<PurchaseProblem, { tone: Tone; message: string }> = {
  pending: {
    tone: 'info',
    message:
      'Your purchase is waiting for approval or payment. It starts as soon as the store confirms it.',
  },
  cancelled: { tone: 'neutral', message: 'The purchase was canceled. You weren’t charged.' },
  refused: {
    tone: 'negative',
    message:
      'The store declined the purchase. Check your payment method and purchase restrictions.',
  },
  notFound: {
    tone: 'warning',
    message: 'This store account has no active subscription to restore.',
  },
  unreachable: {
    tone: 'negative',
    message: 'We couldn’t get through to the store. Check that you’re online and signed in to it.',
  },
};

/** @param price - Without the store's price there is no Subscribe button. */
export function PurchaseControls({ price }: { price: string | null }): ReactElement {
  const { runningRequest, problem, sendRequest } = usePurchaseFlow();
  return (
    <>
      {problem && <Banner {...PROBLEM_BANNERS[problem]} />}
      {price !== null && (
        <>
          <ActionButton
            label={`Subscribe for ${price} a month`}
            isBusy={runningRequest === 'purchase'}
            isDisabled={runningRequest !== null}
            onPress={() => void sendRequest('purchase')}
          />
          <AppText variant="caption" align="center">
            Billed today, then renews automatically each month until you cancel in your store
            account’s settings.
          </AppText>
        </>
      )}
      <Row wraps gap="xl" justify="center">
        <TextButton
          label={runningRequest === 'restore' ? 'Restoring…' : 'Restore purchase'}
          color="textPrimary"
          onPress={() => void sendRequest('restore')}
        />
        <LegalLinks />
      </Row>
    </>
  );
}
