import { parseAmountInput, toAmountInput, type AmountResult } from '../../domain/amountInput';
import type { MoneyFormat } from '../../domain/numberFormat';

/** The value of a balance field. A number pad has no minus key, so the sign is a separate control. */
export interface BalanceInput {
  text: string;
  isNegative: boolean;
}

export function toBalanceInput(balance: number, format: MoneyFormat): BalanceInput {
  return {
    text: balance === 0 ? '' : toAmountInput(Math.abs(balance), format),
    isNegative: balance < 0,
  };
}

/** Blank text is zero. Unedited text keeps the magnitude of `initialBalance`, also when the display rounds it. */
export function parseBalanceInput(
  { text, isNegative }: BalanceInput,
  initialBalance: number,
  format: MoneyFormat,
): AmountResult {
  const result =
    text === toBalanceInput(initialBalance, format).text
      ? { amount: Math.abs(initialBalance), error: null }
      : parseAmountInput(text, { decimals: format.decimals, isOptional: true });
  return isNegative && result.amount ? { amount: -result.amount, error: null } : result;
}

/** Returns the balance of input that has passed `parseBalanceInput`. */
export function readValidBalance(
  input: BalanceInput,
  initialBalance: number,
  format: MoneyFormat,
): number {
  const { amount, error } = parseBalanceInput(input, initialBalance, format);
  if (amount === null) {
    throw new Error(`Balance input was not validated: text=${input.text}, error=${error}`);
  }
  return amount;
}
