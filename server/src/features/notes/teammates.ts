import { minuteMs } from '../../clock';
import type { NoteRow } from '../../db/tables/notes';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import { scheduleTask } from '../../tasks/task';
import { mailMention } from './tasks';

const mailMentionAfterMs = 15 * minuteMs;

/** Someone who has left is no reason to refuse a note, which may have been written offline before they did. */
async function isStillOnTeam(tx: WriteTx, id: string): Promise<boolean> {
  const member = await tx.find('members', id);
  if (!member) {
    throw notFound('This person is not on your team.');
  }
  return member.status === 'active';
}

/** Alerts those whom the note did not mention before, and returns everyone who has yet to read it. */
export async function alertMentioned(
  tx: WriteTx,
  before: Pick<NoteRow, 'id' | 'mentions' | 'unreadBy'>,
  mentions: string[],
): Promise<string[]> {
  const unreadBy = before.unreadBy.filter(id => mentions.includes(id));
  for (const memberId of mentions) {
    const isNew =
      !before.mentions.includes(memberId) && memberId !== tx.memberId;
    if (isNew && (await isStillOnTeam(tx, memberId))) {
      unreadBy.push(memberId);
      await scheduleTask(
        tx,
        mailMention,
        { noteId: before.id, memberId },
        { delayMs: mailMentionAfterMs },
      );
    }
  }
  return unreadBy;
}

/** A follow-up always has somebody to do it: failing anyone else, whoever set it. */
export async function chooseAssignee(
  tx: WriteTx,
  { dueOn, assigneeId }: Pick<NoteRow, 'dueOn' | 'assigneeId'>,
): Promise<string | null> {
  const assignee =
    assigneeId && (await isStillOnTeam(tx, assigneeId))
      ? assigneeId
      : tx.memberId;
  return dueOn ? assignee : null;
}
