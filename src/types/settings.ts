export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Decimals = 0 | 2;

export type Appearance = 'system' | 'light' | 'dark';

/** The single SQLite settings row: every value that stored data or privacy depends on. */
export interface Settings {
  currencySymbol: string;
  decimals: Decimals;
  lockEnabled: boolean;
  language: Language;
  /** Day of the month, from 1 to 28, on which a budget month starts. */
  monthStartDay: number;
  lastBackupAt: number | null;
}
