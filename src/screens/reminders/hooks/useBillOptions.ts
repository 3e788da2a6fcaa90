import type { Option } from '../../../components/modals/OptionSheet';
import { toCategoryOption, toWalletOption } from '../../../components/modals/recordOptions';
import { useListCategoriesQuery } from '../../../state/api/categoriesApi';
import { useListWalletsQuery } from '../../../state/api/walletsApi';
import type { BillDetails } from '../../../types/reminder';

interface BillOptions {
  categoryOptions: Option<string>[];
  walletOptions: Option<string>[];
  /** "Housing · Bank", or undefined for a bill with neither. */
  formatBillLinks(bill: BillDetails): string | undefined;
}

/** Returns the expense categories and active wallets that a bill can use. */
export function useBillOptions(): BillOptions {
  const { data: categories = [] } = useListCategoriesQuery();
  const { data: wallets = [] } = useListWalletsQuery();
  const categoryOptions = categories.filter(({ kind }) => kind === 'expense').map(toCategoryOption);
  const walletOptions = wallets.filter(({ archived }) => !archived).map(toWalletOption);

  function formatBillLinks({ categoryId, walletId }: BillDetails): string | undefined {
    const titles = [...categoryOptions, ...walletOptions]
      .filter(({ value }) => value === categoryId || value === walletId)
      .map(({ title }) => title);
    return titles.join(' · ') || undefined;
  }

  return { categoryOptions, walletOptions, formatBillLinks };
}
