import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithPlans, smallSampleWorker } from '@test/support/planScreens';
import { flushUpdates, pressControl } from '@test/support/renderApp';
import { readFixturePlan } from '@test/support/retirementFixtures';

function listPromisedRates() {
  return screen
    .getAllByText(/^\d+% success · /)
    .map((element) => element.props.children.props.children[0]);
}

test.each([
  ['Retire', 0],
  ['Spend', 1],
  ['Hold', 2],
])('gives the worst decile the promised rate after the "%s" remedy', async (verb, index) => {
  await renderWithPlans('/plans/plan-1/down-market');
  const promisedRate = listPromisedRates()[index];
  await pressControl(new RegExp(`^Apply: ${verb}`));

  expect(screen.getByLabelText(`${promisedRate} success`)).toBeOnTheScreen();
});

test('counts the historical start years in which savings lasted', async () => {
  await renderWithPlans('/plans/plan-1/down-market');

  expect(
    screen.getByText('Savings lasted for 65 of 69 start years, 1928 to 1996'),
  ).toBeOnTheScreen();
});

test.each([
  ['Retire at 66', 'Success by retirement age'],
  ['Claim at 68', 'Success by Social Security age'],
  ['Spouse claims at 68', 'Success by spouse’s claiming age'],
])('gives the promised rate after "%s"', async (change, chartLabel) => {
  await renderWithPlans('/plans/plan-1/timing', [
    {
      filingStatus: 'marriedJoint',
      spouse: { birthYear: 1968, ssClaimAge: 67, ssMonthlyAtFRA: 800 },
      ssMonthlyAtFRA: 1_000,
      monthlySpend: 6_000,
    },
  ]);
  fireEvent(screen.getByLabelText(chartLabel), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  const [promisedRate] = listPromisedRates();
  await pressControl(`Apply: ${change}`);
  await flushUpdates();

  expect(
    screen.getAllByText(`${promisedRate} success. Tap a bar to try another age.`),
  ).toHaveLength(3);
});

test('cancels the jobs of a screen when it closes', async () => {
  const signals = [];
  function runJob(job, options) {
    if (job.name !== 'successRate') return smallSampleWorker.runJob(job, options);
    return new Promise(() => signals.push(options.signal));
  }
  await renderWithPlans('/plans/plan-1/timing', [{}], { runJob });
  await pressControl('Back');

  expect(signals.map(({ aborted }) => aborted)).toEqual(Array(9).fill(true));
});

test('shares one CSV row per year', async () => {
  const { fileSharer } = await renderWithPlans('/plans/plan-1/years');
  await pressControl('Lucky', 'radio');
  await pressControl('Share as CSV');

  // A header and ages 65 to 94.
  expect(fileSharer.shareFile.mock.lastCall[0].contents.split('\r\n')).toHaveLength(31);
});

test('shows the benefit that continues after savings run out', async () => {
  await renderWithPlans('/plans/plan-1/shortfall', [
    { ssMonthlyAtFRA: 1_000, monthlySpend: 6_000 },
  ]);

  expect(screen.getByLabelText('Income at 94, $1,000/mo')).toBeOnTheScreen();
});

test('shows the depth of a floor cut in dollars', async () => {
  await renderWithPlans('/plans/plan-1/spending', [readFixturePlan('mid-career-couple')]);

  expect(screen.getByLabelText('Monthly cut, −$1,400')).toBeOnTheScreen();
});
