import type { ReactElement } from 'react';

import { navigateBack } from '@/hooks/app/navigateBack';
import { useShareCsv } from '@/hooks/app/useShareCsv';
import { useToday } from '@/hooks/app/useToday';
import { useCalculator } from '@/hooks/calculators/useCalculator';
import { formatRate } from '@/lib/calculators/loan';
import type { LoanCalculator } from '@/lib/calculators/loanCalculators';
import { buildScheduleCsv } from '@/lib/calculators/scheduleCsv';
import { formatDuration } from '@/lib/calculators/term';
import { getMonthOfDate } from '@/lib/dates/calendarDate';
import { formatRoundedCents } from '@/lib/money/formatMoney';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScheduleList } from './ScheduleList';

const TITLE = 'Payment schedule';

export function ScheduleScreen({ calculator }: { calculator: LoanCalculator }): ReactElement {
  const { result, unsolvedReason } = useCalculator(calculator).output;
  const currentMonth = getMonthOfDate(useToday());
  const shareCsv = useShareCsv();

  if (!result) {
    return (
      <Screen header={<ScreenHeader title={TITLE} />}>
        <EmptyState
          icon="calculator-outline"
          title="No schedule yet"
          message={unsolvedReason ?? 'Check the numbers in the calculator.'}
          action={{ label: 'Go back', onPress: navigateBack }}
        />
      </Screen>
    );
  }

  const { loan, schedule } = result;
  const fileName = `${calculator.name}-schedule.csv`;
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={`${formatRoundedCents(loan.amountCents)} · ${formatRate(loan.annualRatePercent)} · ${formatDuration(loan.termMonths)}`}
          action={{
            label: 'Share as CSV',
            icon: 'share-outline',
            onPress: () => void shareCsv({ fileName, ...buildScheduleCsv(schedule, currentMonth) }),
          }}
        />
      }
    >
      <ScheduleList result={result} />
    </Screen>
  );
}
