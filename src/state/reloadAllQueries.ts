import { baseApi, TAG_TYPES } from './api/baseApi';
import type { AppDispatch } from './store';

/**
 * Invalidates every tag, and resolves once no cached query holds replaced rows.
 * `resetApiState` would also drop the settings entry, without which `useSettings` throws.
 */
export async function reloadAllQueries(dispatch: AppDispatch): Promise<void> {
  const waitForQueries = (): Promise<unknown> =>
    Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  // RTK Query postpones an invalidation while any query is running.
  await waitForQueries();
  dispatch(baseApi.util.invalidateTags([...TAG_TYPES]));
  await waitForQueries();
}
