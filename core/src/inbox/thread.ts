import * as z from 'zod';
import type { Candidate } from '../candidates/candidate';
import type { Contact } from '../contacts/contact';
import { fullName } from '../records/person';
import { syncedFields } from '../records/record';
import { personTypeSchema } from './email';

export const linkedPersonSchema = z.object({
  recordType: personTypeSchema,
  recordId: z.string(),
  name: z.string(),
  /** A candidate's title, or the name of a contact's client. */
  detail: z.string().nullable(),
  clientId: z.string().nullable(),
  ownerId: z.string(),
});

export type LinkedPerson = z.infer<typeof linkedPersonSchema>;

export function describePerson(
  person: Omit<Candidate, 'entity'> | Omit<Contact, 'entity'>,
): LinkedPerson {
  const isContact = 'clientId' in person;
  return {
    recordType: isContact ? 'contact' : 'candidate',
    recordId: person.id,
    name: fullName(person),
    detail: isContact ? person.clientName : person.title,
    clientId: isContact ? person.clientId : null,
    ownerId: person.ownerId,
  };
}

export const threadSchema = z.object({
  ...syncedFields('thread'),
  /** The outsider who wrote last, or else the one who was written to. */
  from: z.string(),
  fromName: z.string(),
  subject: z.string(),
  lastAt: z.string(),
  messageCount: z.number(),
  /** For the member who asks. */
  unread: z.boolean(),
  /** When an inbound message last marked the thread unread. */
  alertedAt: z.string().nullable(),
  archived: z.boolean(),
  hasResume: z.boolean(),
  /** No person has written in it. */
  automatic: z.boolean(),
  links: z.array(linkedPersonSchema),
  /** The members who have written in it, latest first. */
  authorIds: z.array(z.string()),
});

export type Thread = z.infer<typeof threadSchema>;

export const threadFilters = [
  'all',
  'mine',
  'unread',
  'resumes',
  'archived',
] as const;
export type ThreadFilter = (typeof threadFilters)[number];

/** Whose "Mine" holds a thread: the owners of its people, and whoever wrote in it. */
export function membersConcerned({
  links,
  authorIds,
}: Pick<Thread, 'links' | 'authorIds'>): string[] {
  return [...links.map(link => link.ownerId), ...authorIds];
}

/** The records whose Emails section shows a thread. */
export function recordsConcerned({ links }: Pick<Thread, 'links'>): string[] {
  return links.flatMap(({ recordId, clientId }) =>
    clientId ? [recordId, clientId] : [recordId],
  );
}
