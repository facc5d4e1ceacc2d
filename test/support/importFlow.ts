import { accountTable } from '@/data/accounts/accountTable';
import { saveRecords } from '@/data/records/writeRecords';
import type { Account } from '@/lib/accounts/account';
import type { Services } from '@/services/services';
import { createFakeFilePicker, type FakeFilePicker } from '@dev/fakes/fakeFilePicker';

import { readStatementFixture } from '../statements/parseHelpers';
import { buildAccount } from './ledgerFixtures';
import { pressControl, renderApp } from './renderApp';

/** The name of a statement fixture, or a file's name and contents. */
type ChosenFile = string | FakeFilePicker['selectedFiles'][number];

const filePicker = createFakeFilePicker();

/** The account that the checking fixtures were generated for. */
export const FIXTURE_CHECKING = buildAccount({ id: 'checking', openingBalanceCents: 250_000 });

export function renderWithAccounts(
  url: string,
  accounts: Partial<Account>[] = [FIXTURE_CHECKING],
): Promise<Services> {
  return renderApp(url, {
    services: { filePicker },
    seedDatabase: (writer) => saveRecords(writer, accountTable, accounts.map(buildAccount)),
  });
}

export async function chooseFiles(...files: ChosenFile[]): Promise<void> {
  filePicker.selectedFiles = files.map((file) =>
    typeof file === 'string' ? { name: file, contents: readStatementFixture(file) } : file,
  );
  await pressControl('Choose files');
}

/** Imports a file that needs no answers, and returns to the first step. */
export async function importFile(file: ChosenFile): Promise<void> {
  await chooseFiles(file);
  await pressControl(/^Import \d+ transactions?$/);
  await pressControl('Import more');
}
