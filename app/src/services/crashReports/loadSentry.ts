/** An inline require, so that the SDK is not evaluated in a build without `SENTRY_DSN`. */
export async function loadSentry(): Promise<typeof import('./sentry')> {
  return require('./sentry');
}
