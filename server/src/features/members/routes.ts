import type { memberRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { inviteMember } from './invites';
import { changeRole, listMembers, removeMember } from './service';

export const memberHandlers: Handlers<typeof memberRoutes> = {
  listMembers: ({ db, member, query }) => listMembers(db, member, query),
  inviteMember: ({ write, body }) => write(tx => inviteMember(tx, body.email)),
  changeRole: ({ write, params, body }) =>
    write(tx => changeRole(tx, params.id, body.role)),
  removeMember: ({ write, params }) => write(tx => removeMember(tx, params.id)),
};
