export const WALLET_TYPES = ['cash', 'bank', 'savings', 'ewallet'] as const;
export type WalletType = (typeof WALLET_TYPES)[number];

export interface WalletInput {
  id: string;
  name: string;
  type: WalletType;
  /** Minor units; may be zero or negative. */
  openingBalance: number;
  color: string;
}

export interface Wallet extends WalletInput {
  archived: boolean;
  createdAt: number;
}

export interface WalletWithBalance extends Wallet {
  balance: number;
  /** An incoming transfer counts. */
  hasTransactions: boolean;
}
