import { useState, type ReactElement } from 'react';

import { useShareCsv } from '@/hooks/app/useShareCsv';
import { useHomeCurrency } from '@/hooks/currencies/useHomeCurrency';
import { useReport } from '@/hooks/insights/useInsightQueries';
import { useLedgerRange } from '@/hooks/spending/useLedgerRange';
import type { Report } from '@/lib/insights/report';
import { buildCategoryCsv, buildMonthCsv } from '@/lib/insights/reportCsv';
import { listReportPeriods } from '@/lib/insights/reportPeriods';
import { formatCents } from '@/lib/money/formatMoney';
import { isCashFlowEmpty } from '@/lib/spending/cashFlow';
import { formatMonthRange } from '@/lib/spending/monthRange';

import { ImportPrompt } from '../spending/ImportPrompt';
import { listSummaryStats } from '../spending/listSummaryStats';
import { UnconvertedBanner } from '../spending/UnconvertedBanner';
import type { Action } from '../ui/controlTypes';
import { listOptions } from '../ui/listOptions';
import { QueryView } from '../ui/QueryView';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SelectField } from '../ui/SelectField';
import { StatGroup } from '../ui/StatGroup';
import { Surface } from '../ui/Surface';
import { CategoryReport } from './CategoryReport';
import { MonthReport } from './MonthReport';

const GROUPING_LABELS = { category: 'By category', month: 'By month' };

export function ReportsScreen(): ReactElement {
  const currency = useHomeCurrency();
  const shareCsv = useShareCsv();
  const periods = listReportPeriods(useLedgerRange());
  const [grouping, setGrouping] = useState<keyof typeof GROUPING_LABELS>('category');
  const [periodLabel, setPeriodLabel] = useState(periods[0].label);
  const period = periods.find(({ label }) => label === periodLabel) ?? periods[0];
  const query = useReport(period.range);

  function getExportAction(report: Report): Required<Action> | undefined {
    if (isCashFlowEmpty(report.cashFlow)) return undefined;
    const buildCsv = grouping === 'category' ? buildCategoryCsv : buildMonthCsv;
    return {
      label: 'Export CSV',
      icon: 'share-outline',
      onPress: () => void shareCsv(buildCsv(report, currency)),
    };
  }

  function renderReport(report: Report): ReactElement {
    if (isCashFlowEmpty(report.cashFlow)) {
      return (
        <ImportPrompt
          icon="bar-chart-outline"
          title="Nothing to report"
          message="This period has no income or spending yet."
        />
      );
    }
    return (
      <>
        <Surface>
          <StatGroup
            stats={listSummaryStats(report, report.range, (cents) =>
              formatCents(cents, { currency }),
            )}
          />
        </Surface>
        {grouping === 'category' ? (
          <CategoryReport report={report} />
        ) : (
          <MonthReport report={report} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Reports"
          subtitle={formatMonthRange(period.range)}
          action={query.data && getExportAction(query.data)}
        />
      }
    >
      <SegmentedControl
        label="Report"
        options={listOptions(GROUPING_LABELS)}
        value={grouping}
        onChange={setGrouping}
      />
      <SelectField
        label="Period"
        options={periods.map(({ label }) => ({ value: label, label }))}
        value={period.label}
        onChange={setPeriodLabel}
      />
      <QueryView query={query} skeletonHeight={280}>
        {(report) => (
          <>
            <UnconvertedBanner currencies={report.cashFlow.unconvertedCurrencies} />
            {renderReport(report)}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
