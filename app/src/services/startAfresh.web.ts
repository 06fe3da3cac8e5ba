import type { StartAfresh } from './platformTypes';

/** A new page leaves the address that crashed, and picks up an upgraded app. */
export const startAfresh: StartAfresh = () => location.assign('/app/');
