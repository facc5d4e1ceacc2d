import { openTestDatabase } from '@test/support/testDatabase';

import { SAMPLE_ACCOUNTS } from './accounts';
import { saveSampleTransactions } from './transactions';

test.each(['2027-01-07', '2027-06-30', '2027-11-25'])(
  'never overdraws checking up to %s',
  async (today) => {
    const { id, openingBalanceCents } = SAMPLE_ACCOUNTS.checking;
    const database = await openTestDatabase();

    const [{ lowestCents }] = await database.runTransaction(async (writer) => {
      await saveSampleTransactions(writer, today);
      return writer.queryRows(
        `SELECT ? + min(totalCents) AS lowestCents FROM (
         SELECT sum(amountCents) OVER (ORDER BY date) AS totalCents FROM transactions WHERE accountId = ?
       )`,
        [openingBalanceCents, id],
      );
    });

    expect(lowestCents).toBeGreaterThan(0);
  },
);
