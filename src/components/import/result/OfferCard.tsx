import { useState, type ReactElement } from 'react';

import type { StatementOffer } from '@/data/import/statementOffers';
import { useAcceptOffer, useStatementOffer } from '@/hooks/import/useStatementOffer';
import { formatDate } from '@/lib/dates/formatDate';
import type { StatementPreview } from '@/lib/import/statementPreview';
import { formatCents } from '@/lib/money/formatMoney';

import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { CardHeader } from '../../ui/CardHeader';
import { QueryView } from '../../ui/QueryView';
import { Surface } from '../../ui/Surface';
import { ValueRow } from '../../ui/ValueRow';
import { HoldingChangeList } from './HoldingChangeList';

const OFFER_LABELS = {
  balance: { action: 'Use the statement’s balance', outcome: 'Balance updated' },
  holdings: { action: 'Save as holdings', outcome: 'Holdings saved' },
};

/** Offers to set an account's balance or holdings from a committed statement. */
export function OfferCard({ preview }: { preview: StatementPreview }): ReactElement {
  const { account } = preview.source;
  const { currency } = account;
  const query = useStatementOffer(preview);
  const writeOffer = useAcceptOffer();
  const [acceptedType, setAcceptedType] = useState<StatementOffer['type'] | null>(null);

  async function acceptOffer(offer: StatementOffer): Promise<void> {
    const { isSaved } = await writeOffer(account.id, offer);
    if (isSaved) setAcceptedType(offer.type);
  }

  if (acceptedType) {
    return (
      <Banner
        tone="positive"
        message={`${OFFER_LABELS[acceptedType].outcome} for ${account.name}.`}
      />
    );
  }
  return (
    <QueryView query={query} skeletonHeight={0}>
      {(offer) =>
        offer && (
          <Surface>
            {offer.type === 'holdings' ? (
              <HoldingChangeList account={account} changes={offer} />
            ) : (
              <>
                <CardHeader
                  title="Set the balance from this statement?"
                  caption={`${account.name} on ${formatDate(offer.endBalance.date)}. A balance you set for a later date stays.`}
                />
                <ValueRow
                  label="On the statement"
                  value={formatCents(offer.endBalance.amountCents, { currency })}
                />
                <ValueRow
                  label="In Longtally"
                  value={formatCents(offer.ledgerCents, { currency })}
                />
              </>
            )}
            <ActionButton
              label={OFFER_LABELS[offer.type].action}
              variant="secondary"
              onPress={() => void acceptOffer(offer)}
            />
          </Surface>
        )
      }
    </QueryView>
  );
}
