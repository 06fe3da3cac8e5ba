import type { exportRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { exportActivity } from './activityCsv';
import { exportAgency } from './agencyArchive';
import { exportSearch } from './recordsCsv';

export const exportHandlers: Handlers<typeof exportRoutes> = {
  exportCandidates: exportSearch('candidates'),
  exportContacts: exportSearch('contacts'),
  exportClients: exportSearch('clients'),
  exportJobs: exportSearch('jobs'),
  exportActivity: context => exportActivity(context, 'activity'),
  exportActivityCounts: context => exportActivity(context, 'activity-counts'),
  exportAgency,
};
