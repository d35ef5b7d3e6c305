import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { lostAt: number | null } = { lostAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    lost: (_, { payload: lostAt }: PayloadAction<number>) => ({ lostAt }),
    restored: () => initialState,
  },
});
