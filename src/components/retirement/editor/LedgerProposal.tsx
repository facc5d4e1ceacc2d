import { useState, type ReactElement } from 'react';

import { useLedgerFigures } from '@/hooks/retirement/useLedgerFigures';
import { formatDollars } from '@/lib/money/formatMoney';
import { formatCount } from '@/lib/money/formatNumber';
import { formatMonthlyAmount } from '@/lib/retirement/planText';

import { ActionButton } from '../../ui/ActionButton';
import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { CellGroup } from '../../ui/CellGroup';
import { ListCell } from '../../ui/ListCell';
import { SectionHeader } from '../../ui/SectionHeader';
import { Sheet } from '../../ui/Sheet';
import { ValueRow } from '../../ui/ValueRow';
import type { SectionFieldsProps } from './planSection';

/** Proposes spending, floor and balances from the ledger. Renders nothing without ledger data. */
export function LedgerProposal({
  form,
  onApply,
}: SectionFieldsProps & { onApply: () => void }): ReactElement | null {
  const figures = useLedgerFigures();
  const [isOpen, setIsOpen] = useState(false);
  if (!figures?.spending && !figures?.balances) return null;
  const { spending, balances, isIncomplete } = figures;

  function applyFigures(): void {
    if (spending) {
      form.setValue('monthlySpend', spending.monthlySpend);
      form.setValue('floorMonthly', spending.floorMonthly || null);
    }
    if (balances) form.setValue('balances', balances);
    setIsOpen(false);
    onApply();
  }

  return (
    <>
      <CellGroup>
        <ListCell
          icon="download-outline"
          iconTone="info"
          title="Use my numbers"
          subtitle="From your accounts and spending"
          accessoryIcon="chevron-forward"
          onPress={() => setIsOpen(true)}
        />
      </CellGroup>
      {isOpen && (
        <Sheet title="Use my numbers" onClose={() => setIsOpen(false)}>
          {spending && (
            <>
              <SectionHeader title={`Your last ${formatCount(spending.monthCount, 'month')}`} />
              <ValueRow label="Spending" value={formatMonthlyAmount(spending.monthlySpend)} />
              <ValueRow
                label="Floor: Fixed and Essentials"
                value={formatMonthlyAmount(spending.floorMonthly)}
              />
              <AppText variant="caption">
                Afterward, take out anything that ends before you retire, like a mortgage.
              </AppText>
            </>
          )}
          {balances && (
            <>
              <SectionHeader title="Your accounts today" />
              <ValueRow label="Traditional" value={formatDollars(balances.traditional)} />
              <ValueRow label="Roth" value={formatDollars(balances.roth)} />
              <ValueRow label="Taxable and cash" value={formatDollars(balances.taxable)} />
            </>
          )}
          {isIncomplete && (
            <Banner
              tone="warning"
              message="Money in a currency with no exchange rate to US dollars is left out."
            />
          )}
          <ActionButton label="Use these numbers" onPress={applyFigures} />
        </Sheet>
      )}
    </>
  );
}
