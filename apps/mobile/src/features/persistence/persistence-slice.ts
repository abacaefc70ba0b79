import { createSlice } from '@reduxjs/toolkit';

export const persistenceSlice = createSlice({
  name: 'persistence',
  initialState: {},
  reducers: {},
});
