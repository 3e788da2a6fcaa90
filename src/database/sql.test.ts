import { createSeededAdapters } from '../../test/factories';
import { MAX_AMOUNT } from '../domain/money';
import { insertRows } from './sql';

/** Returns what a column without type affinity holds after `insertRows` writes `value`. */
async function storeValue(value) {
  const { database } = await createSeededAdapters();
  await database.execute('CREATE TABLE samples (cell ANY) STRICT');
  await insertRows(database, 'samples', [{ cell: value }]);
  const [{ cell }] = await database.execute('SELECT cell FROM samples');
  return cell;
}

test.each([
  '007',
  '1e3',
  'null',
  '',
  '{ "a": [1, 2] }',
  'Kopi "tubruk" \\u0041\r\n\t☕👩‍👧',
  MAX_AMOUNT,
  -MAX_AMOUNT,
  12.35,
  null,
])('insertRows stores %j unchanged', async value => {
  expect(await storeValue(value)).toBe(value);
});

test('insertRows keeps the text after a NUL', async () => {
  expect(await storeValue('Kopi\0 susu')).toBe('Kopi susu');
});
