import * as z from 'zod';
import { listOf, nothingSchema, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { searchCriteriaSchema } from './criteria';
import { newSavedSearchSchema, savedSearchSchema } from './savedSearch';
import { searchRowSchema } from './searchRow';

export const searchRoutes = defineRoutes({
  search: {
    summary: 'Find records, or list them by latest activity',
    method: 'GET',
    path: '/search',
    access: 'member',
    query: searchCriteriaSchema.extend(pageQueryFields),
    response: listOf(searchRowSchema).extend({ total: z.number() }),
  },
  listSavedSearches: {
    summary: 'Your saved searches',
    method: 'GET',
    path: '/saved-searches',
    access: 'member',
    response: listOf(savedSearchSchema),
  },
  saveSearch: {
    summary: 'Save a search under a name',
    method: 'POST',
    path: '/saved-searches',
    access: 'member',
    body: newSavedSearchSchema,
    response: savedSearchSchema,
    status: 201,
  },
  deleteSavedSearch: {
    summary: 'Delete a saved search',
    method: 'DELETE',
    path: '/saved-searches/:id',
    access: 'member',
    response: nothingSchema,
  },
});
