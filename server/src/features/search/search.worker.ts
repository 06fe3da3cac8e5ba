import { serveRead } from '../../db/search/reader';
import { weighCandidates } from '../../db/search/weighing';
import { readDuplicates } from '../duplicates/pairs';
import { readMatches, readPage } from './queries';

export const page = serveRead(readPage);
export const matches = serveRead(readMatches);
export const weighed = serveRead(weighCandidates);
export const duplicates = serveRead(readDuplicates);
