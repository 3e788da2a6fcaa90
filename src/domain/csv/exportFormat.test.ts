import { MAX_AMOUNT, toMinorUnits } from '../money';
import { formatCsvHeader, formatCsvRows } from './exportFormat';

function formatExpense(fields, separator = 'comma') {
  const expense = {
    type: 'expense',
    amount: toMinorUnits(25_000),
    localOccurredAt: Date.parse('2027-02-01T06:30:59Z'),
    walletName: 'Cash',
    toWalletName: null,
    categoryName: 'Fun',
    note: '',
    ...fields,
  };
  return formatCsvRows([expense], separator);
}

test('starts with a BOM and the column names', () => {
  expect(formatCsvHeader('comma')).toBe(
    '\uFEFFdate,time,type,amount,wallet,to_wallet,category,note\r\n',
  );
});

test('quotes a note with a comma, quotes and a line break', () => {
  expect(formatExpense({ note: 'Kopi ☕, "enak"\nlagi' })).toBe(
    '2027-02-01,06:30,expense,25000,Cash,,Fun,"Kopi ☕, ""enak""\nlagi"\r\n',
  );
});

test('uses a decimal comma with semicolons', () => {
  expect(formatExpense({ amount: 11_805 }, 'semicolon')).toBe(
    '2027-02-01;06:30;expense;118,05;Cash;;Fun;\r\n',
  );
});

test('writes a large amount as plain digits', () => {
  expect(formatExpense({ amount: MAX_AMOUNT - 1 })).toContain(',999999999998.99,');
});

test.each(['=1+1', '+62812', '-5', '@budi', '\tx', '\rx', '=A1\nx'])(
  'escapes the formula %p',
  note => {
    expect(formatExpense({ note })).toContain(`,"'${note}"\r\n`);
  },
);

test('escapes U+FFFD, so that import accepts the file', () => {
  expect(formatExpense({ note: 'Caf\uFFFD' })).toContain(',Caf[U+FFFD]\r\n');
});
