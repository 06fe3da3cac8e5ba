import type { deletedRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { erasePerson } from './erase';
import { exportPerson } from './export';
import { listDeleted } from './list';

export const deletedHandlers: Handlers<typeof deletedRoutes> = {
  listDeleted: ({ db, services, query }) =>
    listDeleted(db, services.clock.now(), query),
  exportCandidate: context =>
    exportPerson(context, 'candidate', context.params.id),
  exportContact: context => exportPerson(context, 'contact', context.params.id),
  eraseCandidate: ({ write, params }) =>
    write(tx => erasePerson(tx, 'candidate', params.id)),
  eraseContact: ({ write, params }) =>
    write(tx => erasePerson(tx, 'contact', params.id)),
};
