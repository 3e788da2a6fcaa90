import Big from 'big.js';
import type { CategoryTotal } from '../types/statistics';
import { toMinorUnits } from './money';
import { allocateByWeight } from './weightedAllocation';

export interface CategoryShare extends CategoryTotal {
  percent: number;
}

export const MAX_SHADE_LEVEL = 4;

/** Half of it is a whole unit, so the middle axis label is exact at 0 decimals. */
const MIN_AXIS_MAXIMUM = toMinorUnits(10);

/** Adds whole percentages that sum to 100. */
export function addSharePercents(totals: CategoryTotal[]): CategoryShare[] {
  const percents = allocateByWeight(
    100,
    totals.map(({ amount }) => BigInt(amount)),
  );
  return totals.map((total, index) => ({ ...total, percent: percents[index] ?? 0 }));
}

/** Returns the signed change as a whole percentage, or null when `previousAmount` is 0. */
export function calculateChangePercent(amount: number, previousAmount: number): number | null {
  return previousAmount === 0
    ? null
    : Big(amount).minus(previousAmount).times(100).div(previousAmount).round().toNumber();
}

/** Rounds up to one significant digit. */
export function getAxisMaximum(largestAmount: number): number {
  return Big(Math.max(largestAmount, MIN_AXIS_MAXIMUM)).prec(1, Big.roundUp).toNumber();
}

/**
 * Returns 0 for no spending, and otherwise a level from 1 to `MAX_SHADE_LEVEL`, which only the
 * largest of `amounts` has. It follows rank, not size, so that the rent does not flatten the other days.
 */
export function getShadeLevel(amount: number, amounts: number[]): number {
  if (amount === 0) {
    return 0;
  }
  if (amount === Math.max(...amounts)) {
    return MAX_SHADE_LEVEL;
  }
  const smallerCount = amounts.filter(otherAmount => otherAmount < amount).length;
  return 1 + Math.floor(((MAX_SHADE_LEVEL - 1) * smallerCount) / (amounts.length - 1));
}
