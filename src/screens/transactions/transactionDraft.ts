import { readValidAmount, toAmountInput, type AmountResult } from '../../domain/amountInput';
import { parseExpression, toExpression } from '../../domain/calculator';
import { getUtcOffsetMinutes, toInstant, toLocalTimestamp } from '../../domain/localTime';
import { MAX_TRANSACTION_NOTE_LENGTH } from '../../domain/limits';
import type { MoneyFormat } from '../../domain/numberFormat';
import { truncateText } from '../../domain/text';
import { buildTransaction } from '../../domain/transactions';
import type { SaveTransactionInput } from '../../services/transactions';
import type { Decimals } from '../../types/settings';
import type { Transaction, TransactionPrefill } from '../../types/transaction';
import type { Wallet } from '../../types/wallet';

/** The values of the editor's form. */
export interface TransactionDraft extends Pick<
  Transaction,
  'type' | 'walletId' | 'toWalletId' | 'categoryId' | 'note'
> {
  expression: string;
  feeText: string;
  localOccurredAt: number;
}

/** Builds the starting point of a new transaction, in the prefilled, last used or first active wallet. */
export function buildNewInput(
  prefill: TransactionPrefill,
  wallets: Wallet[],
  lastWalletId: string | null,
  now: number,
): SaveTransactionInput {
  const {
    type = 'expense',
    amount = 0,
    categoryId = null,
    note = '',
    feeAmount = 0,
    source,
  } = prefill;
  const activeIds = wallets.filter(wallet => !wallet.archived).map(wallet => wallet.id);
  const findActiveId = (id: string | null | undefined): string | undefined =>
    activeIds.find(activeId => activeId === id);
  const walletId = findActiveId(prefill.walletId) ?? findActiveId(lastWalletId) ?? activeIds[0];
  if (walletId === undefined) {
    throw new Error(`No active wallet: walletCount=${wallets.length}`);
  }
  const toWalletId = findActiveId(prefill.toWalletId) ?? null;
  const record = buildTransaction(
    {
      type,
      amount,
      walletId,
      toWalletId,
      categoryId,
      note: truncateText(note, MAX_TRANSACTION_NOTE_LENGTH),
    },
    now,
  );
  return { record, feeAmount, source };
}

export function toDraft(
  { record, feeAmount }: SaveTransactionInput,
  format: MoneyFormat,
): TransactionDraft {
  return {
    type: record.type,
    walletId: record.walletId,
    toWalletId: record.toWalletId,
    categoryId: record.categoryId,
    note: record.note,
    expression: record.amount > 0 ? toExpression(record.amount, format.decimals) : '',
    feeText: feeAmount > 0 ? toAmountInput(feeAmount, format) : '',
    localOccurredAt: toLocalTimestamp(record.occurredAt, record.utcOffsetMinutes),
  };
}

/** An unedited expression keeps `initialAmount` exactly, also when the display rounds it. */
export function resolveAmount(
  expression: string,
  initialAmount: number,
  decimals: Decimals,
): AmountResult {
  const result = parseExpression(expression, decimals);
  const isUnedited = initialAmount > 0 && expression === toExpression(initialAmount, decimals);
  return isUnedited && result.error !== 'tooLarge'
    ? { amount: initialAmount, error: null }
    : result;
}

/** Returns the selected destination of a transfer, or else the first wallet other than its origin. */
export function resolveDestination(
  { walletId, toWalletId }: Pick<TransactionDraft, 'walletId' | 'toWalletId'>,
  wallets: Wallet[],
): Wallet | undefined {
  const candidates = wallets.filter(wallet => wallet.id !== walletId);
  return candidates.find(wallet => wallet.id === toWalletId) ?? candidates[0];
}

/** Applies a validated draft. An unedited amount, fee or time keeps its exact stored value. */
export function applyDraft(
  initial: SaveTransactionInput,
  draft: TransactionDraft,
  wallets: Wallet[],
  format: MoneyFormat,
): SaveTransactionInput {
  const initialDraft = toDraft(initial, format);
  const { amount, error } = resolveAmount(draft.expression, initial.record.amount, format.decimals);
  if (amount === null) {
    throw new Error(`Draft was not validated: expression=${draft.expression}, error=${error}`);
  }
  const isTransfer = draft.type === 'transfer';
  const occurredAt = toInstant(draft.localOccurredAt);
  const isTimeEdited = draft.localOccurredAt !== initialDraft.localOccurredAt;

  const record: Transaction = {
    ...initial.record,
    ...(isTimeEdited && { occurredAt, utcOffsetMinutes: getUtcOffsetMinutes(occurredAt) }),
    ...(draft.type !== 'expense' && { billReminderId: null, billDueDate: null }),
    type: draft.type,
    amount,
    walletId: draft.walletId,
    toWalletId: isTransfer ? (resolveDestination(draft, wallets)?.id ?? null) : null,
    categoryId: isTransfer ? null : draft.categoryId,
    note: draft.note.trim(),
  };
  if (!isTransfer) {
    return { ...initial, record, feeAmount: 0 };
  }
  const isFeeEdited = draft.feeText !== initialDraft.feeText;
  return {
    record,
    feeAmount: isFeeEdited ? readValidAmount(draft.feeText, format.decimals) : initial.feeAmount,
  };
}
