import type { Agency, BodyOf, ParamsOf, RouteName } from '@deskhand/core';
import type { CacheState, Records } from '../slice/cacheSlice';

/** A queued request, with its body as the server will read it. */
export type Made<Name extends RouteName> = {
  params: ParamsOf<Name>;
  body: BodyOf<Name>;
  at: string;
  memberId: string;
  agency: Agency;
};

/** How a route behaves while it waits in the outbox. */
export type CommandRule<Name extends RouteName> = {
  /**
   * Shows the command's effect by changing `view`, an Immer draft. It runs again whenever the cache
   * changes, perhaps over a record that already has the effect or is no longer held.
   */
  replay(view: Records, made: Made<Name>): void;
  /** Names it in the list of unsent work: "Edit Amara Osei". */
  describe(view: CacheState, made: Made<Name>): string;
  /** For commands that hold no typed text: a refusal drops it and says this, instead of keeping it to be fixed. */
  whenRefused?(view: CacheState, made: Made<Name>): string;
};

export type CommandRules = { [Name in RouteName]?: CommandRule<Name> };
