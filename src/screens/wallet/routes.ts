import type { ScreenRegistry } from '../../types/navigation';
import { WalletEditorScreen } from './WalletEditorScreen';
import { WalletsScreen } from './WalletsScreen';

export interface WalletParamList {
  Wallets: undefined;
  WalletEditor: { walletId?: string } | undefined;
}

export const walletScreens: ScreenRegistry<WalletParamList> = {
  Wallets: () => WalletsScreen,
  WalletEditor: () => WalletEditorScreen,
};
