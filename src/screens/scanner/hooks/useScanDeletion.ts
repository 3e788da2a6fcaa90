import { useTranslation } from 'react-i18next';
import { showUndoToast } from '../../../components/modals/toasts';
import { useDeleteScanMutation, useSaveScanMutation } from '../../../state/api/scansApi';
import type { ScanRecord } from '../../../types/scan';

export function useScanDeletion(): (scan: ScanRecord) => Promise<void> {
  const { t } = useTranslation();
  const [deleteScan] = useDeleteScanMutation();
  const [saveScan] = useSaveScanMutation();

  return async function deleteWithUndo(scan) {
    const { error } = await deleteScan(scan.id);
    if (!error) {
      showUndoToast(t('scanner.history.deleted'), () => saveScan(scan));
    }
  };
}
