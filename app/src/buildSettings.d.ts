/** Babel and Vite write these into the bundle. */
declare const process: { env: { API_URL?: string; SENTRY_DSN?: string } };
