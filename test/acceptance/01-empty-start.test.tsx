import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressControl, renderApp } from '@test/support/renderApp';

function expectNoSignInPrompt() {
  expect(screen.queryByRole('button', { name: /sign (in|up)|log in/i })).toBeNull();
  expect(screen.UNSAFE_queryByType(TextInput)).toBeNull();
}

test('Empty start', async () => {
  await renderApp('/', { settings: { trialStart: null } });
  expectNoSignInPrompt();

  await pressControl('Start 30 days free');

  expectNoSignInPrompt();
  expect(screen.getByRole('heading', { name: 'Home' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add account' })).toBeVisible();
});
