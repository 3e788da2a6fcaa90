import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from './api/baseApi';
import { converterSlice } from './slices/converterSlice';
import { displaySlice } from './slices/displaySlice';

const combinedReducer = combineSlices(baseApi, displaySlice, converterSlice);

export type RootState = ReturnType<typeof combinedReducer>;

/** Returns every persisted slice to its initial state. */
export const resetPersistedState = createAction('resetPersistedState');

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(resetPersistedState.match(action) ? { api: state?.api } : state, action);
}
