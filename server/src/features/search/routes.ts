import type { searchRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import {
  deleteSavedSearch,
  listSavedSearches,
  saveSearch,
} from './savedSearches';
import { search } from './service';

export const searchHandlers: Handlers<typeof searchRoutes> = {
  search: ({ db, query }) => search(db, query),
  listSavedSearches: async ({ db, member }) => ({
    items: await listSavedSearches(db, member.id),
    nextCursor: null,
  }),
  saveSearch: ({ write, member, body }) =>
    write(tx => saveSearch(tx, member.id, body)),
  deleteSavedSearch: ({ write, member, params }) =>
    write(tx => deleteSavedSearch(tx, member.id, params.id)),
};
