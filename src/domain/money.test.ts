import {
  findCurrencyLabel,
  MAX_AMOUNT,
  parseAmount,
  roundMinorUnits,
  toCurrencyCode,
  toMinorUnits,
} from './money';

describe('parseAmount', () => {
  test.each(['25.000', '25,000', '25 000', '25000'])(
    'reads a separator before three digits as grouping: %s',
    text => {
      expect(parseAmount(text)).toBe(toMinorUnits(25_000));
    },
  );

  test.each([
    ['118,59', 11_859],
    ['118.5', 11_850],
    ['1.800.000,00', 180_000_000],
    ['8,000,000.25', 800_000_025],
    ['.00', 0],
  ])('reads a separator before one or two final digits as decimal: %s', (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each(['Rp 25.000,-', 'Rp25.000', 'rp. 25.000', 'IDR 25,000', '25.000 €', '$25,000'])(
    'ignores the currency in %s',
    text => {
      expect(parseAmount(text)).toBe(toMinorUnits(25_000));
    },
  );

  test.each(['-25000', '−Rp25.000', 'Rp -25.000', '(25,000)'])('keeps the sign of %s', text => {
    expect(parseAmount(text)).toBe(toMinorUnits(-25_000));
  });

  test.each(['', '-', '1.2.3', '1.000.00', '0.500', '33333.333', '25rb', '1e5', 'abc'])(
    'refuses %p',
    text => {
      expect(parseAmount(text)).toBeNull();
    },
  );

  test('accepts the maximum amount', () => {
    expect(parseAmount('999.999.999.999')).toBe(MAX_AMOUNT);
  });

  test('refuses one unit above the maximum', () => {
    expect(parseAmount('1.000.000.000.000')).toBeNull();
  });
});

describe('roundMinorUnits', () => {
  test.each([
    ['584550', 0, 584_600],
    ['584549.9', 0, 584_500],
    ['1234.5', 2, 1235],
  ] as const)('rounds %s half up at %i decimals', (minorUnits, decimals, expected) => {
    expect(roundMinorUnits(minorUnits, decimals)).toBe(expected);
  });
});

describe('currency of an amount', () => {
  test.each([
    ['Rp. 25.000', 'IDR'],
    ['25,000 idr', 'IDR'],
    ['-$5', 'USD'],
    ['S$5', 'SGD'],
    ['25.000', ''],
  ])('gives %s the code %p', (text, expected) => {
    expect(toCurrencyCode(findCurrencyLabel(text))).toBe(expected);
  });
});
