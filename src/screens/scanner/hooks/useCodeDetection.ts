import { useEffect, useRef } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';
import { normalizeScannedCode } from '../../../domain/scanPayload';
import { useSaveScanMutation } from '../../../state/api/scansApi';
import type { ScannedCode, ScanRecord } from '../../../types/scan';
import { createId } from '../../../utils/createId';

const DUPLICATE_WINDOW_MS = 2000;

/**
 * Returns the camera's detection handler, which turns a stream of frames into single saved scans.
 * After `onScan` it ignores every frame until the camera has been deactivated and activated again.
 */
export function useCodeDetection(
  isCameraActive: boolean,
  onScan: (scan: ScanRecord) => void,
): (code: ScannedCode) => void {
  const { clock, vibration } = useAdapters();
  const [saveScan] = useSaveScanMutation();
  const detectionTimesRef = useRef(new Map<string, number>());
  const presentedValueRef = useRef<string | null>(null);

  // The code is usually still in view when its sheet closes, so its duplicate window restarts.
  useEffect(() => {
    if (isCameraActive && presentedValueRef.current !== null) {
      detectionTimesRef.current.set(presentedValueRef.current, clock.getCurrentTime());
      presentedValueRef.current = null;
    }
  }, [isCameraActive, clock]);

  return function handleDetect(detectedCode) {
    if (!isCameraActive || presentedValueRef.current !== null) {
      return;
    }
    const code = normalizeScannedCode(detectedCode);
    const now = clock.getCurrentTime();
    const lastDetectedAt = detectionTimesRef.current.get(code.value) ?? -Infinity;
    detectionTimesRef.current.set(code.value, now);
    if (now - lastDetectedAt < DUPLICATE_WINDOW_MS) {
      return;
    }

    const scan = { ...code, id: createId(), scannedAt: now };
    presentedValueRef.current = code.value;
    vibration.vibrate();
    saveScan(scan);
    onScan(scan);
  };
}
