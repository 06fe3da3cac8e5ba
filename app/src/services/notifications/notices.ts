import { membersConcerned, type Note, type Thread } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../../i18n';
import { selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { selectThreads } from '../../redux/inboxSelectors';
import {
  selectFollowUps,
  selectUnreadMentions,
} from '../../redux/noteSelectors';
import type { Notice, Reminder } from '../platformTypes';

const reminderTime = '09:00';
const maxBodyLength = 200;

const selectMyId = (state: RootState): string => state.account.member.id;

function aboutNote({
  body,
  recordType,
  recordId,
}: Note): Pick<Notice, 'body' | 'path'> {
  return {
    body: [...body].slice(0, maxBodyLength).join(''),
    path: `/app/search/${recordType}/${recordId}?section=notes`,
  };
}

function aboutMail(
  threadId: string,
  subject: string,
): Pick<Notice, 'body' | 'path'> {
  return {
    body: subject || i18n.t('inbox.noSubject'),
    path: `/app/inbox/thread/${threadId}`,
  };
}

/** A linked thread notifies the members that it concerns; an unlinked thread notifies every member. */
function shouldNotifyMember(memberId: string, thread: Thread): boolean {
  const concerned = membersConcerned(thread);
  return (
    thread.unread &&
    thread.alertedAt !== null &&
    !thread.archived &&
    (concerned.length === 0 || concerned.includes(memberId))
  );
}

/** All that waits for this member. An id changes only when there is something new to tell. */
export const selectNotices: (state: RootState) => Notice[] = createSelector(
  [
    selectUnreadMentions,
    selectThreads,
    (state: RootState) => selectRecords(state).email,
    (state: RootState) => state.cache.member,
    selectMyId,
  ],
  (mentions, threads, emails, members, myId) => [
    ...mentions.map(note => ({
      id: `mention ${note.id}`,
      title: i18n.t('notifications.mention', {
        author:
          members[note.authorId ?? '']?.name ?? i18n.t('team.formerMember'),
        name: note.recordName,
      }),
      ...aboutNote(note),
    })),
    ...Object.values(emails)
      .filter(
        ({ status, authorId }) => status === 'failed' && authorId === myId,
      )
      .map(email => ({
        id: `failure ${email.id}`,
        title: i18n.t('notifications.failedSend', { to: email.to[0] }),
        ...aboutMail(email.threadId, email.subject),
      })),
    ...threads
      .filter(thread => shouldNotifyMember(myId, thread))
      .map(
        ({
          id,
          alertedAt,
          messageCount,
          hasResume,
          from,
          fromName,
          subject,
        }) => ({
          // `hasResume` is set after parsing, so the resume notification replaces the mail one.
          id: `${hasResume ? 'resume' : 'mail'} ${id} ${alertedAt}`,
          title: i18n.t(
            hasResume && messageCount === 1
              ? 'notifications.resume'
              : 'notifications.mail',
            {
              sender: fromName || from,
            },
          ),
          ...aboutMail(id, subject),
        }),
      ),
  ],
);

/** One for each open follow-up, on the morning of its day, the earliest first. */
export const selectReminders: (state: RootState) => Reminder[] = createSelector(
  [selectFollowUps],
  followUps =>
    followUps.map(note => ({
      id: `follow-up ${note.id} ${note.dueOn}`,
      title: i18n.t('notifications.followUp', { name: note.recordName }),
      at: parseISO(`${note.dueOn}T${reminderTime}`).getTime(),
      ...aboutNote(note),
    })),
);
