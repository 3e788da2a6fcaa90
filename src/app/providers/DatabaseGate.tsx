import { useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { SchemaTooNewError } from '../../database/schema';
import { prepareDatabase } from '../../services/startup';
import { settingsApi } from '../../state/api/settingsApi';
import { useAppDispatch } from '../../state/hooks';
import { FailureScreen, type Failure } from './FailureScreen';

/** Renders its children once the database is migrated and the settings row is loaded. */
export function DatabaseGate({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'opening' | 'ready' | Failure>('opening');

  const openDatabase = useCallback(async (): Promise<void> => {
    try {
      await prepareDatabase(adapters);
      // This subscription is never released: `useSettings` relies on the cached row.
      await dispatch(settingsApi.endpoints.getSettings.initiate()).unwrap();
      setStatus('ready');
    } catch (error) {
      adapters.logger.logError(error);
      setStatus(error instanceof SchemaTooNewError ? 'newerDatabase' : 'database');
    }
    adapters.display.hideSplashScreen();
  }, [adapters, dispatch]);

  useEffect(() => {
    openDatabase();
  }, [openDatabase]);

  if (status === 'opening') {
    return null;
  }
  return status === 'ready' ? children : <FailureScreen failure={status} onRetry={openDatabase} />;
}
