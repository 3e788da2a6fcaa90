import type { Category } from '../../types/category';
import type { IconName } from '../../types/icon';
import type { Wallet, WalletType } from '../../types/wallet';
import type { Option } from './OptionSheet';

export const WALLET_TYPE_ICONS: Record<WalletType, IconName> = {
  cash: 'cash',
  bank: 'card',
  savings: 'shield-checkmark',
  ewallet: 'phone-portrait',
};

export function toWalletOption(wallet: Wallet): Option<string> {
  return {
    value: wallet.id,
    title: wallet.name,
    icon: WALLET_TYPE_ICONS[wallet.type],
    iconTint: wallet.color,
  };
}

export function toCategoryOption(category: Category): Option<string> {
  return {
    value: category.id,
    title: category.name,
    icon: category.icon,
    iconTint: category.color,
  };
}
