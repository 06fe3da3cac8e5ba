import type { NoticePermission } from '../platformTypes';
import { notifier } from './notifier';

const listeners = new Set<() => void>();
let known: NoticePermission | undefined;
let hasAsked = false;

async function refresh(): Promise<NoticePermission> {
  const permission = await notifier.permission();
  if (permission !== known) {
    known = permission;
    listeners.forEach(listener => listener());
  }
  return permission;
}

async function ask(): Promise<void> {
  hasAsked = true;
  if ((await refresh()) === 'unasked') {
    await notifier.askPermission();
    await refresh();
  }
}

/** Whether the system lets Deskhand notify, in the shape that `useSyncExternalStore` takes. */
export const noticePermission = {
  refresh,
  ask,
  askOnce(): void {
    if (!hasAsked) {
      ask().catch(console.warn);
    }
  },
  current: (): NoticePermission | undefined => known,
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
