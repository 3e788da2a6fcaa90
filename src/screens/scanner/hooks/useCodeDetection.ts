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
  const isPresentingRef = useRef(false);

  // The codes are usually still in view when the sheet closes, so their duplicate windows restart.
  // Restarting only the last would let two codes on one package open their sheets in turn, forever.
  useEffect(() => {
    if (isCameraActive && isPresentingRef.current) {
      for (const value of detectionTimesRef.current.keys()) {
        detectionTimesRef.current.set(value, clock.getCurrentTime());
      }
      isPresentingRef.current = false;
    }
  }, [isCameraActive, clock]);

  return function handleDetect(detectedCode) {
    if (!isCameraActive || isPresentingRef.current) {
      return;
    }
    const code = normalizeScannedCode(detectedCode);
    const now = clock.getCurrentTime();
    const recentTimes = new Map(
      [...detectionTimesRef.current].filter(([, time]) => now - time < DUPLICATE_WINDOW_MS),
    );
    const isDuplicate = recentTimes.has(code.value);
    detectionTimesRef.current = recentTimes.set(code.value, now);
    if (isDuplicate) {
      return;
    }

    const scan = { ...code, id: createId(), scannedAt: now };
    isPresentingRef.current = true;
    vibration.vibrate();
    saveScan(scan);
    onScan(scan);
  };
}
