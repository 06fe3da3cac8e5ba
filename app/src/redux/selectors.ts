import {
  nothingSchema,
  recordTypes,
  routes,
  type Agency,
  type Member,
  type Stage,
} from '@deskhand/core';
import { createNextState, createSelector, lruMemoize } from '@reduxjs/toolkit';
import { madeOf, ruleOf } from './commands';
import { idsCreatedBy, sendable } from './commands/order';
import type { CacheState } from './slice/cacheSlice';
import { isUnsent, type Command } from './slice/outboxSlice';
import type { RootState } from './store';

const sameRequests = (a: Command[], b: Command[]): boolean =>
  a.length === b.length &&
  a.every((command, index) => command.request === b[index]?.request);

/** Some DELETE responses are empty, so the entity stays cached until the change feed reports its removal. */
const isAwaitingTombstone = ({ status, route }: Command): boolean =>
  status === 'accepted' &&
  routes[route].method === 'DELETE' &&
  routes[route].response === nothingSchema;

/** A refused edit is no longer shown, but a refused create stays listed until it is fixed or discarded. */
const selectShownCommands = createSelector(
  [(state: RootState) => state.outbox.commands],
  commands =>
    commands.filter(
      command =>
        isUnsent(command) ||
        isAwaitingTombstone(command) ||
        (command.status === 'refused' && idsCreatedBy(command).length > 0),
    ),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: sameRequests },
  },
);

/** What screens show: the outbox replayed over what the server said. */
export const selectRecords: (state: RootState) => CacheState = createSelector(
  [
    (state: RootState) => state.cache,
    selectShownCommands,
    (state: RootState) => state.account,
  ],
  (cache, commands, account) =>
    createNextState(cache, view => {
      for (const command of commands) {
        ruleOf(command)?.replay(view, madeOf(command, account));
      }
    }),
);

/** The records that have changes which the server does not. */
export const selectWaitingIds: (state: RootState) => ReadonlySet<string> =
  createSelector(
    [selectShownCommands],
    commands =>
      new Set(
        commands.flatMap(command =>
          idsCreatedBy(command).concat(command.request.params?.id ?? []),
        ),
      ),
  );

/** Whether the notes, applications and threads of record `id` are cached. Version 0 is an unsent create, which has none on the server. */
export function selectIsPrefetched(state: RootState, id: string): boolean {
  const { viewed, prefetchQueue } = state.cache;
  return (
    (viewed.includes(id) && !prefetchQueue.some(other => other.id === id)) ||
    recordTypes.some(type => selectRecords(state)[type][id]?.version === 0)
  );
}

export const selectOnline = (state: RootState): boolean =>
  state.connection.online;

/** Why the server is not taking the changes that wait, if it has said. */
export const selectHoldUp = ({
  connection,
  outbox,
}: RootState): string | null =>
  outbox.commands.some(isUnsent) ? connection.holdUp : null;

/** Whether the sender is working through more than one command. */
export const selectIsDraining = ({ connection, outbox }: RootState): boolean =>
  connection.online &&
  connection.holdUp === null &&
  [...sendable(outbox.commands)].length > 1;

export const selectAgency = (state: RootState): Agency => state.account.agency;

export const selectMe = ({ account, cache }: RootState): Member =>
  cache.member[account.member.id] ?? account.member;

export const selectIsManager = (state: RootState): boolean =>
  selectMe(state).role === 'manager';

/** Active members, by name. */
export const selectTeam: (state: RootState) => Member[] = createSelector(
  [(state: RootState) => state.cache.member],
  members =>
    Object.values(members)
      .filter(({ status }) => status === 'active')
      .sort((a, b) => a.name.localeCompare(b.name)),
);

export const selectStages: (state: RootState) => Stage[] = createSelector(
  [(state: RootState) => state.cache.stage],
  stages => Object.values(stages).sort((a, b) => a.order - b.order),
);

export const selectUnsyncedCount = ({ outbox }: RootState): number =>
  outbox.commands.filter(({ status }) => status !== 'accepted').length;

/** Refusals and conflicts, which wait for the user. */
export const selectAttentionCount = ({ outbox }: RootState): number =>
  outbox.conflicts.length +
  outbox.commands.filter(({ status }) => status === 'refused').length;
