import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { cursorExpired } from './cacheSlice';
import { commandsProgressed } from './outboxSlice';

type ConnectionState = {
  online: boolean;
  /** Rises whenever what is on screen has to be read again. */
  freshStarts: number;
  /** Why a server that answers is not taking changes for now, in its own words. */
  holdUp: string | null;
};

const initialState: ConnectionState = {
  online: true,
  freshStarts: 0,
  holdUp: null,
};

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
    holdUpChanged(state, { payload }: PayloadAction<string | null>) {
      state.holdUp = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(cursorExpired, state => {
        state.freshStarts += 1;
      })
      .addCase(commandsProgressed, (state, { payload }) => {
        if (payload.status === 'accepted') {
          state.holdUp = null;
        }
      }),
});

export const { connectionChanged, holdUpChanged } = connectionSlice.actions;
