import type { AnyRequest, Problem, RouteName } from '@deskhand/core';
import {
  createSlice,
  original,
  type Draft,
  type PayloadAction,
} from '@reduxjs/toolkit';

/** One thing that the user did, as the request that will tell the server. */
export type Command = {
  /** The idempotency key: however often it is sent, it happens once. */
  key: string;
  route: RouteName;
  request: AnyRequest;
  madeAt: number;
  /** The outbox that it was made in. */
  source: string;
  /** That of the cache which it was made over. */
  firstCursor: string | null;
  /** Once `tried` it may have landed, so it is never altered. `accepted` waits for the cache to be stored. */
  status: 'queued' | 'tried' | 'accepted' | 'refused';
  problem?: Problem;
};

/** An edit of which some fields lost to a teammate's later one. */
export type Conflict = Command & { fields: string[] };

/** The user's unsent work. It outlives a lost session. */
export type OutboxState = {
  source: string;
  commands: Command[];
  conflicts: Conflict[];
  /** Typed but not yet submitted, by the name of the box. */
  drafts: Record<string, unknown>;
};

const emptyOutbox: OutboxState = {
  source: '',
  commands: [],
  conflicts: [],
  drafts: {},
};

/** Reads past the draft, which would wrap every command in a proxy. */
const commandsIn = (state: Draft<OutboxState>): Command[] =>
  (original(state) ?? state).commands;

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: emptyOutbox,
  reducers: {
    sourceAssigned(state, { payload }: PayloadAction<string>) {
      state.source ||= payload;
    },
    /** A corrected command takes the place of the refused one, ahead of those that waited for it. */
    commandQueued(
      state,
      { payload }: PayloadAction<{ command: Command; replaces?: string }>,
    ) {
      const index = commandsIn(state).findIndex(
        ({ key }) => key === payload.replaces,
      );
      state.commands[index < 0 ? state.commands.length : index] =
        payload.command;
    },
    commandsProgressed(
      state,
      {
        payload: { keys, status, problem },
      }: PayloadAction<
        { keys: string[] } & Pick<Command, 'status' | 'problem'>
      >,
    ) {
      const progressed = new Set(keys);
      state.commands = commandsIn(state).map(command =>
        progressed.has(command.key) ? { ...command, status, problem } : command,
      );
    },
    commandsRemoved(state, { payload: keys }: PayloadAction<string[]>) {
      const removed = new Set(keys);
      state.commands = commandsIn(state).filter(({ key }) => !removed.has(key));
    },
    /** The record that they were waiting for turned out to exist under another id. */
    commandsRepointed(
      state,
      { payload: { from, to } }: PayloadAction<{ from: string; to: string }>,
    ) {
      for (const command of state.commands) {
        command.request = JSON.parse(
          JSON.stringify(command.request).replaceAll(from, to),
        );
      }
    },
    conflictFound(state, { payload }: PayloadAction<Conflict>) {
      state.conflicts = [
        ...state.conflicts.filter(({ key }) => key !== payload.key),
        payload,
      ];
    },
    conflictAnswered(state, { payload }: PayloadAction<string>) {
      state.conflicts = state.conflicts.filter(({ key }) => key !== payload);
    },
    draftChanged(
      state,
      {
        payload: { name, value },
      }: PayloadAction<{ name: string; value: unknown }>,
    ) {
      if (value === undefined) {
        delete state.drafts[name];
      } else {
        state.drafts[name] = value;
      }
    },
    outboxAdopted(state, { payload }: PayloadAction<OutboxState>) {
      const held = new Set(
        [...state.commands, ...state.conflicts].map(({ key }) => key),
      );
      state.commands.push(
        ...payload.commands.filter(({ key }) => !held.has(key)),
      );
      state.conflicts.push(
        ...payload.conflicts.filter(({ key }) => !held.has(key)),
      );
      state.drafts = { ...payload.drafts, ...state.drafts };
    },
  },
});

/** Progress is stored lazily, so any stored command may have been sent. Sending it again is harmless. */
export function resumeOutbox(stored: Partial<OutboxState>): OutboxState {
  const outbox = { ...emptyOutbox, ...stored };
  return {
    ...outbox,
    commands: outbox.commands.map(command =>
      command.status === 'refused' ? command : { ...command, status: 'tried' },
    ),
  };
}

export const isUnsent = ({ status }: Command): boolean =>
  status === 'queued' || status === 'tried';

export const {
  sourceAssigned,
  commandQueued,
  commandsProgressed,
  commandsRemoved,
  commandsRepointed,
  conflictFound,
  conflictAnswered,
  draftChanged,
  outboxAdopted,
} = outboxSlice.actions;
