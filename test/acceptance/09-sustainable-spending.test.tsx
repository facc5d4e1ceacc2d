import { screen } from '@testing-library/react-native';

import { directWorker } from '../support/directWorker';
import { readSuccessPercent, renderWithPlans } from '../support/planScreens';
import { fillField, pressControl } from '../support/renderApp';

test('Sustainable Spending', async () => {
  await renderWithPlans('/plans/plan-1', [{}], directWorker);
  const sustainableAmount = screen
    .getByLabelText(/, sustainable \$/)
    .props['aria-label'].split(' ')
    .at(-1);

  await pressControl('Edit plan');
  await pressControl(/^Spending, /);
  await fillField('Monthly spending', sustainableAmount);
  await pressControl('Run plan');

  // The screen rounds down, so 85 stands for at least 85% and less than 86%.
  expect(readSuccessPercent()).toBe(85);
});
