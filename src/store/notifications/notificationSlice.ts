// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export const notificationSlice = createSlice({
  name: 'notification',
  initialState: {},
  reducers: {},
});
