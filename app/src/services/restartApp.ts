import type { RestartApp } from './platformTypes';

export const restartApp: RestartApp = remount => remount();
