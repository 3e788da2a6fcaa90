import { createSlice } from '@reduxjs/toolkit';

export const converterSlice = createSlice({ name: 'converter', initialState: {}, reducers: {} });
