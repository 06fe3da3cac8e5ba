import type { Membership } from '@deskhand/core';
import { createAction, createReducer, type Reducer } from '@reduxjs/toolkit';
import { recordsReceived } from './cacheSlice';

export const accountReceived = createAction<Membership>(
  'account/accountReceived',
);

/** A store belongs to one member from its first moment, so this state has no empty form. */
export function createAccountReducer(
  membership: Membership,
): Reducer<Membership> {
  return createReducer(membership, builder =>
    builder
      .addCase(accountReceived, (_state, { payload }) => payload)
      .addCase(recordsReceived, (state, { payload: { agency } }) => {
        if (agency) {
          state.agency = agency;
        }
      }),
  );
}
