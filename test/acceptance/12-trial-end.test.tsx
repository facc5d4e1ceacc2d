import { screen } from '@testing-library/react-native';

import { accountTable } from '@/data/accounts/accountTable';
import { saveRecords } from '@/data/records/writeRecords';
import { transactionTable } from '@/data/transactions/transactionTable';
import { buildAccount, buildTransaction } from '@test/support/ledgerFixtures';
import { pressControl, renderApp } from '@test/support/renderApp';

/** The trial started 31 days before the test clock's 2027-03-18. */
function renderEndedTrial(url: string) {
  return renderApp(url, {
    settings: { trialStart: '2027-02-15' },
    async seedDatabase(writer) {
      await saveRecords(writer, accountTable, [buildAccount()]);
      await saveRecords(writer, transactionTable, [buildTransaction()]);
    },
  });
}

test('Trial end', async () => {
  await renderEndedTrial('/activity');
  await pressControl('Import');
  expect(screen.getByText('Your trial has ended')).toBeVisible();

  await pressControl('Close');
  expect(screen.getByText('Corner Market')).toBeOnTheScreen();
});

test('Export works after the trial', async () => {
  const { fileSharer } = await renderEndedTrial('/settings');
  await pressControl('Export');
  expect(fileSharer.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'Longtally-2027-03-18.zip' }),
  );
});

test('Restore opens the Paywall after the trial', async () => {
  await renderEndedTrial('/settings');
  await pressControl('Restore');
  expect(screen.getByText('Your trial has ended')).toBeVisible();
});
