import { useDispatch, useSelector, useStore } from 'react-redux';
import type { Settings } from '../types/settings';
import { settingsApi } from './api/settingsApi';
import type { RootState } from './rootReducer';
import type { AppDispatch, AppStore } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

const selectSettingsQuery = settingsApi.endpoints.getSettings.select();

/** Returns the settings row, which start-up loads and keeps subscribed before any screen renders. */
export function useSettings(): Settings {
  const settings = useAppSelector(state => selectSettingsQuery(state).data);
  if (settings === undefined) {
    throw new Error('useSettings was called before the getSettings query was fulfilled');
  }
  return settings;
}
