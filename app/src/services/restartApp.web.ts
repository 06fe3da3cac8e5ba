import type { RestartApp } from './platformTypes';

/** A full page load leaves the URL that crashed and fetches the latest build. */
export const restartApp: RestartApp = () => location.assign('/app/');
