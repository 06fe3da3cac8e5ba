import { sameValue } from '@deskhand/core';
import { AppState } from 'react-native';
import type { RootState } from '../../redux/store';
import type { Notice, Reminder } from '../platformTypes';
import type { SyncEngine } from '../sync/syncEngine';
import { selectNotices, selectReminders } from './notices';
import { notifier } from './notifier';
import { noticePermission } from './permission';

// After a weekend away, the badge tells of the rest.
const mostAtOnce = 5;
// iOS keeps 64 scheduled notifications for an app.
const mostReminders = 60;

let lastTurn: Promise<unknown> = Promise.resolve();

/** One at a time, so that an older list of reminders cannot replace a newer one. */
function inTurn(work: () => Promise<unknown>): Promise<unknown> {
  lastTurn = lastTurn.then(work).catch(console.warn);
  return lastTurn;
}

function ifAllowed(work: () => Promise<unknown>): void {
  inTurn(
    async () => (await noticePermission.refresh()) === 'granted' && work(),
  );
}

function listDue(state: RootState): Notice[] {
  return [
    ...selectNotices(state),
    ...selectReminders(state).filter(({ at }) => at <= Date.now()),
  ];
}

function without(notices: Notice[], others: Notice[]): Notice[] {
  const otherIds = new Set(others.map(({ id }) => id));
  return notices.filter(({ id }) => !otherIds.has(id));
}

/** Keeps the system's notifications, reminders and badge consistent with `syncEngine`. Returns an unsubscribe function. */
export function followNotices({
  store,
  onChanges,
}: SyncEngine): () => Promise<unknown> {
  let notices: Notice[] = [];
  let reminders: Reminder[] = [];
  let scheduled: Reminder[] | undefined;

  function mirror(): void {
    const before = [...notices, ...reminders];
    notices = selectNotices(store.getState());
    reminders = selectReminders(store.getState());
    const standing = [...notices, ...reminders];
    if (standing.length > 0 && AppState.currentState !== 'background') {
      noticePermission.askOnce();
    }
    ifAllowed(async () => {
      await Promise.all(
        without(before, standing).map(({ id }) => notifier.dismiss(id)),
      );
      const ahead = reminders
        .filter(({ at }) => at > Date.now())
        .slice(0, mostReminders);
      if (!sameValue(ahead, scheduled)) {
        await notifier.setReminders(ahead);
        scheduled = ahead;
      }
      await notifier.setBadge(listDue(store.getState()).length);
    });
  }

  // Only the feed brings news: what a screen reads may have been waiting for weeks.
  function announce(before: RootState): void {
    for (const notice of without(
      listDue(store.getState()),
      listDue(before),
    ).slice(0, mostAtOnce)) {
      ifAllowed(() => notifier.show(notice));
    }
  }

  mirror();
  const stops = [
    onChanges(announce),
    noticePermission.subscribe(mirror),
    store.subscribe(() => {
      const state = store.getState();
      if (
        notices !== selectNotices(state) ||
        reminders !== selectReminders(state)
      ) {
        mirror();
      }
    }),
  ];
  return () => {
    stops.forEach(stop => stop());
    return lastTurn;
  };
}

export function clearNotices(): void {
  inTurn(notifier.clear);
}
