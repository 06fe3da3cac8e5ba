import {
  errorsIn,
  fillPlaceholders,
  newEmailSchema,
  type FieldErrors,
} from '@deskhand/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useDraft, useQueue } from '../../hooks';
import { selectOnline } from '../../redux/selectors';
import { newId } from '../../services/newId';
import type { MailDraft } from './drafts';
import { buildSendingToast } from './sendingToast';
import { useMailSubjects, type DraftSubjects } from './useMailSubjects';
import { useUnsentActions } from './useUnsentActions';

export type Writing = {
  /** With its placeholders filled, as it will be sent. */
  draft: MailDraft;
  /** As stored, with its placeholders unfilled. */
  rawDraft: MailDraft;
  subjects: DraftSubjects;
  /** What is wrong with it, shown only once Send has been tried. */
  errors: FieldErrors;
  change(changes: Partial<MailDraft>): void;
  /** Answers with the way to bring it back. */
  discard(): () => void;
  /** Resolves true once the message is safe in the outbox. */
  send(): Promise<boolean>;
};

/** A message being written, which survives a restart. */
export function useMailDraft(name: string, start: MailDraft): Writing {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const { showToast } = useToast();
  const queue = useQueue();
  const unsent = useUnsentActions();
  const [stored = start, setStored] = useDraft<MailDraft>(name);
  const [tried, setTried] = useState(false);
  const subjects = useMailSubjects(stored);
  const { person } = subjects;
  const { to, cc, attachmentIds, threadId, replyToId, forwardId } = stored;
  const wording = {
    subject: fillPlaceholders(stored.subject, subjects),
    bodyText: fillPlaceholders(stored.bodyText, subjects),
  };
  const message = {
    ...wording,
    to,
    cc,
    attachmentIds,
    threadId,
    replyToId,
    forwardId,
    about: person && { recordType: person.entity, recordId: person.id },
  };
  const check = (): FieldErrors => ({
    ...(!wording.subject.trim() && { subject: t('mail.subjectMissing') }),
    ...errorsIn(newEmailSchema, message),
  });

  function discard(): () => void {
    setTried(false);
    setStored(undefined);
    return () => setStored(stored);
  }

  async function send(): Promise<boolean> {
    if (Object.keys(check()).length > 0) {
      setTried(true);
      return false;
    }
    // The second tap of a double tap finds the draft gone.
    if (!store.getState().outbox.drafts[name]) {
      return false;
    }
    const restore = discard();
    if (!(await queue('sendEmail', { body: { ...message, id: newId() } }))) {
      restore();
      return false;
    }
    if (stored.replacesId) {
      unsent.discard(stored.replacesId);
    }
    showToast(buildSendingToast(selectOnline(store.getState())));
    return true;
  }

  return {
    draft: { ...stored, ...wording },
    rawDraft: stored,
    subjects,
    errors: tried ? check() : {},
    change: changes => setStored({ ...stored, ...changes }),
    discard,
    send,
  };
}
