import type { NoteRow } from '../../db/tables/notes';
import type { Task } from '../../tasks/task';

const maxAttempts = 8;

function whereToAnswer(
  { recordType, recordId }: NoteRow,
  publicUrl: string | undefined,
): string {
  return publicUrl
    ? `Open it in Deskhand: ${publicUrl}/app/search/${recordType}/${recordId}?section=notes`
    : 'Open Deskhand to answer.';
}

/** A closed app hears nothing, so a mention that is still unread goes out by email. */
export const mailMention: Task<{ noteId: string; memberId: string }> = {
  kind: 'mailMention',
  slots: 2,
  async run({ db, services, attempt }, { noteId, memberId }) {
    const { mailer, settings } = services;
    const note = await db.find('notes', noteId);
    const member = await db.find('members', memberId);
    const unread = note && !note.deletedAt && note.unreadBy.includes(memberId);
    if (
      !mailer ||
      !unread ||
      member?.status !== 'active' ||
      attempt > maxAttempts
    ) {
      return;
    }
    const author = await db.find('members', note.authorId ?? '');
    const authorName = author ? author.name || 'A teammate' : 'Deskhand';
    await mailer.sendMail({
      from: settings.mailFrom,
      to: { name: member.name, address: member.email },
      subject: `${authorName} mentioned you on ${note.recordName}`,
      text: `${note.body}\n\n${whereToAnswer(note, settings.publicUrl)}\n`,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  },
};

export const noteTasks: Task<object>[] = [mailMention];
