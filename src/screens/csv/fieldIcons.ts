import { PALETTE } from '../../domain/palette';
import type { CsvField } from '../../types/csv';
import type { IconName } from '../../types/icon';

export const FIELD_ICONS: Record<CsvField | 'ignored', { icon: IconName; iconTint: string }> = {
  ignored: { icon: 'remove', iconTint: PALETTE.grey },
  date: { icon: 'calendar', iconTint: PALETTE.orange },
  time: { icon: 'time', iconTint: PALETTE.amber },
  type: { icon: 'swap-vertical', iconTint: PALETTE.indigo },
  amount: { icon: 'cash', iconTint: PALETTE.green },
  income: { icon: 'arrow-down', iconTint: PALETTE.green },
  expense: { icon: 'arrow-up', iconTint: PALETTE.red },
  transferAmount: { icon: 'swap-horizontal', iconTint: PALETTE.blue },
  currency: { icon: 'globe', iconTint: PALETTE.teal },
  wallet: { icon: 'wallet', iconTint: PALETTE.blue },
  toWallet: { icon: 'enter', iconTint: PALETTE.cyan },
  category: { icon: 'pricetags', iconTint: PALETTE.pink },
  note: { icon: 'document-text', iconTint: PALETTE.violet },
  extraNote: { icon: 'documents', iconTint: PALETTE.violet },
};
