import { startCrashReports } from './crashReports';
import { checkInBackground } from './sync/deviceSyncEngine';
import { scheduleChecks } from './notifications/scheduleChecks';

/** What runs whether or not a screen is on show. */
export function startServices(): void {
  startCrashReports();
  scheduleChecks(checkInBackground);
}
