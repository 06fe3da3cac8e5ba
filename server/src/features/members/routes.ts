import type { memberRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { inviteMember } from './invites';
import { inviteByMail } from './mailInvite';
import { changeMember, listMembers } from './service';

export const memberHandlers: Handlers<typeof memberRoutes> = {
  listMembers: ({ db, member, query }) => listMembers(db, member, query),
  updateProfile: ({ write, member, body }) =>
    write(tx => changeMember(tx, member.id, body)),
  inviteMember: ({ write, member, services, body: { email, sendEmail } }) =>
    write(tx =>
      sendEmail
        ? inviteByMail(tx, services, member, email)
        : inviteMember(tx, email),
    ),
  changeRole: ({ write, params, body }) =>
    write(tx => changeMember(tx, params.id, body)),
};
