import { serveRead } from '../db/readerThread';
import { scoreCandidates } from '../db/search/scoring';
import { countActivity } from './activity/counts';
import { readDuplicates } from './duplicates/pairs';
import { readMatches, readPage } from './search/queries';

export const page = serveRead(readPage);
export const matches = serveRead(readMatches);
export const candidateScores = serveRead(scoreCandidates);
export const duplicates = serveRead(readDuplicates);
export const activityTotals = serveRead(countActivity);
