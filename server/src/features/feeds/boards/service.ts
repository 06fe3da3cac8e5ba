import type { JobBoard } from '@deskhand/core';
import type { Backend } from '../../../backend';
import { minuteMs, timeAfter } from '../../../clock';
import { write } from '../../../db/write';
import type { PublicResponse } from '../../../http/publicResponses';
import { listAdverts } from '../adverts';
import { getCachedResponse } from '../responseCache';
import { getSite, type Site } from '../site';
import { adzunaFeed } from './adzuna';
import { indeedFeed } from './indeed';
import { linkedInFeed } from './linkedin';
import { showXml } from './xml';

const formats = {
  indeed: indeedFeed,
  linkedin: linkedInFeed,
  adzuna: adzunaFeed,
};

/** At most once a minute, since anyone can cause this write. */
async function noteRead(
  backend: Backend,
  { db }: Site,
  board: JobBoard,
): Promise<void> {
  const last = await db.find('boardReads', board);
  if (last && last.at > timeAfter(backend.clock.now(), -minuteMs)) {
    return;
  }
  await write(backend, { agencyId: db.agency.id, memberId: null }, async tx => {
    await tx.remove('boardReads', board);
    await tx.insert('boardReads', { id: board, at: tx.now });
  });
}

/** A feed that is off is empty, not missing: a board keeps its last copy when a read fails. */
export async function readBoardFeed(
  board: JobBoard,
  { backend, params }: { backend: Backend; params: { feedToken: string } },
): Promise<PublicResponse> {
  const site = await getSite(backend, params);
  await noteRead(backend, site, board);
  return getCachedResponse(site, board, async () => {
    const isOn = site.settings[board];
    const adverts = isOn ? await listAdverts(site, 'postToBoards') : [];
    return showXml(formats[board](site, adverts));
  });
}
