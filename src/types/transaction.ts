import type { IconName } from './icon';
import type { SplitRecord } from './split';

export const TRANSACTION_TYPES = ['expense', 'income', 'transfer'] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export interface Transaction {
  id: string;
  type: TransactionType;
  /** Minor units, always positive. */
  amount: number;
  walletId: string;
  toWalletId: string | null;
  categoryId: string | null;
  occurredAt: number;
  /** UTC offset of the device when the transaction was recorded, positive east of Greenwich. */
  utcOffsetMinutes: number;
  note: string;
  createdAt: number;
  /** Set on the expense that is the fee of a transfer. */
  feeForTransferId: string | null;
  /** Set, with `billDueDate`, on the expense that settles one occurrence of a bill. */
  billReminderId: string | null;
  /** Local date of the settled occurrence, as YYYY-MM-DD. */
  billDueDate: string | null;
}

/** A transaction joined with the names that a list row or an export shows. */
export interface TransactionSummary {
  id: string;
  type: TransactionType;
  amount: number;
  localOccurredAt: number;
  occurredAt: number;
  note: string;
  walletName: string;
  toWalletName: string | null;
  categoryName: string | null;
  categoryColor: string | null;
  categoryIcon: IconName | null;
}

/** Half-open range of local timestamps; see `domain/localTime`. */
export interface LocalRange {
  start: number;
  end: number;
}

export interface TransactionFilter {
  searchQuery?: string;
  range?: LocalRange;
  type?: TransactionType;
  walletId?: string;
  categoryId?: string;
}

/** The record that an expense comes from. Saving updates it in the same SQL transaction. */
export type ExpenseSource =
  | { kind: 'checklist'; noteId: string; itemIds: string[] }
  | { kind: 'bill'; reminderId: string; dueDate: string }
  | { kind: 'merchant'; merchantKey: string }
  | { kind: 'split'; split: SplitRecord };

/** Initial values that another screen hands to the transaction editor. */
export interface TransactionPrefill {
  type?: TransactionType;
  amount?: number;
  walletId?: string;
  toWalletId?: string | null;
  categoryId?: string | null;
  feeAmount?: number;
  note?: string;
  source?: ExpenseSource;
}
