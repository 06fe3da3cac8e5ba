import { fullName } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { Guest, NotificationType } from './invitationEmail';

type InterviewRow = Rows['interviews'];

/** The candidate's guest key. Other guests are keyed by id, but a merge can change a candidate's id. */
export const candidateKey = 'candidate';

const eventFields = [
  'startsAt',
  'durationMinutes',
  'location',
  'message',
] as const;

function listGuestKeys(interview: InterviewRow | undefined): string[] {
  return interview && !interview.deletedAt
    ? [
        ...(interview.invitesCandidate ? [candidateKey] : []),
        ...interview.contactIds,
        ...(interview.invitesOwner ? [interview.ownerId] : []),
      ]
    : [];
}

/** Maps guest keys to the notification that the change requires. Unaffected guests are omitted. */
export function getGuestNotifications(
  before: InterviewRow | undefined,
  after: InterviewRow,
): Map<string, NotificationType> {
  const notifications = new Map<string, NotificationType>();
  for (const key of listGuestKeys(before)) {
    notifications.set(key, after.deletedAt ? 'cancelled' : 'uninvited');
  }
  for (const key of listGuestKeys(after)) {
    if (!notifications.has(key)) {
      notifications.set(key, 'booked');
    } else if (eventFields.some(field => before?.[field] !== after[field])) {
      notifications.set(key, 'changed');
    } else {
      notifications.delete(key);
    }
  }
  return notifications;
}

/** Returns undefined for a deleted record, a missing email address or an inactive member. */
export async function findGuest(
  db: AgencyDb,
  candidate: Rows['candidates'],
  key: string,
): Promise<Guest | undefined> {
  const isCandidate = key === candidateKey;
  const person = isCandidate ? candidate : await db.find('contacts', key);
  if (person?.email && !person.deletedAt) {
    const { firstName, email } = person;
    return { name: fullName(person), firstName, email, isCandidate };
  }
  const [member] = await db.list('members', { id: key, status: 'active' });
  const [firstName = ''] = member?.name.split(' ') ?? [];
  return member && { ...member, firstName, isCandidate };
}
