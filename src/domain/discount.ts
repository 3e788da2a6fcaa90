import Big from 'big.js';
import type { Decimals } from '../types/settings';
import { roundMinorUnits } from './money';
import { applyPercent } from './percent';

/** Amounts are minor units, and percentages are from 0 to 100. */
interface DiscountInput {
  price: number;
  discountPct: number;
  /** Applies to the price that `discountPct` leaves. */
  extraDiscountPct: number;
  flatDiscount: number;
  /** Caps the two percentage discounts together, but not `flatDiscount`. */
  maxDiscount: number | null;
  taxPct: number;
}

export interface DiscountResult {
  savings: number;
  /** `savings` as a percentage of the price, to two decimal places. */
  savingsPct: number;
  afterDiscount: number;
  tax: number;
  finalPrice: number;
}

function calculatePercentDiscount(input: DiscountInput): Big {
  const { price, discountPct, extraDiscountPct, maxDiscount } = input;
  const firstDiscount = applyPercent(price, discountPct);
  const extraDiscount = applyPercent(Big(price).minus(firstDiscount), extraDiscountPct);
  const discount = firstDiscount.plus(extraDiscount);
  return maxDiscount !== null && discount.gt(maxDiscount) ? Big(maxDiscount) : discount;
}

/** Rounds the discounted price once and taxes the rounded value, so that the lines add up. */
export function calculateDiscount(input: DiscountInput, decimals: Decimals): DiscountResult {
  const { price, flatDiscount, taxPct } = input;
  const exactPrice = Big(price).minus(calculatePercentDiscount(input)).minus(flatDiscount);
  const afterDiscount = exactPrice.gt(0) ? roundMinorUnits(exactPrice, decimals) : 0;
  const tax = roundMinorUnits(applyPercent(afterDiscount, taxPct), decimals);
  const savings = price - afterDiscount;
  const savingsPct = price === 0 ? 0 : Big(savings).times(100).div(price).round(2).toNumber();
  return { savings, savingsPct, afterDiscount, tax, finalPrice: afterDiscount + tax };
}
