import type { authRoutes } from '@deskhand/core';
import type { Backend } from '../../backend';
import type { Handlers, Result } from '../../http/handlers';
import { serializeMembership } from '../members/serializeMembership';
import { redeemCode } from './codes';
import { endOtherSessions, listSessions } from './devices';
import { sendCode } from './sendCode';
import { endSession, identify, startSession, type Caller } from './sessions';

function showAccount(
  { settings }: Backend,
  { membership }: Caller,
): Result<'getMe'> {
  return membership
    ? serializeMembership(settings, membership)
    : { member: null, agency: null };
}

export const authHandlers: Handlers<typeof authRoutes> = {
  health: async () => ({ status: 'ok' }),

  requestCode: ({ backend, body }) => sendCode(backend, body.email),

  async createSession({ backend, body }) {
    await redeemCode(backend, body.email, body.code);
    const token = await startSession(backend, body.email, body.device);
    return {
      token,
      ...showAccount(backend, await identify(backend, `Bearer ${token}`)),
    };
  },

  async endSession({ backend, caller }) {
    await endSession(backend, caller.session);
    return {};
  },

  listSessions: ({ backend, caller }) => listSessions(backend, caller.session),

  async endOtherSessions({ backend, caller }) {
    await endOtherSessions(backend, caller.session);
    return {};
  },

  getMe: async ({ backend, caller }) => showAccount(backend, caller),
};
