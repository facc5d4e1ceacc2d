import type { ReactElement } from 'react';

import { formatDate } from '@/lib/dates/formatDate';
import { formatCents } from '@/lib/money/formatMoney';
import type { TransactionEntry } from '@/lib/transactions/transactionEntry';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Column';
import { FigureText } from '../ui/FigureText';
import { Surface } from '../ui/Surface';
import { getAmountColor, getPayeeLabel } from './entryAppearance';

/** Leads a screen about one transaction with its payee, amount, date and account. */
export function TransactionCard({
  entry,
  onPress,
}: {
  entry: TransactionEntry;
  onPress?: () => void;
}): ReactElement {
  const { transaction, account } = entry;
  return (
    <Surface onPress={onPress}>
      <Column gap="xs">
        <AppText variant="headline" align="center">
          {getPayeeLabel(entry)}
        </AppText>
        <FigureText variant="amountHero" align="center" color={getAmountColor(entry)}>
          {formatCents(transaction.amountCents, { currency: account.currency, showPlusSign: true })}
        </FigureText>
        <AppText
          align="center"
          color="textMuted"
        >{`${formatDate(transaction.date)} · ${account.name}`}</AppText>
      </Column>
    </Surface>
  );
}
