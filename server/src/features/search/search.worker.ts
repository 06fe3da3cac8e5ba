import { serveRead } from '../../db/search/reader';
import { weighCandidates } from '../../db/search/weighing';
import { readMatches, readPage } from './queries';

export const page = serveRead(readPage);
export const matches = serveRead(readMatches);
export const weighed = serveRead(weighCandidates);
