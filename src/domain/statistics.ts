import Big from 'big.js';
import type { CategoryTotal } from '../types/statistics';
import { toMinorUnits } from './money';
import { allocateByWeight } from './weightedAllocation';

export interface CategoryShare extends CategoryTotal {
  percent: number;
}

export const MAX_SHADE_LEVEL = 4;

/** Leading digits of an axis maximum. Each is even, so the middle label is exact. */
const AXIS_STEPS = [10, 12, 16, 20, 30, 40, 50, 60, 80, 100];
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

export function getAxisMaximum(largestAmount: number): number {
  const scale = 10 ** (Big(Math.max(largestAmount, MIN_AXIS_MAXIMUM)).e - 1);
  const candidates = AXIS_STEPS.map(step => step * scale);
  return Math.min(...candidates.filter(candidate => candidate >= largestAmount));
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
