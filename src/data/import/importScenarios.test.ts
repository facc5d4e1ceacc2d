import { checkBalance } from '@/lib/import/balanceCheck';
import { countRows } from '@/lib/import/statementPreview';
import scenarios from '@test/fixtures/statements/scenarios.json';
import { readStatementFixture } from '@test/statements/parseHelpers';
import {
  commitPreviews,
  openDatabaseWithAccounts,
  previewFiles,
} from '@test/support/importHarness';
import { readRecords } from '@test/support/testDatabase';

import { readAccountBalance } from '../accounts/balances';
import { transactionTable } from '../transactions/transactionTable';
import { countAccountTransactions } from './ledgerQueries';

async function runStep(database, { account, file, action }) {
  const [preview] = await previewFiles(database, [account, readStatementFixture(file)]);
  if (action !== 'cancel') {
    await commitPreviews(database, [preview], { isMismatchAccepted: action === 'acceptMismatch' });
  }
  const { duplicateCount, includedCount } = countRows(preview.rows);
  const { status, differenceCents } = checkBalance(preview);
  return database.runQuery(async (reader) => ({
    duplicateCount,
    newCount: includedCount,
    balanceCheck: status,
    balanceDifferenceCents: differenceCents ?? undefined,
    storedCount: await countAccountTransactions(reader, account),
    accountBalanceCents: await readAccountBalance(reader, account, '2026-12-31'),
  }));
}

async function listTransferPairs(database) {
  const transfers = (await readRecords(database, transactionTable)).filter((row) => row.isTransfer);
  return transfers
    .filter(({ amountCents }) => amountCents < 0)
    .map((outflow) => {
      const inflow = transfers.find(({ id }) => id === outflow.transferPeerId);
      return {
        fromAccount: outflow.accountId,
        fromDate: outflow.date,
        toAccount: inflow.accountId,
        toDate: inflow.date,
        amountCents: inflow.amountCents,
      };
    });
}

test.each(scenarios)('$name: $description', async ({ accounts, steps, expectedTransferPairs }) => {
  const database = await openDatabaseWithAccounts(accounts);

  for (const step of steps) expect(await runStep(database, step)).toEqual(step.expected);

  expect(await listTransferPairs(database)).toEqual(expectedTransferPairs);
});
