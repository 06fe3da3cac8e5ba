import { ApiError, maxPageSize } from '@deskhand/core';
import { UnreachableError } from '../../api/answers';
import type { Api } from '../../api/createApi';
import { entitiesIn } from '../../api/entitiesIn';
import { accountReceived } from '../../redux/slice/accountSlice';
import { cacheTrimmed, recordsReceived } from '../../redux/slice/cacheSlice';
import { connectionChanged } from '../../redux/slice/connectionSlice';
import type { AppStore } from '../../redux/store';
import { trimCache } from '../../redux/trimCache';

/** Calls the server and files what it answers in the cache. */
export class Reader {
  private inFlight = 0;
  private takingCursor: Promise<void> | undefined;
  private readonly onScreen = new Set<{ answer: unknown }>();

  constructor(
    private readonly api: Api,
    private readonly store: AppStore,
  ) {}

  /** A bare call, which only notes whether the server could be reached. */
  readonly reach: Api['call'] = async (name, request, options) => {
    try {
      const answer = await this.api.call(name, request, options);
      this.setOnline(true);
      return answer;
    } catch (error) {
      if (error instanceof UnreachableError || error instanceof ApiError) {
        this.setOnline(error instanceof ApiError);
      }
      throw error;
    }
  };

  readonly call: Api['call'] = (name, request, options) =>
    this.fileAnswer(() => this.reach(name, request, options));

  async fileAnswer<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
    this.inFlight += 1;
    try {
      await this.ensureCursor();
      const { firstCursor } = this.store.getState().cache;
      const answer = await ask();
      // A cache that began meanwhile would never hear what has changed since this answer.
      if (firstCursor === this.store.getState().cache.firstCursor) {
        this.receive(answer);
      }
      return answer;
    } finally {
      this.inFlight -= 1;
    }
  }

  readonly receive = (answer: unknown): void => {
    const changes = entitiesIn(answer);
    if (changes.length > 0) {
      this.store.dispatch(recordsReceived({ changes }));
    }
  };

  /** Keeps an answer's entities in the cache until the returned function is called. */
  readonly hold = (answer: unknown): (() => void) => {
    const held = { answer };
    this.onScreen.add(held);
    return () => this.onScreen.delete(held);
  };

  /** The cursor comes before the first read, so no change can fall between the two. */
  private async ensureCursor(): Promise<void> {
    if (this.store.getState().cache.cursor === null) {
      this.takingCursor ??= this.reach('getChanges', {})
        .then(page => void this.store.dispatch(recordsReceived(page)))
        .finally(() => (this.takingCursor = undefined));
      await this.takingCursor;
    }
  }

  /** What nearly every screen needs: the account, the stages and the team. */
  async readBasics(): Promise<void> {
    const [{ member, agency }] = await Promise.all([
      this.call('getMe', {}),
      this.call('listStages', {}),
      this.call('listTriggers', {}),
      this.call('getFeedSettings', {}),
      this.readTeam(),
    ]);
    if (member && agency) {
      this.store.dispatch(accountReceived({ member, agency }));
    }
  }

  /** Not while an answer is on its way: it could bring back an older form of an evicted record. */
  trim(): void {
    const state = this.store.getState();
    if (this.inFlight === 0) {
      const shown = [...this.onScreen].flatMap(({ answer }) =>
        entitiesIn(answer).map(({ id }) => id),
      );
      const trimmed = trimCache(state, shown);
      if (trimmed !== state.cache) {
        this.store.dispatch(cacheTrimmed(trimmed));
      }
    }
  }

  private async readTeam(cursor?: string): Promise<void> {
    const { nextCursor } = await this.call('listMembers', {
      query: { cursor, limit: maxPageSize },
    });
    if (nextCursor) {
      await this.readTeam(nextCursor);
    }
  }

  private setOnline(online: boolean): void {
    if (this.store.getState().connection.online !== online) {
      this.store.dispatch(connectionChanged(online));
    }
  }
}
