import { createImportRequest, joinLines, planCsv, toCsvLines } from '../../../test/csv';
import { createSeededAdapters } from '../../../test/factories';

async function planLines(...lines) {
  return planCsv(await createSeededAdapters(), joinLines(...lines));
}

function planTypeColumn(columnName, incomeText, expenseText) {
  return planLines(
    `Date,${columnName},Amount,Note`,
    `2027-01-25,${incomeText},9,Gaji`,
    `2027-01-26,${expenseText},5,Kopi`,
  );
}

test.each([
  ['Type', '+', '-'],
  ['+/-', '+', '−'],
  ['Jenis', "'+", "'-"],
  ['Kategori', '(+)', '(-)'],
])(
  'reads a column %p of %s and %s as income and expense',
  async (columnName, plusText, minusText) => {
    const plan = await planTypeColumn(columnName, plusText, minusText);

    expect(toCsvLines(plan.transactions)).toEqual([
      '2027-01-25,00:00,income,9,Cash,,,Gaji',
      '2027-01-26,00:00,expense,5,Cash,,,Kopi',
    ]);
  },
);

test('finds the only plus at the end of a long file', async () => {
  const plan = await planLines(
    'Date,Type,Amount',
    ...Array(300).fill('2027-01-25,-,5'),
    '2027-01-26,+,9',
  );

  expect(plan.totals).toMatchObject({ expense: { count: 300 }, income: { count: 1 } });
});

test('takes a dash beside words for a blank type', async () => {
  const plan = await planTypeColumn('Type', 'Masuk', '-');

  expect(plan.skippedRows).toMatchObject([{ record: { lineNumber: 3 }, cause: 'unknownType' }]);
});

test('asks for the type when the column holds only dashes', async () => {
  const { conventions } = await createImportRequest(
    joinLines('Date,Type,Amount', '2027-01-25,-,5'),
  );

  expect(conventions.positiveType.value).toBeNull();
});
