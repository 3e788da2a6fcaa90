import type { ScreenRegistry } from '../../types/navigation';

export interface WalletParamList {
  Wallets: undefined;
  WalletEditor: { walletId?: string } | undefined;
}

export const walletScreens: ScreenRegistry<WalletParamList> = {};
