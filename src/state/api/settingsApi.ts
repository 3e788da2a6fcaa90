import { getSettings } from '../../database/repositories/settings';
import { saveSettings } from '../../services/settings';
import type { Settings } from '../../types/settings';
import { baseApi, createQueryFn } from './baseApi';

export const settingsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(({ database }) => getSettings(database)),
      providesTags: ['Settings'],
    }),
    saveSettings: build.mutation<void, Partial<Settings>>({
      queryFn: createQueryFn(saveSettings),
      invalidatesTags: ['Settings', 'Category'],
    }),
  }),
});

export const { useSaveSettingsMutation } = settingsApi;
