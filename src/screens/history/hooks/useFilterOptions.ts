import sortBy from 'lodash-es/sortBy';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/modals/OptionSheet';
import { toCategoryOption, toWalletOption } from '../../../components/modals/recordOptions';
import { PALETTE } from '../../../domain/palette';
import { useListCategoriesQuery } from '../../../state/api/categoriesApi';
import { useListWalletsQuery } from '../../../state/api/walletsApi';
import { TRANSACTION_TYPES, type TransactionType } from '../../../types/transaction';

const TYPE_ICONS = {
  expense: { icon: 'arrow-up', iconTint: PALETTE.red },
  income: { icon: 'arrow-down', iconTint: PALETTE.green },
  transfer: { icon: 'swap-horizontal', iconTint: PALETTE.blue },
} as const;

type FilterOptions = Record<'type' | 'walletId' | 'categoryId', Option<string>[]>;

/** Archived wallets are included, as their transactions are. Categories of `selectedType` come first. */
export function useFilterOptions(selectedType: TransactionType = 'expense'): FilterOptions {
  const { t } = useTranslation();
  const { data: wallets } = useListWalletsQuery();
  const { data: categories } = useListCategoriesQuery();
  return {
    type: TRANSACTION_TYPES.map(type => ({
      ...TYPE_ICONS[type],
      value: type,
      title: t(`common.transactionTypes.${type}`),
    })),
    walletId: sortBy(wallets, 'archived').map(wallet => ({
      ...toWalletOption(wallet),
      subtitle: wallet.archived ? t('wallet.archived') : undefined,
    })),
    categoryId: sortBy(categories, category => category.kind !== selectedType).map(category => ({
      ...toCategoryOption(category),
      // An income and an expense category may share a name.
      subtitle: t(`common.transactionTypes.${category.kind}`),
    })),
  };
}
