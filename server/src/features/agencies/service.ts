import { randomUUID } from 'node:crypto';
import { ApiError, cleanText, type BodyOf } from '@deskhand/core';
import countryToCurrency from 'country-to-currency';
import type { Backend } from '../../backend';
import { AgencyDb } from '../../db/agencyDb';
import type { Unscoped } from '../../db/database';
import { lockAddress } from '../../db/locks';
import type { MemberRow } from '../../db/tables/accounts';
import { write, type Work } from '../../db/write';
import { conflict } from '../../errors';
import type { Result } from '../../http/handlers';
import { findEarlierAnswer, once, type Receipt } from '../../http/receipts';
import { newFeedToken, randomCode } from '../../crypto/randomCode';
import { mayCreateAgency } from '../../settings';
import {
  admitSessions,
  findActiveMember,
  type Caller,
  type MembershipRows,
} from '../auth/sessions';
import { scheduleHousekeeping } from '../housekeeping';
import { acceptInvite, addFounder, getInvite } from '../members/invites';
import { addDefaultStages } from '../stages/service';
import { addStarterTemplates } from '../templates/starters';
import { serializeMembership } from '../members/serializeMembership';

type Membership = Result<'createAgency'>;
type Newcomer = {
  backend: Backend;
  caller: Caller;
  receipt: Receipt | undefined;
};

const alreadyInAgency = (): ApiError =>
  conflict(
    'already_in_agency',
    'This email already belongs to an agency. Use another email for a second one.',
  );

/** A member can only be repeating the request that let them in. */
async function answerRepeat(
  { backend, receipt }: Newcomer,
  { agency }: MembershipRows,
): Promise<Membership> {
  const earlier =
    receipt &&
    (await findEarlierAnswer<Membership>(
      new AgencyDb(backend.database, agency),
      receipt,
    ));
  if (!earlier) {
    throw alreadyInAgency();
  }
  return earlier;
}

function admit(
  { backend, caller: { session }, receipt }: Newcomer,
  seat: { agencyId: string; memberId: string },
  addMember: Work<MemberRow>,
  addAgency?: (trx: Unscoped) => Promise<void>,
): Promise<Membership> {
  return write(
    backend,
    seat,
    once(receipt, async tx =>
      serializeMembership(backend.settings, {
        member: await addMember(tx),
        agency: tx.agency,
      }),
    ),
    async trx => {
      await lockAddress(backend.database, trx, session.email);
      if (await findActiveMember(trx, session.email)) {
        throw alreadyInAgency();
      }
      await addAgency?.(trx);
      await admitSessions(trx, session.userId, seat.agencyId, seat.memberId);
    },
  );
}

/** Recognisable by the agency's name, and unguessable by its ending. */
function createInboundName(agencyName: string): string {
  const words = cleanText(agencyName)
    .slice(0, 24)
    .match(/[a-z\d]+/g);
  return [...(words ?? ['desk']), randomCode(10).toLowerCase()].join('-');
}

async function insertAgency(
  { database, clock }: Backend,
  trx: Unscoped,
  id: string,
  fields: BodyOf<'createAgency'>,
): Promise<void> {
  await database.engine.lock(trx, 'agency numbers');
  const { last } = await trx
    .selectFrom('agencies')
    .select(eb => eb.fn.max<number | null>('number').as('last'))
    .executeTakeFirstOrThrow();
  const currencies: Partial<Record<string, string>> = countryToCurrency;
  await trx
    .insertInto('agencies')
    .values({
      id,
      number: (last ?? 0) + 1,
      name: fields.name,
      inboundName: createInboundName(fields.name),
      feedToken: newFeedToken(),
      country: fields.country ?? null,
      timeZone: fields.timeZone ?? 'UTC',
      currency: currencies[fields.country ?? ''] ?? 'USD',
      version: 0,
      epoch: randomCode(8),
      createdAt: clock.now().toISOString(),
    })
    .execute();
}

export async function createAgency(
  newcomer: Newcomer,
  fields: BodyOf<'createAgency'>,
): Promise<Membership> {
  const { backend, caller } = newcomer;
  if (caller.membership) {
    return answerRepeat(newcomer, caller.membership);
  }
  if (!mayCreateAgency(backend.settings, caller.session.email)) {
    throw new ApiError(403, {
      code: 'not_a_creator',
      message:
        "This email can't create an agency here. Ask your manager for an invite code.",
    });
  }
  const seat = { agencyId: randomUUID(), memberId: randomUUID() };
  return admit(
    newcomer,
    seat,
    async tx => {
      await addDefaultStages(tx);
      await addStarterTemplates(tx);
      await scheduleHousekeeping(tx);
      return addFounder(tx, seat.memberId, caller.session, fields.memberName);
    },
    trx => insertAgency(backend, trx, seat.agencyId, fields),
  );
}

export async function joinAgency(
  newcomer: Newcomer,
  fields: BodyOf<'joinAgency'>,
): Promise<Membership> {
  const { backend, caller } = newcomer;
  if (caller.membership) {
    return answerRepeat(newcomer, caller.membership);
  }
  const invite = await getInvite(
    backend.database.root,
    caller.session.email,
    fields.inviteCode,
  );
  return admit(
    newcomer,
    { agencyId: invite.agencyId, memberId: invite.id },
    tx => acceptInvite(tx, invite.id, caller.session, fields.memberName),
  );
}
