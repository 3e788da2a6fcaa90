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

  test('ignores a third fraction digit', () => {
    expect(regroupAmountInput('1.25', '1.259', { ...format, decimals: 2 })).toBe('1.25');
  });

  test('parses pasted text in the other language', () => {
    expect(regroupAmountInput('', 'Rp 25.000,-', format)).toBe('25,000');
  });

  test('keeps pasted text that is not a number', () => {
    expect(regroupAmountInput('', '1.2.3', format)).toBe('1.2.3');
  });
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
