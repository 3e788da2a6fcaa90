import type { Decimals } from './settings';

export const SPLIT_MODES = ['equal', 'item'] as const;
export type SplitMode = (typeof SPLIT_MODES)[number];

export interface SplitPerson {
  id: string;
  /** Empty for a person who is shown as "Me" or "Person 2". */
  name: string;
  /** 1 for the user. It selects the default name and the colour, and survives the removal of others. */
  ordinal: number;
}

export interface SplitItem {
  id: string;
  name: string;
  amount: number;
  personIds: string[];
}

/** The input of the calculation. Amounts are minor units, and percentages are from 0 to 100. */
export interface SplitInput {
  mode: SplitMode;
  /** Ignored when there are items: their sum replaces it. */
  subtotal: number;
  items: Omit<SplitItem, 'id'>[];
  people: Omit<SplitPerson, 'ordinal'>[];
  servicePct: number;
  taxPct: number;
  tip: number;
  deliveryFee: number;
  voucherAmount: number;
}

export interface SplitBill extends SplitInput {
  items: SplitItem[];
  /** The first person is the user. */
  people: SplitPerson[];
  /** The setting when the split was created. The split is rounded, shown and edited with it. */
  decimals: Decimals;
}

export interface SplitShare {
  personId: string;
  name: string;
  amount: number;
}

export interface SavedShare extends SplitShare {
  /** The share when it was ticked as paid, so that an edit which raises it leaves the rest due. */
  paidAmount: number;
}

export interface CalculatedSplit extends SplitBill {
  shares: SplitShare[];
}

export interface SplitRecord extends CalculatedSplit {
  id: string;
  title: string;
  shares: SavedShare[];
  /** The expense that records the user's share. That transaction may have been deleted since. */
  expenseId: string | null;
  createdAt: number;
}
