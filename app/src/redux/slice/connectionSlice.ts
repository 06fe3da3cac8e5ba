import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cursorExpired } from './cacheSlice';

type ConnectionState = {
  online: boolean;
  /** Rises whenever what is on screen has to be read again. */
  freshStarts: number;
};

const initialState: ConnectionState = { online: true, freshStarts: 0 };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(state, { payload: online }: PayloadAction<boolean>) {
      if (online && !state.online) {
        state.freshStarts += 1;
      }
      state.online = online;
    },
  },
  extraReducers: builder =>
    builder.addCase(cursorExpired, state => {
      state.freshStarts += 1;
    }),
});

export const { connectionChanged } = connectionSlice.actions;
