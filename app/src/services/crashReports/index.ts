import type { Problem } from '@deskhand/core';
import type { Command } from '../../redux/slice/outboxSlice';
import { loadSentry } from './loadSentry';
import { syncCategory, type Sentry } from './options';

let sentry: Promise<Sentry | undefined> | undefined;

/** Unless the app was built with SENTRY_DSN, Sentry is never loaded. */
export function startCrashReports(): void {
  if (process.env.SENTRY_DSN) {
    sentry = loadSentry()
      .then(({ startSentry }) => startSentry())
      .catch(() => undefined);
  }
}

export function reportCrash(error: Error): void {
  sentry?.then(started => started?.captureException(error));
}

export function noteFailedSend({ route }: Command, { code }: Problem): void {
  sentry?.then(started =>
    started?.addBreadcrumb({
      category: syncCategory,
      level: 'warning',
      message: `${route}: ${code}`,
    }),
  );
}
