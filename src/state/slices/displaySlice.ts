import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TabName } from '../../types/navigation';
import type { Appearance } from '../../types/settings';

/** Display settings and UI state. Losing them is harmless, so redux-persist holds them. */
interface DisplayState {
  appearance: Appearance;
  areAmountsHidden: boolean;
  lastTab: TabName;
  lastWalletId: string | null;
  backupPromptDismissedAt: number | null;
}

const initialState: DisplayState = {
  appearance: 'system',
  areAmountsHidden: false,
  lastTab: 'Notes',
  lastWalletId: null,
  backupPromptDismissedAt: null,
};

export const displaySlice = createSlice({
  name: 'display',
  initialState,
  reducers: {
    updateDisplay: (state, action: PayloadAction<Partial<DisplayState>>) => {
      Object.assign(state, action.payload);
    },
  },
});

export const { updateDisplay } = displaySlice.actions;
