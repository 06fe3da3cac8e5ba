import type { Membership } from '@deskhand/core';
import type { Api } from '../../api/createApi';
import { selectOnline } from '../../redux/selectors';
import type { DeskStore } from '../../redux/store';
import type { DeviceStorage } from '../deviceStorage';
import { openAccountStorage, type Wipe } from './accountStorage';
import { FeedFollower } from './feedFollower';
import { Outbox } from './outbox';
import { Reader } from './reader';
import type { Clock } from './sender';

/** One member's data on this device, kept in step with the server. Each sign-in opens a new one. */
export type Desk = Pick<Reader, 'call' | 'receive' | 'hold'> & {
  api: Api;
  store: DeskStore;
  outbox: Outbox;
  /** The app came to the front, or the network changed. */
  resume(): void;
  pause(): void;
  close(wipe: Wipe): Promise<void>;
};

type Parts = {
  api: Api;
  storage: DeviceStorage;
  clock: Clock;
  serverUrl: string;
  membership: Membership;
};

export async function openDesk({
  api,
  storage,
  clock,
  serverUrl,
  membership,
}: Parts): Promise<Desk> {
  const account = await openAccountStorage(storage, serverUrl, membership);
  const { store } = account;
  const reader = new Reader(api, store);
  const feed = new FeedFollower(reader, store);
  const outbox = new Outbox(reader, store, clock);

  // Work that cannot be adopted now stays where it is, for the next try.
  const adoptAbandoned = (): Promise<void> =>
    account.adoptAbandoned().then(
      () => outbox.sender.wake(),
      () => undefined,
    );
  adoptAbandoned();

  let online = true;
  store.subscribe(() => {
    if (online !== selectOnline(store.getState())) {
      online = !online;
      if (online) {
        outbox.sender.wake();
      } else {
        feed.probe();
      }
    }
  });

  return {
    api,
    store,
    outbox,
    call: reader.call,
    receive: reader.receive,
    hold: reader.hold,
    resume() {
      feed.setState('following');
      adoptAbandoned();
    },
    pause() {
      feed.setState('paused');
      store.saveOutbox().catch(() => undefined);
    },
    close(wipe) {
      feed.setState('stopped');
      outbox.sender.stop();
      return account.close(wipe);
    },
  };
}
