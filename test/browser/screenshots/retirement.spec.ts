import { captureScreen } from '../captureScreen';
import { fillFields, FIRST_PLAN_FIELDS } from '../planSteps';
import { fillField, openApp, pressButton, test } from '../previewTest';

const WORKER_SCRIPT_PATTERN = '**/simulation-*.js';

test('sample plan', async ({ page }) => {
  await openApp(page, '/plan', ['Load sample household']);
  await captureScreen(page, 'plan');
  await pressButton(page, /^Compare plans/);
  await captureScreen(page, 'plan-compare');
  await pressButton(page, 'Back');
  await pressButton(page, /Retire at 60.* · run /);
  await captureScreen(page, 'results');

  for (const [name, button] of Object.entries({
    spending: /^Sustainable Spending/,
    'down-market': 'More on down markets',
    timing: /^When to retire/,
    years: 'Table',
    shortfall: /^If savings run out/,
    method: /^How this is calculated/,
    'withdrawals-before-retirement': /^Withdrawals/,
  })) {
    await pressButton(page, button);
    await captureScreen(page, `results-${name}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Edit plan');
  await pressButton(page, /^Risk mix/);
  await captureScreen(page, 'plan-editor');
  await pressButton(page, /^Use my numbers/);
  await captureScreen(page, 'plan-editor-my-numbers');
  await pressButton(page, 'Close');
  for (const section of [
    /^Risk mix/,
    /^Other income/,
    /^Long-term/,
    /^Surviving/,
    /^Roth conv/,
    /^Taxes/,
    /^Market/,
  ]) {
    await pressButton(page, section);
  }
  await captureScreen(page, 'plan-editor-options');
  await pressButton(page, 'Add income or a cost');
  await captureScreen(page, 'plan-editor-cash-flow');
});

test('first plan of a retiree with nine-digit savings', async ({ page }) => {
  await openApp(page, '/plan');
  await captureScreen(page, 'plan-empty');
  await pressButton(page, 'Create a plan');
  await captureScreen(page, 'plan-new');
  await fillFields(page, {
    'Your age': '72',
    'Retire at': '630',
    'Traditional 401(k) and IRA': '123456789',
    'Your benefit now': '3100',
  });
  await pressButton(page, 'Run plan');
  await captureScreen(page, 'plan-new-error');
  await fillFields(page, { 'Retire at': '63', 'Monthly spending': '400000' });
  await pressButton(page, 'Run plan');
  await page.getByText('What if I spend differently?').waitFor();
  await captureScreen(page, 'results-retired');
  await pressButton(page, /^Withdrawals/);
  await pressButton(page, 'Add withdrawal');
  await fillField(page, 'Amount', '1250000');
  await captureScreen(page, 'withdrawal-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'withdrawals');
});

test('a run that is running, cancelled and failed', async ({ page }) => {
  await openApp(page, '/plans/new');
  // An empty worker script never answers.
  await page.route(WORKER_SCRIPT_PATTERN, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: '' }),
  );
  await fillFields(page, FIRST_PLAN_FIELDS);
  await pressButton(page, 'Run plan');
  await page.getByText('Running 10,000 scenarios').waitFor();
  await captureScreen(page, 'results-running', { isLoading: true });
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'results-cancelled');

  // An answer without a result fails the run.
  await page.route(WORKER_SCRIPT_PATTERN, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: 'onmessage = () => postMessage({})' }),
  );
  await pressButton(page, 'Run plan');
  await page.getByText('The run didn’t finish').waitFor();
  await captureScreen(page, 'results-failed');
});
