import { randomUUID } from 'expo-crypto';
import { Fragment, useState, type ReactElement } from 'react';

import { StaleBalancesNotice } from '@/components/retirement/StaleBalancesNotice';
import { useToday } from '@/hooks/app/useToday';
import type { Draft } from '@/hooks/forms/useSchemaForm';
import { useGuardedAction } from '@/hooks/subscription/useGuardedAction';
import { useWithdrawalYears } from '@/hooks/withdrawals/useWithdrawalYears';
import { TAX_TREATMENT_LABELS } from '@/lib/accounts/account';
import { formatShortDate } from '@/lib/dates/formatDate';
import { formatCents } from '@/lib/money/formatMoney';
import { countWorkingYears } from '@/lib/retirement/engine/schedule';
import type { Withdrawal } from '@/lib/withdrawals/withdrawal';
import { selectDefaultSource } from '@/lib/withdrawals/withdrawalYears';

import type { PlanScreenProps } from '../retirement/PlanRoute';
import { ActionButton } from '../ui/ActionButton';
import { CellGroup } from '../ui/CellGroup';
import { EmptyState } from '../ui/EmptyState';
import { ListCell } from '../ui/ListCell';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { WithdrawalSheet } from './WithdrawalSheet';
import { WithdrawalYearCard } from './WithdrawalYearCard';

export function WithdrawalsScreen({ savedPlan }: PlanScreenProps): ReactElement {
  const { record, plan } = savedPlan;
  const today = useToday();
  const query = useWithdrawalYears(savedPlan);
  const [editedDraft, setEditedDraft] = useState<Draft<Withdrawal> | null>(null);
  const editWithdrawal = useGuardedAction(setEditedDraft);
  const isRetired = countWorkingYears(plan) === 0;
  const latestYear = query.data?.[0];

  function addWithdrawal(source: Withdrawal['source']): void {
    editWithdrawal({
      id: randomUUID(),
      planId: record.id,
      date: today,
      amountCents: null,
      source,
    });
  }

  return (
    <Screen
      header={<ScreenHeader title="Withdrawals" subtitle={record.name} />}
      footer={
        isRetired &&
        latestYear && (
          <ActionButton
            icon="add"
            label="Add withdrawal"
            onPress={() => addWithdrawal(selectDefaultSource(latestYear))}
          />
        )
      }
    >
      {isRetired ? (
        <StaleBalancesNotice savedPlan={savedPlan} />
      ) : (
        <EmptyState
          icon="hourglass-outline"
          title={`Starts in ${plan.birthYear + plan.retireAge}`}
          message={`Once you retire at ${plan.retireAge}, log what you take from savings here and see how it compares with your plan.`}
        />
      )}
      <QueryView query={query}>
        {(years) =>
          years
            .filter(({ withdrawals }) => isRetired || withdrawals.length > 0)
            .map((withdrawalYear) => (
              <Fragment key={withdrawalYear.year}>
                <WithdrawalYearCard withdrawalYear={withdrawalYear} />
                {withdrawalYear.withdrawals.length > 0 && (
                  <CellGroup>
                    {withdrawalYear.withdrawals.map((withdrawal) => (
                      <ListCell
                        key={withdrawal.id}
                        icon="arrow-down-outline"
                        title={TAX_TREATMENT_LABELS[withdrawal.source]}
                        subtitle={formatShortDate(withdrawal.date, today)}
                        value={formatCents(withdrawal.amountCents)}
                        onPress={() => editWithdrawal(withdrawal)}
                      />
                    ))}
                  </CellGroup>
                )}
              </Fragment>
            ))
        }
      </QueryView>
      {editedDraft && (
        <WithdrawalSheet
          savedPlan={savedPlan}
          draft={editedDraft}
          onClose={() => setEditedDraft(null)}
        />
      )}
    </Screen>
  );
}
