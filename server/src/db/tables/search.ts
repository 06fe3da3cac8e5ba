import type { SavedSearch } from '@deskhand/core';
import { defineTable, type Stored } from './table';

export const searchTables = {
  savedSearches: defineTable<Stored<SavedSearch> & { memberId: string }>({
    entity: 'savedSearch',
    encoded: { criteria: 'json' },
    shownTo: (row, viewer) => (row.memberId === viewer.id ? row : undefined),
  }),
};
