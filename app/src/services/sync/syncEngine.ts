import type { Membership } from '@deskhand/core';
import type { Api } from '../../api/createApi';
import type { DeviceStorage } from '../../redux/sliceStorage';
import type { AppStore } from '../../redux/store';
import { openAccountStorage, type Wipe } from './accountStorage';
import type { Clock } from './clock';
import { FeedFollower } from './feedFollower';
import { Prefetcher } from './prefetcher';
import { Outbox, type ProblemListener } from './outbox';
import { Reader } from './reader';

/** One member's data on this device, synchronised with the server. Each sign-in opens a new one. */
export type SyncEngine = Pick<Reader, 'call' | 'receive' | 'hold'> & {
  api: Api;
  store: AppStore;
  outbox: Outbox;
  /** An engine opens paused, so that polling and prefetching cannot delay the first render. Also call this on entering the foreground or changing network. */
  resume(): void;
  pause(): void;
  /** One exchange with the server while paused, for a background check. */
  checkOnce(): Promise<void>;
  onChanges: FeedFollower['onChanges'];
  close(wipe: Wipe): Promise<void>;
};

type Dependencies = {
  api: Api;
  storage: DeviceStorage;
  clock: Clock;
  serverUrl: string;
  membership: Membership;
  onSendFailed: ProblemListener;
};

export async function openSyncEngine({
  api,
  storage,
  clock,
  serverUrl,
  membership,
  onSendFailed,
}: Dependencies): Promise<SyncEngine> {
  const account = await openAccountStorage(storage, serverUrl, membership);
  const { store } = account;
  const reader = new Reader(api, store);
  const feed = new FeedFollower(reader, store, clock);
  const prefetcher = new Prefetcher(reader, store, clock);
  const outbox = new Outbox(reader, store, clock, onSendFailed);

  // Work that cannot be adopted now stays where it is, for the next try.
  const adoptAbandoned = (): Promise<void> =>
    account.adoptAbandoned().then(
      () => outbox.sender.wake(),
      () => undefined,
    );

  let seen = store.getState().connection;
  store.subscribe(() => {
    const before = seen;
    seen = store.getState().connection;
    if (seen.freshStarts > before.freshStarts) {
      outbox.sender.wake();
    } else if (before.online && !seen.online) {
      feed.probe();
    }
  });
  await adoptAbandoned();

  // The system may end a paused app without warning.
  const saveProgress = (): Promise<void> =>
    Promise.all([store.saveOutbox(), outbox.sender.sweep()])
      .then(store.saveOutbox)
      .catch(() => undefined);

  return {
    api,
    store,
    outbox,
    call: reader.call,
    receive: reader.receive,
    hold: reader.hold,
    resume() {
      feed.setState('following');
      prefetcher.start();
      adoptAbandoned();
    },
    pause() {
      feed.setState('paused');
      saveProgress();
    },
    async checkOnce() {
      await feed.checkOnce();
      await outbox.sender.flushQueue();
      await saveProgress();
    },
    onChanges: feed.onChanges,
    close(wipe) {
      feed.setState('stopped');
      prefetcher.stop();
      outbox.sender.stop();
      return account.close(wipe);
    },
  };
}
