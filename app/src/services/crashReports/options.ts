import type * as SentryApi from '@sentry/react';

export type Sentry = Pick<
  typeof SentryApi,
  'captureException' | 'addBreadcrumb'
>;

type Options = Pick<
  SentryApi.BrowserOptions,
  'dsn' | 'release' | 'sendClientReports' | 'beforeBreadcrumb' | 'beforeSend'
>;

export const syncCategory = 'sync';

/** Where it happened, without the error's message, which can quote a record. */
function scrubException({
  type,
  mechanism,
  stacktrace,
}: SentryApi.Exception): SentryApi.Exception {
  const frames = stacktrace?.frames?.map(frame => ({
    // A frame can name the page, whose address can hold search text.
    filename: frame.filename?.replace(/[?#].*/s, ''),
    function: frame.function,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
  return {
    type,
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: frames && { frames },
  };
}

/** A report is rebuilt from the fields named here, so nothing that Sentry gathers by itself can leave the device. */
export function sentryOptions(
  appVersion: string,
  deviceModel: string,
): Options {
  return {
    dsn: process.env.SENTRY_DSN,
    release: `deskhand@${appVersion}`,
    sendClientReports: false,
    beforeBreadcrumb: crumb => (crumb.category === syncCategory ? crumb : null),
    beforeSend: event => ({
      type: undefined,
      event_id: event.event_id,
      timestamp: event.timestamp,
      platform: event.platform,
      level: event.level,
      release: event.release,
      breadcrumbs: event.breadcrumbs,
      contexts: { device: { model: deviceModel } },
      exception: { values: event.exception?.values?.map(scrubException) },
    }),
  };
}
