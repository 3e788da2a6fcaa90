import { parseAmountInput, regroupAmountInput } from './amountInput';

const format = { language: 'en', currencySymbol: 'Rp', decimals: 0 } as const;

describe('regroupAmountInput', () => {
  test('groups digits during typing', () => {
    expect(regroupAmountInput('2,500', '2,5000', format)).toBe('25,000');
  });

  test('does not read a grouping separator as decimal after a backspace', () => {
    expect(regroupAmountInput('25,000', '25,00', { ...format, decimals: 2 })).toBe('2,500');
  });

  test.each(['12.', '12,'])('starts the fraction with either separator: %s', nextText => {
    expect(regroupAmountInput('12', nextText, { ...format, language: 'id', decimals: 2 })).toBe(
      '12,',
    );
  });

  test('ignores a third fraction digit of an amount below 1', () => {
    expect(regroupAmountInput('0.25', '0.259', { ...format, decimals: 2 })).toBe('0.25');
  });

  test('ignores a separator typed before three existing digits', () => {
    expect(regroupAmountInput('125', '.125', { ...format, decimals: 2 })).toBe('125');
  });

  test('regroups a digit that was typed before the previous regrouping was displayed', () => {
    expect(regroupAmountInput('25,000', '2,50000', format)).toBe('250,000');
  });

  test('parses pasted text in the other language', () => {
    expect(regroupAmountInput('', 'Rp 25.000,-', format)).toBe('25,000');
  });

  test('keeps pasted text that is not a number', () => {
    expect(regroupAmountInput('', '1.2.3', format)).toBe('1.2.3');
  });
});

describe.each([
  ['en', 0],
  ['en', 2],
  ['id', 0],
  ['id', 2],
])('typing in %s at %i decimals', (language, decimals) => {
  const typeKeys = keys =>
    Array.from(keys).reduce(
      (text, key) => regroupAmountInput(text, text + key, { ...format, language, decimals }),
      '',
    );

  test.each(['25.000', '25,000', '1.250.000', '25.000,00', '25,000.50', '25.000,-', '118,59'])(
    '%s key by key gives the same amount as pasting it',
    text => {
      expect(parseAmountInput(typeKeys(text), { decimals })).toEqual({
        amount: parseAmountInput(text, { decimals }).amount,
        error: null,
      });
    },
  );
});

describe('parseAmountInput', () => {
  test.each([
    ['', 'required'],
    ['1.2.3', 'invalid'],
    ['-5', 'negative'],
    ['0', 'zero'],
    ['1,000,000,000,000', 'tooLarge'],
  ])('reports %p as %s', (text, expected) => {
    expect(parseAmountInput(text, { decimals: 0 }).error).toBe(expected);
  });

  test('reads a blank optional amount as zero', () => {
    expect(parseAmountInput('', { decimals: 0, isOptional: true }).amount).toBe(0);
  });

  test('rounds half up to the configured decimals', () => {
    expect(parseAmountInput('118,59', { decimals: 0 }).amount).toBe(11_900);
  });
});
