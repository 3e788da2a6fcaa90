import { EXPORT_HEADER, joinLines, planCsv, toCsvLines } from '../../../test/csv';
import { createSeededAdapters } from '../../../test/factories';

async function planLines(lines, optionChanges) {
  return planCsv(await createSeededAdapters(), joinLines(...lines), optionChanges);
}

const listCauses = issues => issues.map(({ record, cause }) => [record.lineNumber, cause]);
const listTypes = plan => plan.transactions.map(transaction => transaction.type);

describe('skipped rows', () => {
  test.each([
    ['summaryRow', 'Total,,,5,,,,'],
    ['extraCells', '2027-01-25,,expense,25,000,Cash,,Fun,'],
    ['missingDate', ',,expense,5,Cash,,Fun,'],
    ['invalidDate', '2027-02-30,,expense,5,Cash,,Fun,'],
    ['invalidTime', '2027-01-25,pagi,expense,5,Cash,,Fun,'],
    ['missingAmount', '2027-01-25,,expense,0,Cash,,Fun,'],
    ['invalidAmount', '2027-01-25,,expense,1.2.3,Cash,,Fun,'],
    ['amountTooLarge', '2027-01-25,,expense,1000000000000,Cash,,Fun,'],
    ['unexpectedSign', '2027-01-25,,expense,-5,Cash,,Fun,'],
    ['unexpectedSign', '2027-01-25,,income,-5,Cash,,Gift,'],
    ['unknownType', '2027-01-25,,loan,5,Cash,,Fun,'],
    ['otherCurrency', '2027-01-25,,expense,$5,Cash,,Fun,'],
    ['longWalletName', `2027-01-25,,expense,5,${'w'.repeat(31)},,Fun,`],
    ['missingDestination', '2027-01-25,,transfer,5,Cash,,,'],
    ['sameWallet', '2027-01-25,,transfer,5,Cash,CASH,,'],
  ])('lists the cause %s for %s, and keeps the other row', async (cause, line) => {
    const plan = await planLines([EXPORT_HEADER, line, '2027-01-26,,expense,7,Cash,,Fun,']);

    expect(listCauses(plan.skippedRows)).toEqual([[2, cause]]);
    expect(plan.totals.expense).toEqual({ count: 1, amount: 700 });
  });

  test('lists a row with both a debit and a credit', async () => {
    const plan = await planLines(['Date,Debit,Credit', '2027-01-25,5,7']);

    expect(listCauses(plan.skippedRows)).toEqual([[2, 'twoAmounts']]);
  });

  test.each(['TOTAL', 'Total Januari 2027', 'Saldo bulan lalu', 'Opening balance'])(
    'lists a dated row with the note %p as a sum',
    async note => {
      const plan = await planLines(['Date,Note,Credit', `2027-01-31,${note},5`]);

      expect(listCauses(plan.skippedRows)).toEqual([[2, 'summaryRow']]);
    },
  );

  test.each(['Saldo GoPay,', 'Total belanja pasar,', 'Total,Bensin'])(
    'keeps a dated row with the note and category %p',
    async cells => {
      const plan = await planLines(['Date,Note,Category,Debit', `2027-01-31,${cells},5`]);

      expect(listTypes(plan)).toEqual(['expense']);
    },
  );

  test('lists a last row that the file cuts off', async () => {
    const content = `${EXPORT_HEADER}\n2027-01-25,09:00,expense,250`;

    const plan = await planCsv(await createSeededAdapters(), content);

    expect(listCauses(plan.skippedRows)).toEqual([[2, 'truncatedRow']]);
  });

  test.each([
    ['IDR', 3],
    ['USD', 2],
  ])('importing %s skips the other currency on line %i', async (currencyCode, lineNumber) => {
    const lines = ['Date,Amount,Currency', '2027-01-25,-25000,Rp', '2027-01-25,-5,usd'];

    const plan = await planLines(lines, { currencyCode });

    expect(listCauses(plan.skippedRows)).toEqual([[lineNumber, 'otherCurrency']]);
  });
});

