/** An expression is plain text such as "25000+7000×2": ungrouped operands with "." as the decimal point. */
import Big from 'big.js';
import type { Decimals, Language } from '../types/settings';
import { checkAmountLimits, type AmountResult } from './amountInput';
import { MINOR_UNITS_PER_UNIT, roundMinorUnits, toUnits } from './money';
import { formatDecimalText } from './numberFormat';

export const BACKSPACE_KEY = 'backspace';

const OPERATOR = /([+−×÷])/;
const TRAILING_OPERATOR = /[+−×÷]$/;

/** One more than the largest amount has, so that an excess is reported and not silently dropped. */
const MAX_WHOLE_DIGIT_COUNT = 13;

export function toExpression(amount: number, decimals: Decimals): string {
  return toUnits(roundMinorUnits(amount, decimals)).toFixed();
}

export function hasOperator(expression: string): boolean {
  return OPERATOR.test(expression);
}

/** Applies a digit key, "000", ".", an operator or `BACKSPACE_KEY`. A key that does not fit is ignored. */
export function applyKey(expression: string, key: string): string {
  if (key === BACKSPACE_KEY) {
    return expression.slice(0, -1);
  }
  if (hasOperator(key)) {
    return expression === '' ? '' : expression.replace(TRAILING_OPERATOR, '') + key;
  }

  const lastOperand = expression.split(OPERATOR).at(-1) ?? '';
  const nextOperand = (lastOperand + key).replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
  const [wholeText = ''] = nextOperand.split('.');
  const isValid =
    /^\d+(\.\d{0,2})?$/.test(nextOperand) && wholeText.length - key.length < MAX_WHOLE_DIGIT_COUNT;
  return isValid
    ? expression.slice(0, expression.length - lastOperand.length) + nextOperand
    : expression;
}

/** Returns null for a division by zero. Division comes last, so that 10÷3×3 is exactly 10. */
function evaluateProduct(productText: string): Big | null {
  let numerator = Big(1);
  let denominator = Big(1);
  for (const [, operator, operand = ''] of productText.matchAll(/([×÷]?)([\d.]+)/g)) {
    if (operator === '÷') {
      denominator = denominator.times(operand);
    } else {
      numerator = numerator.times(operand);
    }
  }
  return denominator.eq(0) ? null : numerator.div(denominator);
}

/** Evaluates with the usual precedence, ignoring a trailing operator. Returns rounded minor units. */
export function evaluateExpression(expression: string, decimals: Decimals): number | null {
  let total = Big(0);
  for (const [, sign, productText = ''] of expression.matchAll(/([+−]?)([^+−]+)/g)) {
    const product = evaluateProduct(productText);
    if (product === null) {
      return null;
    }
    total = sign === '−' ? total.minus(product) : total.plus(product);
  }
  const amount = roundMinorUnits(total.times(MINOR_UNITS_PER_UNIT), decimals);
  return Number.isFinite(amount) ? amount : null;
}

export function parseExpression(expression: string, decimals: Decimals): AmountResult {
  return expression === ''
    ? { amount: null, error: 'required' }
    : checkAmountLimits(evaluateExpression(expression, decimals), { decimals });
}

export function formatExpression(expression: string, language: Language): string {
  return expression
    .split(OPERATOR)
    .map(token => formatDecimalText(token, language))
    .join(' ')
    .trim();
}
