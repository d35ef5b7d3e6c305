import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: Record<string, unknown> = {};

/** The `values` shelf, held in memory so that screens read it without waiting. */
export const storedSlice = createSlice({
  name: 'stored',
  initialState,
  reducers: {
    changed(values, { payload: { key, value } }: PayloadAction<{ key: string; value: unknown }>) {
      if (value === undefined) delete values[key];
      else values[key] = value;
    },
  },
});

/** A key is only ever written with one type, by the feature that names it. */
export function selectStored<Value>(state: { stored: Record<string, unknown> }, key: string): Value | undefined {
  return state.stored[key] as Value | undefined;
}
