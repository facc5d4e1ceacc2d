import { openTestDatabase } from '@test/support/testDatabase';

import { listFieldNames } from './recordTable';
import { RECORD_TABLES } from './recordTables';

async function queryNames(sql) {
  const database = await openTestDatabase();
  const rows = await database.runQuery((reader) => reader.queryRows(sql));
  return rows.map(({ name }) => name).sort();
}

test('lists every table that has an updatedAt and a changeSequence column', async () => {
  const tableNames = await queryNames(`
    SELECT tables.name FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name IN ('updatedAt', 'changeSequence')
    GROUP BY tables.name HAVING count(*) = 2`);

  expect(RECORD_TABLES.map(({ name }) => name).sort()).toEqual(tableNames);
});

test.each(RECORD_TABLES)('$name has one column per field of its schema', async (table) => {
  const columnNames = await queryNames(`SELECT name FROM pragma_table_info('${table.name}')`);

  expect(columnNames).toEqual([...listFieldNames(table), 'updatedAt', 'changeSequence'].sort());
});
