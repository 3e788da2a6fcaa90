import sum from 'lodash-es/sum';
import type { Decimals } from '../types/settings';
import type { SplitInput, SplitShare } from '../types/split';
import { getRoundingStep, roundMinorUnits } from './money';
import { applyPercent } from './percent';
import { MAX_SPLIT_PERSON_COUNT, MIN_SPLIT_PERSON_COUNT } from './splitLimits';
import { allocateByWeight, sumWeights } from './weightedAllocation';

/** The lines of the bill, which add up to its total. `voucher` is zero or negative. */
export type SplitCharges = Record<
  'subtotal' | 'voucher' | 'service' | 'tax' | 'tip' | 'deliveryFee',
  number
>;

interface SplitResult {
  total: number;
  shares: SplitShare[];
}

export function sumAmounts(records: { amount: number }[]): number {
  return sum(records.map(record => record.amount));
}

export function calculateCharges(bill: SplitInput, decimals: Decimals): SplitCharges {
  const { tip, deliveryFee } = bill;
  const subtotal = bill.items.length > 0 ? sumAmounts(bill.items) : bill.subtotal;
  const base = Math.max(subtotal - bill.voucherAmount, 0);
  const service = roundMinorUnits(applyPercent(base, bill.servicePct), decimals);
  const tax = roundMinorUnits(applyPercent(base + service, bill.taxPct), decimals);
  return { subtotal, voucher: base - subtotal, service, tax, tip, deliveryFee };
}

/**
 * Returns each person's proportion of the bill as an integer weight. By item, that is the person's
 * item sum times a common denominator, so that a third of an item stays exact.
 */
export function calculateWeights({ mode, items, people }: SplitInput): bigint[] {
  const equalWeights = people.map(() => 1n);
  if (mode === 'equal') {
    return equalWeights;
  }
  const personCounts = [...new Set(items.map(item => item.personIds.length))];
  const denominator = personCounts.reduce((product, count) => product * BigInt(count), 1n);
  const weights = people.map(person =>
    sumWeights(
      items
        .filter(item => item.personIds.includes(person.id))
        .map(item => (BigInt(item.amount) * denominator) / BigInt(item.personIds.length)),
    ),
  );
  return sumWeights(weights) > 0n ? weights : equalWeights;
}

/** An equal split ignores who had each item, so none of its items counts. */
export function countUnassignedItems({ mode, items }: Pick<SplitInput, 'mode' | 'items'>): number {
  return mode === 'item' ? items.filter(item => item.personIds.length === 0).length : 0;
}

function assertValidBill(bill: SplitInput): void {
  const personCount = bill.people.length;
  if (personCount < MIN_SPLIT_PERSON_COUNT || personCount > MAX_SPLIT_PERSON_COUNT) {
    throw new RangeError(`Unsupported number of people: personCount=${personCount}`);
  }
  const unassignedCount = countUnassignedItems(bill);
  if (unassignedCount > 0) {
    throw new RangeError(`Every item needs a person: unassignedCount=${unassignedCount}`);
  }
}

/** Rounds every part down and adds the whole remainder to the first. */
function allocateEqually(total: number, partCount: number): number[] {
  const remainder = total % partCount;
  const part = (total - remainder) / partCount;
  return [part + remainder, ...Array<number>(partCount - 1).fill(part)];
}

/** Returns one share for each person, in order. The shares add up to the total. */
export function calculateSplit(bill: SplitInput, decimals: Decimals): SplitResult {
  assertValidBill(bill);
  const total = roundMinorUnits(sum(Object.values(calculateCharges(bill, decimals))), decimals);
  const step = getRoundingStep(decimals);
  const stepCounts =
    bill.mode === 'equal'
      ? allocateEqually(total / step, bill.people.length)
      : allocateByWeight(total / step, calculateWeights(bill));
  const shares = bill.people.map((person, index) => ({
    personId: person.id,
    name: person.name,
    amount: (stepCounts[index] ?? 0) * step,
  }));
  return { total, shares };
}
