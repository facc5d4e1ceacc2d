import type { ReactElement } from 'react';

import type { MerchantOfferState } from '@/hooks/merchants/useMerchantOffer';
import { formatCount } from '@/lib/money/formatNumber';

import { ConfirmDialog } from '../ui/ConfirmDialog';

export function MerchantOfferDialog({
  offer,
  acceptOffer,
  declineOffer,
}: MerchantOfferState): ReactElement | null {
  if (!offer) return null;
  const { merchantName, category, transactionIds } = offer;
  return (
    <ConfirmDialog
      title={`Change ${formatCount(transactionIds.length, 'other')} too?`}
      message={`New ${merchantName} transactions will go to ${category.name}. You can move the ones you already have there too.`}
      confirmLabel="Change them all"
      cancelLabel="Only this one"
      onConfirm={acceptOffer}
      onCancel={declineOffer}
    />
  );
}
