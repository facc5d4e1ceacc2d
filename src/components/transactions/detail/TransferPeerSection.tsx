import type { ReactElement } from 'react';

import { useTransactionEntry } from '@/hooks/transactions/useTransactionEntry';

import { ListSection } from '../../ui/ListSection';
import { TransactionCell } from '../TransactionCell';

export function TransferPeerSection({ peerId }: { peerId: string }): ReactElement | null {
  const { data: peer } = useTransactionEntry(peerId);
  if (!peer) return null;
  return (
    <ListSection title="In the other account">
      <TransactionCell entry={peer} title={peer.account.name} showsDate />
    </ListSection>
  );
}
