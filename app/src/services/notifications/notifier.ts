import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import { lightColors } from '../../theme/colors';
import { deviceStorage } from '../device/deviceStorage';
import type { Notice, Notifier } from '../platformTypes';

const channelId = 'updates';
// Android reports "denied" both before it has asked and after a refusal.
const askedKey = 'v1|notificationsAsked';

let openPath: ((path: string) => void) | undefined;
let tappedPath: string | undefined;

function tapped(notification: Notification | undefined): void {
  tappedPath = (notification?.data?.path as string | undefined) ?? tappedPath;
  if (tappedPath && openPath) {
    openPath(tappedPath);
    tappedPath = undefined;
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    tapped(detail.notification);
  }
}

// Notifee wants these set as the app loads, before there is a screen to open.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

async function prepare({
  id,
  title,
  body,
  path,
}: Notice): Promise<Notification> {
  await notifee.createChannel({
    id: channelId,
    name: i18n.t('notifications.channel'),
    importance: AndroidImportance.HIGH,
  });
  // Android reads a notification's words as HTML.
  const asText = (words: string): string =>
    Platform.OS === 'android'
      ? words.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
      : words;
  return {
    id,
    title: asText(title),
    body: asText(body),
    data: { path },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: lightColors.brand,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export const notifier: Notifier = {
  async permission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    return (await deviceStorage.getItem(askedKey)) ? 'denied' : 'unasked';
  },
  async askPermission() {
    await deviceStorage.setItem(askedKey, 'yes');
    await notifee.requestPermission();
  },
  openSettings: () => Linking.openSettings(),
  async show(notice) {
    await notifee.displayNotification(await prepare(notice));
  },
  dismiss: id => notifee.cancelDisplayedNotification(id),
  async setReminders(reminders) {
    await notifee.cancelTriggerNotifications();
    for (const reminder of reminders) {
      await notifee.createTriggerNotification(await prepare(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.at,
      });
    }
  },
  setBadge: count => notifee.setBadgeCount(count),
  async clear() {
    await notifee.cancelAllNotifications();
    await notifee.setBadgeCount(0);
  },
  onTap(open) {
    openPath = open;
    notifee
      .getInitialNotification()
      .then(initial => tapped(initial?.notification), console.warn);
    return () => (openPath = undefined);
  },
};
