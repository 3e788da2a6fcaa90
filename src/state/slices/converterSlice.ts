import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnitCategory, UnitId, UnitPair } from '../../domain/units';

interface ConverterState {
  category: UnitCategory;
  unitPairs: Record<UnitCategory, UnitPair>;
}

const initialState: ConverterState = {
  category: 'length',
  unitPairs: {
    length: { from: 'inch', to: 'centimetre' },
    weight: { from: 'kilogram', to: 'pound' },
    temperature: { from: 'celsius', to: 'fahrenheit' },
    volume: { from: 'gelas', to: 'millilitre' },
  },
};

export const converterSlice = createSlice({
  name: 'converter',
  initialState,
  reducers: {
    setUnitCategory: (state, action: PayloadAction<UnitCategory>) => {
      state.category = action.payload;
    },
    /** Choosing the unit of the opposite side swaps the two, so that they always differ. */
    setUnit: (state, action: PayloadAction<{ side: keyof UnitPair; unitId: UnitId }>) => {
      const { side, unitId } = action.payload;
      const pair = state.unitPairs[state.category];
      const oppositeSide = side === 'from' ? 'to' : 'from';
      if (pair[oppositeSide] === unitId) {
        pair[oppositeSide] = pair[side];
      }
      pair[side] = unitId;
    },
  },
});

export const { setUnitCategory, setUnit } = converterSlice.actions;