describe('direction', () => {
  test('accepts a minus when every expense has one', async () => {
    const plan = await planLines([
      'Date,Type,Amount',
      '2027-01-25,Keluar,-5',
      '2027-01-25,Masuk,9',
    ]);

    expect(listTypes(plan)).toEqual(['expense', 'income']);
  });

  test('reads a negative amount as income when positive ones are expenses', async () => {
    const lines = ['Date,Amount', '2027-01-25,5', '2027-01-25,-9'];

    const plan = await planLines(lines, { positiveType: 'expense' });

    expect(listTypes(plan)).toEqual(['expense', 'income']);
  });

  test.each(['+9', '9 CR'])('reads %p as income when unmarked amounts are expenses', async text => {
    const lines = ['Date,Amount', '2027-01-25,5', `2027-01-25,${text}`];

    const plan = await planLines(lines, { positiveType: 'expense' });

    expect(listTypes(plan)).toEqual(['expense', 'income']);
  });

  test('reads a row with a destination wallet as a transfer, whatever its type', async () => {
    const plan = await planLines([EXPORT_HEADER, '2027-01-25,09:00,expense,5,Cash,Bank,Fun,']);

    expect(toCsvLines(plan.transactions)).toEqual(['2027-01-25,09:00,transfer,5,Cash,Bank,,']);
  });

  test('pairs two rows of type transfer by their signs, and keeps both notes', async () => {
    const plan = await planLines([
      'Date,Type,Amount,Wallet,Note',
      '2027-01-25,Transfer,5,Cash,Masuk',
      '2027-01-25,Transfer,-5,Bank,ATM',
    ]);

    expect(toCsvLines(plan.transactions)).toEqual([
      '2027-01-25,00:00,transfer,5,Bank,Cash,,ATM – Masuk',
    ]);
  });

  test.each([
    ['another day', '2027-01-26,5,Cash,Transfer'],
    ['another amount', '2027-01-25,6,Cash,Transfer'],
    ['the same wallet', '2027-01-25,5,Bank,Transfer'],
    ['an ordinary category', '2027-01-25,5,Cash,Gift'],
  ])('does not pair an outgoing transfer with a row of %s', async (_difference, line) => {
    const plan = await planLines([
      'Date,Amount,Wallet,Category',
      '2027-01-25,-5,Bank,Transfer',
      line,
    ]);

    expect(listTypes(plan)).toEqual(['expense', 'income']);
  });
});

test('fills dates down on request, but not into sums', async () => {
  const lines = ['Tanggal,Uraian,Keluar', '2027-01-25,Kopi,5', ',Roti,7', ',Total,12', ',,Rp12'];

  const plan = await planLines(lines, { isDateFilledDown: true });

  expect(toCsvLines(plan.transactions)).toEqual([
    '2027-01-25,00:00,expense,5,Cash,,,Kopi',
    '2027-01-25,00:00,expense,7,Cash,,,Roti',
  ]);
});

describe('long text', () => {
  test('shortens a note of 201 characters and lists its line', async () => {
    const plan = await planLines(['Date,Debit,Note', `2027-01-25,5,${'😀'.repeat(201)}`]);

    expect(plan.transactions[0].note).toBe(`${'😀'.repeat(199)}…`);
    expect(listCauses(plan.shortenedRows)).toEqual([[2, 'longNote']]);
  });

  test('keeps a note of 200 characters', async () => {
    const plan = await planLines(['Date,Debit,Note', `2027-01-25,5,${'😀'.repeat(200)}`]);

    expect(plan.transactions[0].note).toBe('😀'.repeat(200));
  });

  test('shortens a category name of 25 characters and lists its line', async () => {
    const plan = await planLines(['Date,Debit,Category', `2027-01-25,5,${'c'.repeat(25)}`]);

    expect(plan.newCategories).toEqual([{ kind: 'expense', name: `${'c'.repeat(23)}…` }]);
    expect(listCauses(plan.shortenedRows)).toEqual([[2, 'longCategoryName']]);
  });
});

test.each([
  ['wallets', 101, index => `2027-01-25,5,w${index},`],
  ['categories', 501, index => `2027-01-25,5,,c${index}`],
  ['total', 91, () => '2027-01-25,999999999999,,'],
])('reports the exceeded limit on %s at %i rows', async (limit, rowCount, createLine) => {
  const lines = Array.from({ length: rowCount }, (_, index) => createLine(index));

  const plan = await planLines(['Date,Debit,Wallet,Category', ...lines]);

  expect(plan.exceededLimit).toBe(limit);
});
