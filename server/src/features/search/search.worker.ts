import { serveRead } from '../../db/search/reader';
import { readMatches, readPage } from './queries';

export const page = serveRead(readPage);
export const matches = serveRead(readMatches);
