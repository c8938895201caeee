// SCAFFOLD
import { createSlice } from '@reduxjs/toolkit';

export const listSlice = createSlice({ name: 'list', initialState: {}, reducers: {} });
