import { useEffect } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { purgeExpiredNotes } from '../../services/notes';
import { baseApi } from '../../state/api/baseApi';
import { useAppDispatch } from '../../state/hooks';

/**
 * Cleans up once per launch, after the first screen has rendered. The user did not ask for it, so
 * a failure is logged without a toast, and the next launch tries again.
 */
export function MaintenanceTasks(): null {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();

  useEffect(() => {
    async function purgeNotes(): Promise<void> {
      if ((await purgeExpiredNotes(adapters)) > 0) {
        dispatch(baseApi.util.invalidateTags(['Note', 'Reminder']));
      }
    }

    purgeNotes().catch(adapters.logger.logError);
    adapters.files.clearCache().catch(adapters.logger.logError);
  }, [adapters, dispatch]);

  return null;
}
