import { applyKey, evaluateExpression, formatExpression, parseExpression } from './calculator';
import { toMinorUnits } from './money';

describe('applyKey', () => {
  test('drops leading zeros', () => {
    expect(['000', '5'].reduce(applyKey, '')).toBe('5');
  });

  test('replaces a trailing operator', () => {
    expect(applyKey('5+', '×')).toBe('5×');
  });

  test.each([
    ['', '+'],
    ['1.5', '.'],
    ['1.25', '9'],
    ['1000000000000', '0'],
  ])('after %p ignores the key %s', (expression, key) => {
    expect(applyKey(expression, key)).toBe(expression);
  });

  test('starts a fraction with a zero', () => {
    expect(applyKey('5+', '.')).toBe('5+0.');
  });
});

describe('evaluateExpression', () => {
  test('multiplies before adding', () => {
    expect(evaluateExpression('25000+7000×2', 0)).toBe(toMinorUnits(39_000));
  });

  test.each(['12×', '12÷', '12−', '12.'])('ignores the unfinished end of %s', expression => {
    expect(evaluateExpression(expression, 2)).toBe(toMinorUnits(12));
  });

  test('rounds half up to the configured decimals', () => {
    expect(evaluateExpression('5÷2', 0)).toBe(toMinorUnits(3));
  });

  test('uses decimal arithmetic', () => {
    expect(evaluateExpression('2.01×0.5', 2)).toBe(101);
  });
});

test.each([
  ['', 'required'],
  ['5÷0', 'invalid'],
  ['5−7', 'negative'],
  ['5−5', 'zero'],
  ['999999999999+1', 'tooLarge'],
])('parseExpression reports %p as %s', (expression, expected) => {
  expect(parseExpression(expression, 0).error).toBe(expected);
});

test('formatExpression groups each operand', () => {
  expect(formatExpression('25000+7000.5', 'id')).toBe('25.000 + 7.000,5');
});
