import { useCallback, useState } from 'react';
import { useDisclosure, type Disclosure } from '../../../hooks/useDisclosure';
import type { ScanRecord } from '../../../types/scan';

interface ScanSelection {
  /** The scan last selected. It outlives the sheet, which shows it while closing. */
  selectedScan: ScanRecord | null;
  /** Opens the sheet. */
  selectScan(scan: ScanRecord): void;
  sheetProps: Disclosure['props'];
}

export function useScanSelection(): ScanSelection {
  const [selectedScan, setSelectedScan] = useState<ScanRecord | null>(null);
  const { open, props: sheetProps } = useDisclosure();
  const selectScan = useCallback(
    (scan: ScanRecord) => {
      setSelectedScan(scan);
      open();
    },
    [open],
  );
  return { selectedScan, selectScan, sheetProps };
}
