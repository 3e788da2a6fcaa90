import { checkAmountLimits, parseAmountInput, type AmountError } from '../../domain/amountInput';
import { parsePercentInput } from '../../domain/percent';
import { calculateSplit, countUnassignedItems, sumAmounts } from '../../domain/split';
import { MAX_SPLIT_ITEM_COUNT } from '../../domain/splitLimits';
import type { Decimals } from '../../types/settings';
import type { CalculatedSplit, SplitBill } from '../../types/split';
import type { SplitDraft } from './splitDraft';

export type SplitAmountErrors = Record<
  'subtotal' | 'tip' | 'deliveryFee' | 'voucher',
  AmountError | null
>;

export type ItemsError = 'empty' | 'tooMany' | 'tooLarge' | 'unassigned';

interface SplitEvaluation {
  /** Null while the draft is incomplete or invalid. */
  split: CalculatedSplit | null;
  amountErrors: SplitAmountErrors;
  itemsError: ItemsError | null;
}

function findItemsError(draft: SplitDraft, subtotalError: AmountError | null): ItemsError | null {
  if (draft.items.length === 0) {
    return draft.mode === 'item' ? 'empty' : null;
  }
  if (draft.items.length > MAX_SPLIT_ITEM_COUNT) {
    return 'tooMany';
  }
  if (subtotalError === 'tooLarge') {
    return 'tooLarge';
  }
  return countUnassignedItems(draft) > 0 ? 'unassigned' : null;
}

export function evaluateSplitDraft(draft: SplitDraft, decimals: Decimals): SplitEvaluation {
  const { mode, people, items, texts } = draft;
  const optionalRules = { decimals, isOptional: true };
  const subtotal =
    items.length > 0
      ? checkAmountLimits(sumAmounts(items), { decimals })
      : parseAmountInput(texts.subtotal, { decimals });
  const tip = parseAmountInput(texts.tip, optionalRules);
  const fee = parseAmountInput(texts.deliveryFee, optionalRules);
  const voucher = parseAmountInput(texts.voucher, optionalRules);
  const service = parsePercentInput(texts.service);
  const tax = parsePercentInput(texts.tax);

  const itemsError = findItemsError(draft, subtotal.error);
  const amountErrors = {
    subtotal: subtotal.error,
    tip: tip.error,
    deliveryFee: fee.error,
    voucher: voucher.error,
  };
  const fieldError =
    subtotal.error || tip.error || fee.error || voucher.error || service.error || tax.error;
  if (itemsError || fieldError) {
    return { split: null, amountErrors, itemsError };
  }

  const bill: SplitBill = {
    mode,
    people,
    items,
    decimals,
    subtotal: subtotal.amount,
    servicePct: service.percent,
    taxPct: tax.percent,
    tip: tip.amount,
    deliveryFee: fee.amount,
    voucherAmount: voucher.amount,
  };
  const { shares } = calculateSplit(bill, decimals);
  return { split: { ...bill, shares }, amountErrors, itemsError };
}
