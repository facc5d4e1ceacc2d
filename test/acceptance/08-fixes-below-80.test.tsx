import { screen } from '@testing-library/react-native';

import { directWorker } from '../support/directWorker';
import { readSuccessPercent, renderWithPlans } from '../support/planScreens';
import { pressControl } from '../support/renderApp';

describe('Fixes below 80%', () => {
  beforeEach(async () => {
    // The default test plan has 66% success.
    await renderWithPlans('/plans/plan-1/edit', [{}], directWorker);
    await pressControl('Run plan');
  });

  test('three fixes are shown', () => {
    expect(screen.getAllByRole('button', { name: /^Apply: / })).toHaveLength(3);
  });

  test.each(['Retire', 'Spend', 'Add'])(
    'the rerun after the "%s" fix reaches 80%',
    async (verb) => {
      await pressControl(new RegExp(`^Apply: ${verb}`));

      expect(readSuccessPercent()).toBeGreaterThanOrEqual(80);
    },
  );
});
