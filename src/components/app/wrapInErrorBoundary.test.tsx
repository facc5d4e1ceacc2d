import { screen } from '@testing-library/react-native';

import { renderWithPlans } from '@test/support/planScreens';
import { pressControl } from '@test/support/renderApp';

import { MethodScreen } from '../retirement/details/MethodScreen';

jest.mock('../retirement/details/MethodScreen', () => ({ MethodScreen: jest.fn() }));

beforeEach(async () => {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => undefined);
  MethodScreen.mockImplementation(() => {
    throw new Error('render failed');
  });
  await renderWithPlans('/plans/plan-1/method');
});

test('leaves a screen that failed to render with Back', async () => {
  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('renders the screen again on "Try again"', async () => {
  MethodScreen.mockImplementation(
    jest.requireActual('../retirement/details/MethodScreen').MethodScreen,
  );
  await pressControl('Try again');

  expect(screen.getByText('This is not financial advice')).toBeOnTheScreen();
});
