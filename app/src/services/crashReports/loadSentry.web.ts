/** A separate chunk, so that the SDK is not downloaded in a build without `SENTRY_DSN`. */
export function loadSentry(): Promise<typeof import('./sentry')> {
  return import('./sentry');
}
