import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import { ListRow } from '../../../components/lists/ListRow';
import { toLocalTimestamp } from '../../../domain/localTime';
import { truncateText } from '../../../domain/text';
import { useFormatter } from '../../../i18n/FormatterContext';
import type { ScanRecord } from '../../../types/scan';
import { describeScan } from '../describeScan';

/** More than a row can show, and little enough for a screen reader to speak. */
const MAX_TITLE_LENGTH = 120;

interface ScanRowProps extends AccessibilityProps {
  scan: ScanRecord;
  onPress(scan: ScanRecord): void;
}

export function ScanRow({ scan, onPress, ...accessibilityProps }: ScanRowProps): ReactElement {
  const { t } = useTranslation();
  const { moneyFormat, formatRelativeDate } = useFormatter();
  const { icon, tint, name, kindLabel, amountText } = describeScan(scan, moneyFormat, t);
  return (
    <ListRow
      {...accessibilityProps}
      icon={icon}
      iconTint={tint}
      title={name ?? truncateText(scan.value.replace(/\s+/g, ' ').trim(), MAX_TITLE_LENGTH)}
      subtitle={`${kindLabel} · ${formatRelativeDate(toLocalTimestamp(scan.scannedAt))}`}
      amount={amountText}
      hasChevron={amountText === undefined}
      onPress={() => onPress(scan)}
    />
  );
}
