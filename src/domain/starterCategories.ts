import type { CategoryKind } from '../types/category';
import type { IconName } from '../types/icon';
import type { Language } from '../types/settings';
import { PALETTE } from './palette';

interface StarterCategory extends Record<Language, string> {
  kind: CategoryKind;
  color: string;
  icon: IconName;
}

/** Categories of a fresh install, in display order. Their names follow the language until renamed. */
// prettier-ignore
export const STARTER_CATEGORIES = {
  food:         { kind: 'expense', color: PALETTE.orange, icon: 'restaurant',  en: 'Food & drink', id: 'Makan & minum' },
  transport:    { kind: 'expense', color: PALETTE.blue,   icon: 'bicycle',     en: 'Transport',    id: 'Transportasi' },
  groceries:    { kind: 'expense', color: PALETTE.green,  icon: 'cart',        en: 'Groceries',    id: 'Belanja dapur' },
  bills:        { kind: 'expense', color: PALETTE.amber,  icon: 'flash',       en: 'Bills',        id: 'Tagihan' },
  shopping:     { kind: 'expense', color: PALETTE.pink,   icon: 'bag-handle',  en: 'Shopping',     id: 'Belanja' },
  health:       { kind: 'expense', color: PALETTE.cyan,   icon: 'medkit',      en: 'Health',       id: 'Kesehatan' },
  fun:          { kind: 'expense', color: PALETTE.violet, icon: 'film',        en: 'Fun',          id: 'Hiburan' },
  housing:      { kind: 'expense', color: PALETTE.indigo, icon: 'home',        en: 'Housing',      id: 'Rumah' },
  education:    { kind: 'expense', color: PALETTE.teal,   icon: 'school',      en: 'Education',    id: 'Pendidikan' },
  fees:         { kind: 'expense', color: PALETTE.red,    icon: 'receipt',     en: 'Fees',         id: 'Biaya admin' },
  otherExpense: { kind: 'expense', color: PALETTE.grey,   icon: 'shapes',      en: 'Other',        id: 'Lainnya' },
  salary:       { kind: 'income',  color: PALETTE.green,  icon: 'cash',        en: 'Salary',       id: 'Gaji' },
  sideJob:      { kind: 'income',  color: PALETTE.teal,   icon: 'briefcase',   en: 'Side job',     id: 'Sampingan' },
  gift:         { kind: 'income',  color: PALETTE.pink,   icon: 'gift',        en: 'Gift',         id: 'Hadiah' },
  investment:   { kind: 'income',  color: PALETTE.blue,   icon: 'trending-up', en: 'Investment',   id: 'Investasi' },
  otherIncome:  { kind: 'income',  color: PALETTE.grey,   icon: 'shapes',      en: 'Other',        id: 'Lainnya' },
} satisfies Record<string, StarterCategory>;

export type StarterKey = keyof typeof STARTER_CATEGORIES;

export const STARTER_KEYS = Object.keys(STARTER_CATEGORIES) as StarterKey[];
