import type { syncRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { currentCursor, readChanges } from './service';

// Under the app's 15 s timeout.
const waitMs = 10_000;

export const syncHandlers: Handlers<typeof syncRoutes> = {
  async getChanges({ query: { since }, nextChange, ...viewer }) {
    if (!since) {
      return { cursor: currentCursor(viewer), changes: [] };
    }
    const page = await readChanges(viewer, since);
    return page.cursor === since
      ? readChanges(await nextChange(waitMs), since)
      : page;
  },
};
