import type { Notifier } from '../platformTypes';

const permissions = {
  default: 'unasked',
  granted: 'granted',
  denied: 'denied',
} as const;
// A longer delay overflows a browser's timer, which then fires at once.
const maxDelayMs = 2 ** 31 - 1;

// Phone browsers notify only through a service worker, and pages on plain HTTP have none.
const workers =
  'Notification' in window && 'serviceWorker' in navigator
    ? navigator.serviceWorker
    : undefined;
let timers: ReturnType<typeof setTimeout>[] = [];

async function closeShown(filter?: GetNotificationOptions): Promise<void> {
  const worker = await workers?.getRegistration();
  (await worker?.getNotifications(filter))?.forEach(shown => shown.close());
}

export const notifier: Notifier = {
  permission: async () =>
    workers ? permissions[Notification.permission] : 'denied',
  async askPermission() {
    await Notification.requestPermission();
  },
  async show({ id, title, body, path }) {
    const worker = await workers?.getRegistration();
    await worker?.showNotification(title, { body, tag: id, data: path });
  },
  dismiss: tag => closeShown({ tag }),
  async setReminders(reminders) {
    timers.forEach(timer => clearTimeout(timer));
    timers = reminders
      .filter(({ at }) => at - Date.now() < maxDelayMs)
      .map(reminder =>
        setTimeout(
          () => notifier.show(reminder).catch(console.warn),
          reminder.at - Date.now(),
        ),
      );
  },
  async setBadge(count) {
    await navigator.setAppBadge?.(count);
  },
  async clear() {
    await Promise.all([
      closeShown(),
      notifier.setReminders([]),
      notifier.setBadge(0),
    ]);
  },
  onTap(open) {
    const listener = ({ data }: MessageEvent<string>): void => open(data);
    workers?.addEventListener('message', listener);
    return () => workers?.removeEventListener('message', listener);
  },
};
