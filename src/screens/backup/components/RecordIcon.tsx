import type { ReactElement } from 'react';
import { IconCircle } from '../../../components/ui/IconCircle';
import { PALETTE } from '../../../domain/palette';
import type { CountedTableName } from '../../../types/backup';
import type { IconName } from '../../../types/icon';

const ICONS: Record<CountedTableName, { icon: IconName; tint: string }> = {
  notes: { icon: 'document-text', tint: PALETTE.amber },
  transactions: { icon: 'receipt', tint: PALETTE.green },
  wallets: { icon: 'wallet', tint: PALETTE.blue },
  reminders: { icon: 'alarm', tint: PALETTE.violet },
  splits: { icon: 'people', tint: PALETTE.pink },
  scans: { icon: 'qr-code', tint: PALETTE.cyan },
};

export function RecordIcon({ tableName }: { tableName: CountedTableName }): ReactElement {
  return <IconCircle {...ICONS[tableName]} size={34} />;
}
