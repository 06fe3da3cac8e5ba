import {
  defaultFeedChoices,
  logoLimits,
  type FeedChoices,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { invalid } from '../../errors';
import { getFile } from '../files/service';

type SettingsRow = Rows['feedSettings'];

export async function getFeedSettings(db: AgencyDb): Promise<SettingsRow> {
  const { id } = db.agency;
  const saved = await db.find('feedSettings', id);
  return saved ?? { ...defaultFeedChoices, id, agencyId: id, version: 0 };
}

async function checkLogo(db: AgencyDb, fileId: string): Promise<void> {
  const { mime, size } = await getFile(db, fileId);
  if (!logoLimits.mimes.includes(mime) || size > logoLimits.bytes) {
    throw invalid('logoFileId', logoLimits.message);
  }
}

export async function saveFeedSettings(
  tx: WriteTx,
  changes: Partial<FeedChoices>,
): Promise<SettingsRow> {
  if (changes.logoFileId) {
    await checkLogo(tx, changes.logoFileId);
  }
  const { id } = tx.agency;
  const saved = await tx.find('feedSettings', id);
  return saved
    ? tx.update('feedSettings', saved, changes)
    : tx.insert('feedSettings', { ...defaultFeedChoices, ...changes, id });
}
