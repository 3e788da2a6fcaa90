import fc from 'fast-check';
import { EXPORT_HEADER, importCsv, joinLines, planCsv } from '../../../test/csv';
import { createSeededAdapters, createTransaction, createWallet } from '../../../test/factories';
import { insertCategory } from '../../database/repositories/categories';
import { listTransactionPage } from '../../database/repositories/history';
import { MINUTE_MS } from '../../domain/localTime';
import { MAX_AMOUNT } from '../../domain/money';
import { PALETTE } from '../../domain/palette';
import { saveSettings } from '../settings';
import { createCsvFile } from './createCsvFile';

// Shrinking opens two databases at each step and takes minutes, so a failure ends the run.
const PROPERTY_OPTIONS = { seed: 20_270_108, numRuns: 20, endOnFailure: true };
const MAX_ROW_COUNT = 30;

/** Wallet and category names, which also serve as their ids. */
const NAMES = ['Bank', '=Dana', '-', 'Kas; "kecil", 2', "'+62", 'Transfer', 'Total', 'Gaji'];

// The database stores no NUL, and sqlite-wasm drops a leading U+FEFF on read.
const anyCharacter = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 1 })
  .filter(character => !'\0\uFEFF'.includes(character));
const syntaxCharacter = fc.constantFrom(...',;"\'=+-@\t\r\n \u00A0\uFFFD');
const noteCharacter = fc.oneof(anyCharacter, syntaxCharacter);

const transactionFields = fc
  .record({
    type: fc.constantFrom('income', 'expense', 'transfer'),
    amount: fc.integer({ min: 1, max: MAX_AMOUNT }),
    occurredAt: fc.integer({ min: 0, max: Date.parse('2100-01-01') }),
    utcOffsetMinutes: fc.constantFrom(-300, 0, 420, 480),
    note: fc.oneof(
      fc.string({ unit: noteCharacter, maxLength: 4 }),
      fc.string({ unit: noteCharacter, maxLength: 200, size: 'max' }),
    ),
    names: fc.shuffledSubarray(NAMES, { minLength: 2, maxLength: 2 }),
  })
  .map(({ names: [walletName, otherName], ...fields }) => ({
    ...fields,
    walletId: walletName,
    toWalletId: fields.type === 'transfer' ? otherName : null,
    categoryId: fields.type === 'transfer' ? null : fields.type + otherName,
  }));
const history = fc.array(transactionFields, {
  minLength: 1,
  maxLength: MAX_ROW_COUNT,
  size: 'max',
});

async function createInstallation(decimals) {
  const adapters = await createSeededAdapters();
  await saveSettings(adapters, { decimals });
  return adapters;
}

async function insertHistory(adapters, transactions) {
  for (const name of NAMES) {
    await createWallet(adapters, { id: name, name });
    for (const kind of ['income', 'expense']) {
      const category = { id: kind + name, name, kind, color: PALETTE.red, icon: 'gift' };
      await insertCategory(adapters.database, category);
    }
  }
  for (const fields of transactions) {
    await createTransaction(adapters, fields);
  }
}

async function listExportedValues({ database }) {
  const rows = await listTransactionPage(database, {}, null, MAX_ROW_COUNT + 1);
  return rows
    .map(({ localOccurredAt, type, amount, walletName, toWalletName, categoryName, note }) => {
      const minute = Math.floor(localOccurredAt / MINUTE_MS);
      return JSON.stringify([minute, type, amount, walletName, toWalletName, categoryName, note]);
    })
    .sort();
}

describe.each([
  ['comma', 0],
  ['comma', 2],
  ['semicolon', 0],
  ['semicolon', 2],
])('with the separator %s at %i decimals', (separator, decimals) => {
  async function exportHistory(transactions) {
    const source = await createInstallation(decimals);
    await insertHistory(source, transactions);
    const { text } = await createCsvFile(source, { filter: {}, separator });
    return { source, text };
  }

  test('export then import gives the same values in every exported column', () =>
    fc.assert(
      fc.asyncProperty(history, async transactions => {
        const { source, text } = await exportHistory(transactions);
        const target = await createInstallation(decimals);

        await importCsv(target, text);

        expect(await listExportedValues(target)).toEqual(await listExportedValues(source));
      }),
      PROPERTY_OPTIONS,
    ));

  test('every exported row is a duplicate on the phone that exported it', () =>
    fc.assert(
      fc.asyncProperty(history, async transactions => {
        const { source, text } = await exportHistory(transactions);

        expect((await planCsv(source, text)).duplicateCount).toBe(transactions.length);
      }),
      PROPERTY_OPTIONS,
    ));
});

test('exports every row once when rows of one minute span several pages', async () => {
  const adapters = await createSeededAdapters();
  const lines = Array.from(
    { length: 2500 },
    (_, index) => `2027-01-25,00:00,expense,5,Cash,,Fun,${index}`,
  );
  await importCsv(adapters, joinLines(EXPORT_HEADER, ...lines));

  const { text } = await createCsvFile(adapters, { filter: {}, separator: 'comma' });

  expect(text.split('\r\n').slice(1, -1).sort()).toEqual(lines.sort());
});

test.each(['Caf\uFFFD', '[U+FFFD]', '[U++FFFD]'])(
  'the note %p survives a round trip',
  async note => {
    const source = await createSeededAdapters();
    await createTransaction(source, { note });
    const { text } = await createCsvFile(source, { filter: {}, separator: 'comma' });

    const { transactions } = await planCsv(await createSeededAdapters(), text);

    expect(transactions[0].note).toBe(note);
  },
);
