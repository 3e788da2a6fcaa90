import { createPopulatedAdapters, readAllRows } from '../../../test/backup';
import { createSeededAdapters } from '../../../test/factories';
import { JSON_COLUMN_SCHEMAS } from '../../domain/backup/rowValidation';
import { TABLE_NAMES } from '../../types/backup';

test('backup and erase cover every table of the schema', async () => {
  const rowsByTable = await readAllRows(await createSeededAdapters());

  expect([...TABLE_NAMES].sort()).toEqual(Object.keys(rowsByTable).sort());
});

test('the round-trip tests have a row in every table', async () => {
  const rowsByTable = await readAllRows(await createPopulatedAdapters());

  expect(Object.keys(rowsByTable).filter(name => rowsByTable[name].length === 0)).toEqual([]);
});

test('each table is listed after the tables that it references', async () => {
  const { database } = await createSeededAdapters();

  const references = await database.execute(
    `SELECT child.name AS child, reference.[table] AS parent
     FROM sqlite_schema AS child, pragma_foreign_key_list(child.name) AS reference`,
  );

  expect(references).toContainEqual({ child: 'transactions', parent: 'wallets' });
  expect(
    references.filter(
      ({ child, parent }) => TABLE_NAMES.indexOf(parent) > TABLE_NAMES.indexOf(child),
    ),
  ).toEqual([]);
});

test('each column with a JSON constraint has a schema for restore', async () => {
  const { database } = await createSeededAdapters();
  const tables = await database.execute("SELECT name, sql FROM sqlite_schema WHERE type = 'table'");

  const jsonColumns = tables.flatMap(({ name, sql }) =>
    Array.from(sql.matchAll(/json_\w+\((\w+)/g), ([, column]) => `${name}.${column}`),
  );

  expect(new Set(Object.keys(JSON_COLUMN_SCHEMAS))).toEqual(new Set(jsonColumns));
});
