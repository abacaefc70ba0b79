import { createSlice } from '@reduxjs/toolkit';

export const trackerSlice = createSlice({ name: 'tracker', initialState: {}, reducers: {} });
