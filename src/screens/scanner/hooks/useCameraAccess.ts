import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '../../../adapters/AdaptersContext';

export type UnavailableStatus = 'asking' | 'denied' | 'missing' | 'failed';

interface CameraAccess {
  status: 'checking' | 'ready' | UnavailableStatus;
  hasTorch: boolean;
  retryAccess(): void;
  reportError(error: unknown): void;
}

/** Requests the permission once on entering, and checks it again on each resume. */
export function useCameraAccess(): CameraAccess {
  const { camera, lifecycle, logger } = useAdapters();
  const [status, setStatus] = useState<CameraAccess['status']>('checking');
  const [hasTorch, setHasTorch] = useState(false);

  const reportError = useCallback(
    (error: unknown) => {
      logger.logError(error);
      setStatus('failed');
    },
    [logger],
  );

  const updateStatus = useCallback(
    async ({ canPrompt }: { canPrompt: boolean }) => {
      try {
        let permission = await camera.getPermission();
        if (permission === 'denied' && canPrompt) {
          setStatus('asking');
          permission = await camera.requestPermission();
        }
        if (permission === 'denied') {
          setStatus('denied');
          return;
        }
        const device = await camera.findDevice();
        setHasTorch(device?.hasTorch ?? false);
        setStatus(device ? 'ready' : 'missing');
      } catch (error) {
        reportError(error);
      }
    },
    [camera, reportError],
  );

  useEffect(() => {
    updateStatus({ canPrompt: true });
  }, [updateStatus]);

  useEffect(
    () =>
      lifecycle.subscribe(state => {
        // The prompt itself pauses and resumes the app, so prompting here would loop.
        if (state === 'active' && status !== 'asking') {
          updateStatus({ canPrompt: false });
        }
      }),
    [lifecycle, status, updateStatus],
  );

  return { status, hasTorch, reportError, retryAccess: () => updateStatus({ canPrompt: true }) };
}
