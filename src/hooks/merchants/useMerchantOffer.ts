import { useState } from 'react';

import { listOutdatedTransactionIds } from '@/data/merchants/merchantRuleQueries';
import type { Category } from '@/lib/categories/category';
import { parsePayee } from '@/lib/merchants/parsePayee';
import type { Transaction } from '@/lib/transactions/transaction';

import { useServices } from '../app/useServices';
import { useTransactionActions } from '../transactions/useTransactionActions';

interface MerchantOffer {
  merchantName: string;
  category: Category;
  transactionIds: string[];
}

export interface MerchantOfferState {
  /** Set after `categorizeTransaction` when the merchant has transactions in other categories. */
  offer: MerchantOffer | null;
  categorizeTransaction(transaction: Transaction, category: Category | null): Promise<void>;
  acceptOffer(): void;
  declineOffer(): void;
}

/** Changes one transaction's category, then offers to change its merchant's other transactions. */
export function useMerchantOffer(): MerchantOfferState {
  const { database } = useServices();
  const { changeCategory } = useTransactionActions();
  const [offer, setOffer] = useState<MerchantOffer | null>(null);

  return {
    offer,
    async categorizeTransaction({ id, rawPayee }, category) {
      const { isSaved } = await changeCategory([id], category);
      if (!isSaved || !category) return;
      const transactionIds = await database.runQuery((reader) =>
        listOutdatedTransactionIds(reader, rawPayee, category.id),
      );
      if (transactionIds.length === 0) return;
      setOffer({ merchantName: parsePayee(rawPayee).displayName, category, transactionIds });
    },
    acceptOffer() {
      setOffer(null);
      if (offer) void changeCategory(offer.transactionIds, offer.category, { learnsRules: false });
    },
    declineOffer: () => setOffer(null),
  };
}
