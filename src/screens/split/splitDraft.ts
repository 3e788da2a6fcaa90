import Big from 'big.js';
import isEqual from 'lodash-es/isEqual';
import { toAmountInput } from '../../domain/amountInput';
import { formatDecimalText, type MoneyFormat } from '../../domain/numberFormat';
import type { SplitBill, SplitItem, SplitMode, SplitPerson } from '../../types/split';
import { createId } from '../../utils/createId';
import { insertItem } from '../../utils/insertItem';

const EMPTY_TEXTS = { subtotal: '', service: '', tax: '', tip: '', deliveryFee: '', voucher: '' };

export type SplitFieldName = keyof typeof EMPTY_TEXTS;

/** The state of the editor. */
export interface SplitDraft extends Pick<SplitBill, 'mode' | 'people' | 'items'> {
  texts: Record<SplitFieldName, string>;
}

export type SplitDraftAction =
  | { type: 'setMode'; mode: SplitMode }
  | { type: 'setText'; name: SplitFieldName; text: string }
  | { type: 'setPeople'; people: SplitPerson[] }
  /** Replaces the item with the same id, or else inserts it at `index`, by default the end. */
  | { type: 'saveItem'; item: SplitItem; index?: number }
  | { type: 'deleteItem'; itemId: string };

/** Creates an unnamed person with the lowest ordinal that none of `people` has. */
export function createPerson(people: SplitPerson[]): SplitPerson {
  const usedOrdinals = people.map(person => person.ordinal);
  let ordinal = 1;
  while (usedOrdinals.includes(ordinal)) {
    ordinal += 1;
  }
  return { id: createId(), name: '', ordinal };
}

export function createEmptyDraft(): SplitDraft {
  const user = createPerson([]);
  return { mode: 'equal', people: [user, createPerson([user])], items: [], texts: EMPTY_TEXTS };
}

export function toSplitDraft(bill: SplitBill, format: MoneyFormat): SplitDraft {
  const toAmountText = (amount: number): string =>
    amount === 0 ? '' : toAmountInput(amount, format);
  const toPercentText = (percent: number): string =>
    percent === 0 ? '' : formatDecimalText(Big(percent).toFixed(), format.language);
  const texts = {
    subtotal: bill.items.length > 0 ? '' : toAmountText(bill.subtotal),
    service: toPercentText(bill.servicePct),
    tax: toPercentText(bill.taxPct),
    tip: toAmountText(bill.tip),
    deliveryFee: toAmountText(bill.deliveryFee),
    voucher: toAmountText(bill.voucherAmount),
  };
  return { mode: bill.mode, people: bill.people, items: bill.items, texts };
}

/** Compares what was entered, and so ignores the selected mode. */
export function hasSameInput(first: SplitDraft, second: SplitDraft): boolean {
  return isEqual(first, { ...second, mode: first.mode });
}

function removeUnknownPeople(item: SplitItem, people: SplitPerson[]): SplitItem {
  const personIds = people.map(person => person.id).filter(id => item.personIds.includes(id));
  return { ...item, personIds };
}

function upsertItem(items: SplitItem[], item: SplitItem, index = items.length): SplitItem[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : insertItem(items, index, item);
}

export function reduceSplitDraft(draft: SplitDraft, action: SplitDraftAction): SplitDraft {
  switch (action.type) {
    case 'setMode':
      return { ...draft, mode: action.mode };
    case 'setText':
      return { ...draft, texts: { ...draft.texts, [action.name]: action.text } };
    case 'setPeople': {
      const items = draft.items.map(item => removeUnknownPeople(item, action.people));
      return { ...draft, people: action.people, items };
    }
    case 'saveItem': {
      // Undo can restore an item after one of its people has been removed.
      const item = removeUnknownPeople(action.item, draft.people);
      return { ...draft, items: upsertItem(draft.items, item, action.index) };
    }
    case 'deleteItem':
      return { ...draft, items: draft.items.filter(item => item.id !== action.itemId) };
  }
}
