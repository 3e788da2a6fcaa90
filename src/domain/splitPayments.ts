import sum from 'lodash-es/sum';
import type { SavedShare, SplitShare } from '../types/split';

export function getOutstandingAmount(share: SavedShare): number {
  return Math.max(share.amount - share.paidAmount, 0);
}

export function sumOutstandingAmounts(shares: SavedShare[]): number {
  return sum(shares.map(getOutstandingAmount));
}

/**
 * Copies the payments of `previousShares` to recalculated shares. The user, who is first, usually
 * pays at the till: that share starts as paid, and stays paid at any amount until it is unticked.
 */
export function applyPayments(shares: SplitShare[], previousShares: SavedShare[]): SavedShare[] {
  return shares.map((share, index) => {
    const previous = previousShares.find(({ personId }) => personId === share.personId);
    const isPaidByUser = index === 0 && (!previous || getOutstandingAmount(previous) === 0);
    return { ...share, paidAmount: isPaidByUser ? share.amount : (previous?.paidAmount ?? 0) };
  });
}
