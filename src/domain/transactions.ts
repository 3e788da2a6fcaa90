import type { Transaction, TransactionFilter } from '../types/transaction';
import { createId } from '../utils/createId';
import { getUtcOffsetMinutes } from './localTime';

type RequiredFields = Pick<Transaction, 'type' | 'amount' | 'walletId'>;

/** Builds a new transaction, recorded at `now` in the device's time zone unless `fields` says otherwise. */
export function buildTransaction(
  fields: RequiredFields & Partial<Transaction>,
  now: number,
): Transaction {
  const occurredAt = fields.occurredAt ?? now;
  return {
    id: createId(),
    toWalletId: null,
    categoryId: null,
    occurredAt,
    utcOffsetMinutes: getUtcOffsetMinutes(occurredAt),
    note: '',
    createdAt: now,
    feeForTransferId: null,
    billReminderId: null,
    billDueDate: null,
    ...fields,
  };
}

export function isFiltered(filter: TransactionFilter): boolean {
  return Object.values(filter).some(Boolean);
}
