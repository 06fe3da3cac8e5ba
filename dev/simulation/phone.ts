import { setTimeout as pause } from 'node:timers/promises';
import { createApi } from '../../app/src/api/createApi';
import { sendable } from '../../app/src/redux/commands/order';
import { selectRecords } from '../../app/src/redux/selectors';
import type { Records } from '../../app/src/redux/slice/cacheSlice';
import type { RootState } from '../../app/src/redux/store';
import type { Clock } from '../../app/src/services/sync/clock';
import {
  openSyncEngine,
  type SyncEngine,
} from '../../app/src/services/sync/syncEngine';
import {
  signIn,
  type ApiClient,
  type SignInTarget,
  type User,
} from '../support';
import { createRandom } from './random';
import { MemoryStorage } from './memoryStorage';
import { Network } from './network';

type Server = SignInTarget & { clock: { now(): Date } };

export async function waitUntil(
  predicate: () => boolean | Promise<boolean>,
): Promise<void> {
  const signal = AbortSignal.timeout(30_000);
  while (!(await predicate())) {
    await pause(5, undefined, { signal });
  }
}

/** The app's own store, outbox and feed, without its screens, on a device that can be mistreated. */
export class Phone {
  syncEngine!: SyncEngine;
  client: ApiClient;
  clockErrorMs = 0;
  /** The divisor applied to every timer delay in the app. */
  timerSpeedup = 25;
  readonly user: User;
  readonly storage = new MemoryStorage();
  readonly network: Network;
  /** The keys of the commands whose refusal the user was told of. */
  readonly slidBack = new Set<string>();
  /** The keys of the adds to a job that a teammate had made first. */
  readonly metTwin = new Set<string>();
  readonly #server: Server;

  constructor(server: Server, user: User, random = createRandom(0)) {
    this.#server = server;
    this.user = this.client = user;
    this.network = new Network(random);
  }

  get state(): RootState {
    return this.syncEngine.store.getState();
  }

  get view(): Records {
    return selectRecords(this.state);
  }

  async start(): Promise<void> {
    const { url: serverUrl, clock: trueClock } = this.#server;
    const { member, agency } = this.user;
    const clock: Clock = {
      now: () => Number(trueClock.now()) + this.clockErrorMs,
      after: (delayMs, run) => {
        const timer = setTimeout(run, delayMs / this.timerSpeedup);
        return () => clearTimeout(timer);
      },
    };
    this.syncEngine = await openSyncEngine({
      api: this.network.carry(
        createApi({ serverUrl, token: this.client.token }),
      ),
      storage: this.storage,
      clock,
      serverUrl,
      membership: { member, agency },
      onSendFailed: ({ key }, { code }) =>
        code === 'duplicate_application' && this.metTwin.add(key),
    });
    this.syncEngine.outbox.onSlidBack(({ key }) => this.slidBack.add(key));
    this.syncEngine.resume();
  }

  /** The app is killed, so whatever it had not yet stored is gone. */
  async restart(): Promise<void> {
    this.storage.failing = 'writes';
    await this.syncEngine.close('nothing');
    this.storage.failing = undefined;
    await this.start();
  }

  /** The session ends under the running app, and the same member signs in again. */
  async loseSession(): Promise<void> {
    await this.client.call('endSession');
    this.client = await signIn(this.#server, this.user.member.email);
    this.storage.failing = undefined;
    await this.syncEngine.close('records');
    await this.start();
  }

  /** Mends the signal and the storage, and waits until all that can be sent has been. */
  async drain(): Promise<void> {
    this.network.signal = 'good';
    this.storage.failing = undefined;
    await waitUntil(() =>
      Boolean(sendable(this.state.outbox.commands).next().done),
    );
  }

  /** Waits until the feed has brought a change made now, and so all before it. */
  async catchUp(): Promise<void> {
    await waitUntil(() => this.state.cache.cursor !== null);
    const { id } = await this.client.call('createClient', {
      body: { name: 'Marker' },
    });
    await waitUntil(() => id in this.state.cache.client);
  }
}
