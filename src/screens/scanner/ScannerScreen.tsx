import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowGroup } from '../../components/lists/RowGroup';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsLocked } from '../../hooks/useIsLocked';
import { useListRecentScansQuery } from '../../state/api/scansApi';
import { CameraUnavailable } from './components/CameraUnavailable';
import { ScanResultSheet } from './components/ScanResultSheet';
import { ScanRow } from './components/ScanRow';
import { Viewfinder } from './components/Viewfinder';
import { useCameraAccess } from './hooks/useCameraAccess';
import { useCodeDetection } from './hooks/useCodeDetection';
import { useScanSelection } from './hooks/useScanSelection';

export function ScannerScreen(): ReactElement {
  const { status, hasTorch, retryAccess, reportError } = useCameraAccess();
  const { selectedScan, selectScan, sheetProps } = useScanSelection();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isLocked = useIsLocked();
  const isCameraActive = isFocused && isForeground && !isLocked && !sheetProps.isOpen;
  const handleDetect = useCodeDetection(isCameraActive, selectScan);
  const { data: latestScans } = useListRecentScansQuery(1);
  // The result of this visit, unless it has been deleted from the history since.
  const lastScan = latestScans?.find(scan => scan.id === selectedScan?.id);

  return (
    <>
      {status === 'checking' || status === 'ready' ? (
        <Viewfinder
          isReady={status === 'ready'}
          isActive={isCameraActive}
          hasTorch={hasTorch}
          onDetect={handleDetect}
          onError={reportError}
        >
          {lastScan && !sheetProps.isOpen && (
            <RowGroup>
              <ScanRow scan={lastScan} onPress={selectScan} />
            </RowGroup>
          )}
        </Viewfinder>
      ) : (
        <CameraUnavailable status={status} onRetry={retryAccess} />
      )}
      {selectedScan && <ScanResultSheet {...sheetProps} scan={selectedScan} />}
    </>
  );
}
