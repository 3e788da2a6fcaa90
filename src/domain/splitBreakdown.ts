import Big from 'big.js';
import type { SplitBill, SplitItem, SplitShare } from '../types/split';
import { roundMinorUnits } from './money';
import { calculateCharges, calculateWeights, sumAmounts, type SplitCharges } from './split';
import { sumWeights } from './weightedAllocation';

export type BreakdownLine =
  | { kind: keyof SplitCharges | 'rounding'; amount: number }
  | { kind: 'item'; amount: number; item: SplitItem };

const CHARGE_KINDS = ['subtotal', 'voucher', 'service', 'tax', 'tip', 'deliveryFee'] as const;

/** Lists the non-zero lines of the whole bill, which add up to its total. */
export function listBillLines(bill: SplitBill): BreakdownLine[] {
  const charges = calculateCharges(bill, bill.decimals);
  return CHARGE_KINDS.map(kind => ({ kind, amount: charges[kind] })).filter(
    line => line.amount !== 0,
  );
}

/** An equal split ignores who had each item, so it has none for anyone. */
export function listPersonItems(bill: SplitBill, personId: string): SplitItem[] {
  return bill.mode === 'item' ? bill.items.filter(item => item.personIds.includes(personId)) : [];
}

/**
 * Lists one person's items and part of each charge. Each line is rounded on its own while the share
 * is rounded once, so a last line holds any difference and the lines add up to the share.
 */
export function listShareLines(bill: SplitBill, share: SplitShare): BreakdownLine[] {
  const weights = calculateWeights(bill);
  const weight = weights[bill.people.findIndex(person => person.id === share.personId)] ?? 0n;

  const itemLines = listPersonItems(bill, share.personId).map(item => ({
    kind: 'item' as const,
    item,
    amount: roundMinorUnits(Big(item.amount).div(item.personIds.length), bill.decimals),
  }));
  const chargeLines = listBillLines(bill)
    .filter(line => line.kind !== 'subtotal' || itemLines.length === 0)
    .map(line => {
      const exactAmount = Big(line.amount)
        .times(String(weight))
        .div(String(sumWeights(weights)));
      return { ...line, amount: roundMinorUnits(exactAmount, bill.decimals) };
    });

  const lines: BreakdownLine[] = [...itemLines, ...chargeLines];
  lines.push({ kind: 'rounding', amount: share.amount - sumAmounts(lines) });
  return lines.filter(line => line.amount !== 0);
}
