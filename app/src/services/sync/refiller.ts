import { ApiError } from '@deskhand/core';
import { keptEmails } from '../../api/keptEmails';
import { recordRefilled, type Viewed } from '../../redux/slice/cacheSlice';
import type { DeskStore } from '../../redux/store';
import { routeFor } from '../../screens/records/routeFor';
import { Alarm } from './alarm';
import type { Clock } from './clock';
import type { Reader } from './reader';

// Leaves most of the rate limit to what the user is doing.
const recordGapMs = 1_000;
const retryGapMs = 10_000;

/** After the cache was emptied for being too far behind, reads the viewed records back into it, latest first. */
export class Refiller {
  private stopped = false;
  private readonly alarm: Alarm;

  constructor(
    private readonly reader: Reader,
    private readonly store: DeskStore,
    clock: Clock,
  ) {
    this.alarm = new Alarm(clock);
    this.run();
  }

  wake(): void {
    this.alarm.ring();
  }

  stop(): void {
    this.stopped = true;
    this.alarm.ring();
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      const { cache, connection } = this.store.getState();
      const [next] = connection.online ? cache.toRefill : [];
      await this.alarm.wait(next && (await this.refill(next)));
    }
  }

  /** Resolves with how long to pause before the next. */
  private async refill(viewed: Viewed): Promise<number> {
    try {
      await this.read(viewed);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 404)) {
        return retryGapMs;
      }
    }
    this.store.dispatch(recordRefilled(viewed.id));
    return recordGapMs;
  }

  private async read({ type, id }: Viewed): Promise<unknown> {
    const { call, receive } = this.reader;
    const params = { id };
    if (type === 'thread') {
      return receive(keptEmails(await call('getThread', { params })));
    }
    await call(routeFor('get', type), { params });
    return Promise.all([
      call('listNotes', { query: { recordType: type, recordId: id } }),
      type === 'job'
        ? call('getPipeline', { params })
        : call('listThreads', { query: { recordId: id } }),
      type === 'candidate' && call('listCandidateApplications', { params }),
    ]);
  }
}
