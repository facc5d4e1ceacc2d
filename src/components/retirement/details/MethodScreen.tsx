import type { ReactElement } from 'react';

import { AppText } from '../../ui/AppText';
import { Banner } from '../../ui/Banner';
import { CardHeader } from '../../ui/CardHeader';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Surface } from '../../ui/Surface';
import type { PlanScreenProps } from '../PlanRoute';
import { TableCard } from '../TableCard';

const PARAGRAPHS_BY_TITLE = {
  'Each year': [
    'While you work, your contributions are added and your pay covers your living costs.',
    'Once you retire, the plan pays your spending, health insurance and care. It uses Social Security, pensions and required withdrawals first, then taxable, traditional and Roth savings, in that order.',
    'It withdraws enough to cover that year’s tax too: 2027 federal brackets that rise with inflation, tax on Social Security and gains, the 10% penalty before 59½, the Medicare surcharge on high incomes, and your state rate.',
    'It follows your choices and doesn’t look for a better strategy.',
  ],
  'What’s left out': [
    'Yearly tax on dividends, the alternative minimum tax, ACA health subsidies and contribution limits.',
    'Roth withdrawals count as free of tax and penalty at any age, but they come last, so an early-retirement conversion ladder shows no gain.',
    'All of a household’s accounts follow your age. The top Medicare surcharge tier is treated as rising with inflation.',
    'Each year’s markets are drawn on their own. Real markets have streaks and deeper crashes, and tax law will change.',
  ],
};

export function MethodScreen({ savedPlan: { record, plan } }: PlanScreenProps): ReactElement {
  const { assumptions } = plan;
  return (
    <Screen header={<ScreenHeader title="How this is calculated" subtitle={record.name} />}>
      <TableCard
        header={
          <>
            <CardHeader title="10,000 possible markets" />
            <AppText>
              Your plan is lived out year by year in each one, with {plan.stockPct}% in stocks. A
              scenario succeeds if every year through age {plan.endAge} is paid for. Every run of
              this plan meets the same markets, so a change in the result comes from your change.
            </AppText>
          </>
        }
        columnTitles={['Each year', 'Average', 'Typical swing']}
        rows={[
          {
            key: 'stocks',
            cells: ['Stocks', `${assumptions.stockMeanPct}%`, `±${assumptions.stockSdPct}%`],
          },
          {
            key: 'bonds',
            cells: ['Bonds', `${assumptions.bondMeanPct}%`, `±${assumptions.bondSdPct}%`],
          },
          {
            key: 'inflation',
            cells: [
              'Inflation',
              `${assumptions.inflationMeanPct}%`,
              `±${assumptions.inflationSdPct}%`,
            ],
          },
        ]}
      />
      {Object.entries(PARAGRAPHS_BY_TITLE).map(([title, paragraphs]) => (
        <Surface key={title}>
          <CardHeader title={title} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Surface>
      ))}
      <Banner
        tone="neutral"
        title="This is not financial advice"
        message="It’s an estimate from the numbers you entered. Talk to a qualified adviser before a decision you can’t undo."
      />
    </Screen>
  );
}
