import * as z from 'zod';
import type { Member } from '../accounts/member';
import type { FieldErrors } from '../api/errors';
import { dayField, idField, paragraphs, textList } from '../records/fields';
import { recordTypeSchema, syncedFields } from '../records/record';

export const noteLimits = { body: 20_000, mentions: 100 };

export const callOutcomes = [
  'spoke',
  'left_message',
  'no_answer',
  'wrong_number',
] as const;
export type CallOutcome = (typeof callOutcomes)[number];

export const noteSchema = z.object({
  ...syncedFields('note'),
  recordType: recordTypeSchema,
  recordId: z.string(),
  recordName: z.string(),
  /** Null for a note that Deskhand left, such as about a website application. */
  authorId: z.string().nullable(),
  body: z.string(),
  mentions: z.array(z.string()),
  /** The mentioned members who have not opened it yet. */
  unreadBy: z.array(z.string()),
  pinned: z.boolean(),
  /** Set when this is the log of a call. */
  outcome: z.enum(callOutcomes).nullable(),
  /** The day of the follow-up, if there is one. */
  dueOn: z.string().nullable(),
  assigneeId: z.string().nullable(),
  done: z.boolean(),
  createdAt: z.string(),
  editedAt: z.string().nullable(),
});

export type Note = z.infer<typeof noteSchema>;

const textRequired = 'Write a note first';

export const notePatchSchema = z
  .object({
    body: paragraphs(noteLimits.body),
    mentions: textList(idField(), noteLimits.mentions),
    pinned: z.boolean(),
    dueOn: dayField.nullable(),
    assigneeId: idField('Choose a teammate').nullable(),
    done: z.boolean(),
  })
  .partial();

export const newNoteSchema = notePatchSchema.omit({ done: true }).extend({
  id: idField().optional(),
  recordType: recordTypeSchema,
  recordId: idField(),
  body: paragraphs(noteLimits.body).min(1, textRequired),
});

export const newCallSchema = newNoteSchema.extend({
  recordType: recordTypeSchema.extract(['candidate', 'contact']),
  body: notePatchSchema.shape.body,
  outcome: z.enum(callOutcomes, 'Choose how the call went'),
});

export const blankNote = {
  body: '',
  mentions: [],
  unreadBy: [],
  pinned: false,
  outcome: null,
  dueOn: null,
  assigneeId: null,
  done: false,
  editedAt: null,
} satisfies Partial<Note>;

export function checkNote(note: Pick<Note, 'body' | 'outcome'>): FieldErrors {
  return note.body.trim() || note.outcome ? {} : { body: textRequired };
}

/** Anyone may pin a note or work its follow-up, but its words stand under the author's name. */
export function mayRewriteNote(
  note: Pick<Note, 'authorId'>,
  member: Pick<Member, 'id' | 'role'>,
): boolean {
  return note.authorId === member.id || member.role === 'manager';
}
