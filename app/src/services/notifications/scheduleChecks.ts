import BackgroundFetch from 'react-native-background-fetch';
import type { ScheduleChecks } from '../platformTypes';

export const scheduleChecks: ScheduleChecks = check => {
  const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
  const run = (taskId: string): Promise<void> =>
    check().finally(() => finish(taskId));

  // Android's way to run a check after the app has been closed.
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  BackgroundFetch.configure(
    {
      // In minutes, and the least that either system allows.
      minimumFetchInterval: 15,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      stopOnTerminate: false,
      startOnBoot: true,
    },
    run,
    finish,
  )
    // It rejects when the user has switched background refresh off.
    .catch(() => undefined);
};
