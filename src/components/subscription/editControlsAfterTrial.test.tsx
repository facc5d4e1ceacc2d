import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readdirSync } from 'node:fs';

import { accountTable } from '@/data/accounts/accountTable';
import { saveRecords } from '@/data/records/writeRecords';
import { buildAccount } from '@test/support/ledgerFixtures';
import { flushUpdates, pressControl, renderApp } from '@test/support/renderApp';

const EDIT_CONTROL_NAME = /^(Add|Build|Create|Edit|Import|Log|New|Set|Update)\b/;

/** Every route without parameters, so that a new screen is covered. Calculators store no record. */
const URLS = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
  .filter((filePath) => filePath.endsWith('.tsx') && !/[[_+]|^calculators/.test(filePath))
  .map(
    (filePath) => `/${filePath.replaceAll('\\', '/').replace(/\(\w+\)\/|(\/?index)?\.tsx$/g, '')}`,
  );

function listEditControls() {
  return screen.queryAllByRole('button', { name: EDIT_CONTROL_NAME });
}

function countTextFields() {
  return screen.queryAllByDisplayValue(/.*/).length;
}

test.each(URLS)('no edit control on %s opens a form after the trial', async (url) => {
  await renderApp(url, {
    settings: { trialStart: '2027-01-01' },
    seedDatabase: (writer) => saveRecords(writer, accountTable, [buildAccount()]),
  });
  const initialFieldCount = countTextFields();

  for (let index = 0; index < listEditControls().length; index++) {
    fireEvent.press(listEditControls()[index]);
    await flushUpdates();
    expect(countTextFields()).toBeLessThanOrEqual(initialFieldCount);

    if (screen.queryByRole('button', { name: 'Close' })) await pressControl('Close');
    else act(() => router.navigate(url));
    await flushUpdates();
  }
});
