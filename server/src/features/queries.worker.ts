import { serveRead } from '../../db/search/reader';
import { scoreCandidates } from '../../db/search/scoring';
import { readDuplicates } from '../duplicates/pairs';
import { readMatches, readPage } from './queries';

export const page = serveRead(readPage);
export const matches = serveRead(readMatches);
export const weighed = serveRead(scoreCandidates);
export const duplicates = serveRead(readDuplicates);
