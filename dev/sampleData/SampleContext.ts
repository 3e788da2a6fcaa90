import type { SqlExecutor } from '../../src/adapters/database';

export type SampleWalletKey = 'cash' | 'bank' | 'savings' | 'ewallet';

export interface SampleContext {
  transaction: SqlExecutor;
  now: number;
  walletIds: Record<SampleWalletKey, string>;
  /** Returns the text in the app's language. */
  selectText(english: string, indonesian: string): string;
}
