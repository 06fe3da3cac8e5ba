import type { StartAfresh } from './platformTypes';

export const startAfresh: StartAfresh = remount => remount();
