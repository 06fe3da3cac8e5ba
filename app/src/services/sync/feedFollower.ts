import { ApiError } from '@deskhand/core';
import { cursorExpired, recordsReceived } from '../../redux/slice/cacheSlice';
import type { DeskStore } from '../../redux/store';
import { Alarm } from './alarm';
import type { Reader } from './reader';

const probeGapMs = 2_000;
// Lets a burst of changes arrive as one page, and keeps polling well inside the rate limit.
const pollGapMs = 200;

/** Keeps the cache up to date while the app is in front, and finds the server again when it is lost. */
export class FeedFollower {
  private state: 'following' | 'paused' | 'stopped' = 'following';
  private hasBasics = false;
  private poll = new AbortController();
  private readonly alarm = new Alarm();

  constructor(
    private readonly reader: Reader,
    private readonly store: DeskStore,
  ) {
    this.follow();
  }

  setState(state: FeedFollower['state']): void {
    if (this.state !== 'stopped') {
      this.state = state;
      this.probe();
    }
  }

  /** Drops the waiting poll, whose connection may have died unnoticed, and asks whether the server is there. */
  probe(): void {
    this.poll.abort();
    this.alarm.ring();
  }

  private async follow(): Promise<void> {
    while (this.state !== 'stopped') {
      const gapMs =
        this.state === 'following'
          ? await this.step().catch(error => this.recover(error))
          : undefined;
      await this.alarm.wait(gapMs);
    }
  }

  private async step(): Promise<number> {
    const inDoubt =
      this.poll.signal.aborted || !this.store.getState().connection.online;
    this.poll = new AbortController();
    const { signal } = this.poll;
    if (inDoubt) {
      await this.reader.reach('health', {}, { signal });
    }
    if (!this.hasBasics) {
      await this.reader.readBasics();
      this.hasBasics = true;
    }
    const since = this.store.getState().cache.cursor ?? undefined;
    this.store.dispatch(
      recordsReceived(
        await this.reader.reach('getChanges', { query: { since } }, { signal }),
      ),
    );
    this.reader.trim();
    return pollGapMs;
  }

  private recover(error: unknown): number {
    if (error instanceof ApiError && error.problem.code === 'cursor_expired') {
      this.hasBasics = false;
      this.store.dispatch(cursorExpired());
      return 0;
    }
    return (error instanceof ApiError && error.retryAfterMs) || probeGapMs;
  }
}
