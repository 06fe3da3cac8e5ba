import type { syncRoutes } from '@deskhand/core';
import type { Handlers, MemberContext, Result } from '../../http/handlers';
import { serializeAgency } from '../members/serializeMembership';
import { currentCursor, readChanges } from './service';

type ChangePage = Result<'getChanges'>;

// Under the app's 15 s timeout.
const waitMs = 10_000;

async function readPage(
  viewer: MemberContext<ChangePage>,
  since: string,
): Promise<ChangePage> {
  const { agencyChanged, ...page } = await readChanges(viewer, since);
  const { db, services } = viewer;
  return agencyChanged
    ? { ...page, agency: serializeAgency(services.settings, db.agency) }
    : page;
}

export const syncHandlers: Handlers<typeof syncRoutes> = {
  async getChanges({ query: { since }, ...viewer }) {
    if (!since) {
      return { cursor: currentCursor(viewer), changes: [] };
    }
    const page = await readPage(viewer, since);
    return page.cursor === since
      ? readPage(await viewer.nextChange(waitMs), since)
      : page;
  },
};
