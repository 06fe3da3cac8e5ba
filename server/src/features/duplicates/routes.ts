import type { duplicateRoutes } from '@deskhand/core';
import { readOffThread } from '../../db/readerPool';
import type { Handlers } from '../../http/handlers';
import { markDifferent } from './differentPeople';
import { mergeCandidates } from './merge';
import { readDuplicates } from './pairs';
import { showLatestMerge, undoMerge } from './undo';

export const duplicateHandlers: Handlers<typeof duplicateRoutes> = {
  listDuplicates: ({ db, query }) =>
    readOffThread(db, 'duplicates', readDuplicates, query),
  markDifferent: ({ write, params, body }) =>
    write(tx => markDifferent(tx, params.id, body)),
  mergeCandidates: ({ write, params, body }) =>
    write(tx => mergeCandidates(tx, params.id, body)),
  getLatestMerge: ({ db, services, params }) =>
    showLatestMerge(db, params.id, services.clock.now()),
  undoMerge: ({ write, params, body }) =>
    write(tx => undoMerge(tx, params.id, body.otherId)),
};
