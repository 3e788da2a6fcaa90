import { toMinorUnits } from './money';
import { formatCompactMinorUnits, formatMinorUnits } from './numberFormat';

const format = { language: 'en', currencySymbol: 'Rp', decimals: 0 } as const;

test.each([
  ['id', 'Rp1.250.000'],
  ['en', 'Rp1,250,000'],
] as const)('groups digits with the separator of language %s', (language, expected) => {
  expect(formatMinorUnits(toMinorUnits(1_250_000), { ...format, language })).toBe(expected);
});

test('shows the same stored amount with two decimals', () => {
  expect(formatMinorUnits(toMinorUnits(25_000), { ...format, decimals: 2 })).toBe('Rp25,000.00');
});

test('keeps the sign of a negative amount', () => {
  expect(formatMinorUnits(toMinorUnits(-500), format)).toBe('−Rp500');
});

test('omits the sign of an amount that rounds to zero', () => {
  expect(formatMinorUnits(-40, format)).toBe('Rp0');
});

test('formats a total of 90 trillion exactly', () => {
  expect(formatMinorUnits(9_000_000_000_000_001, { ...format, decimals: 2 })).toBe(
    'Rp90,000,000,000,000.01',
  );
});

test.each([
  [0, 'en', 'Rp0'],
  [950, 'en', 'Rp950'],
  [25_000, 'id', 'Rp25 rb'],
  [999_999, 'en', 'Rp1M'],
  [3_240_000, 'id', 'Rp3,24 jt'],
  [-1_500_000_000, 'en', '−Rp1.5B'],
] as const)('shortens %d in language %s to %s', (units, language, expected) => {
  expect(formatCompactMinorUnits(toMinorUnits(units), { ...format, language })).toBe(expected);
});
