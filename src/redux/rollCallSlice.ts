import { createSlice } from '@reduxjs/toolkit';
import { clearOfficeData } from './sessionSlice';

const initialState = {};

export const rollCallSlice = createSlice({
  name: 'rollCall',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(clearOfficeData, () => initialState),
});
