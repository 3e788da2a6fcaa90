import { parseAmountInput, type AmountError } from '../../domain/amountInput';
import { calculateDiscount, type DiscountResult } from '../../domain/discount';
import { MAX_AMOUNT } from '../../domain/money';
import { parsePercentInput } from '../../domain/percent';
import type { Decimals } from '../../types/settings';

export const EMPTY_DISCOUNT_DRAFT = {
  price: '',
  discount: '',
  extraDiscount: '',
  flatDiscount: '',
  maxDiscount: '',
  tax: '',
};

/** The text of each field. */
export type DiscountDraft = typeof EMPTY_DISCOUNT_DRAFT;

interface DiscountEvaluation {
  /** Null while the price is blank or any field is invalid. */
  result: DiscountResult | null;
  amountErrors: Record<'price' | 'flatDiscount' | 'maxDiscount', AmountError | null>;
}

export function evaluateDiscountDraft(
  draft: DiscountDraft,
  decimals: Decimals,
): DiscountEvaluation {
  const rules = { decimals, isOptional: true };
  // A typed 0 is valid, as it begins "0.50"; only a blank price is missing.
  const price = parseAmountInput(draft.price, { decimals, isOptional: draft.price !== '' });
  const flat = parseAmountInput(draft.flatDiscount, rules);
  const maximum = parseAmountInput(draft.maxDiscount, rules);
  const discount = parsePercentInput(draft.discount);
  const extra = parsePercentInput(draft.extraDiscount);
  const tax = parsePercentInput(draft.tax);
  const amountErrors = { price: price.error, flatDiscount: flat.error, maxDiscount: maximum.error };

  if (price.error || flat.error || maximum.error || discount.error || extra.error || tax.error) {
    return { result: null, amountErrors };
  }
  const input = {
    price: price.amount,
    discountPct: discount.percent,
    extraDiscountPct: extra.percent,
    flatDiscount: flat.amount,
    maxDiscount: draft.maxDiscount.trim() === '' ? null : maximum.amount,
    taxPct: tax.percent,
  };
  return { result: calculateDiscount(input, decimals), amountErrors };
}

/** Returns the reason why `finalPrice` cannot be the amount of a transaction, if any. */
export function findExpenseError(finalPrice: number): 'zero' | 'tooLarge' | null {
  if (finalPrice === 0) {
    return 'zero';
  }
  return finalPrice > MAX_AMOUNT ? 'tooLarge' : null;
}
