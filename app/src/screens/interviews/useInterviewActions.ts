import type { Application, Interview } from '@deskhand/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, useQueue, useSubmit, type Fields } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { newId } from '../../services/newId';
import {
  hasGuests,
  getStartTimestamp,
  type InterviewValues,
} from './interviewValues';

type InterviewActions = {
  saveInterview(): Promise<void>;
  cancelInterview(): Promise<void>;
  /** Also true after cancelling, which suppresses the unsaved-changes prompt. */
  isSaving(): boolean;
};

/** Creates, updates or cancels an interview through the outbox, then closes the form. */
export function useInterviewActions(
  form: Fields<InterviewValues>,
  card: Application,
  interview: Interview | undefined,
): InterviewActions {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { showToast } = useToast();
  const submit = useSubmit();
  const queue = useQueue();
  const online = useAppSelector(selectOnline);
  const cancelled = useRef(false);

  function closeWithToast(message: string): void {
    const areInvitationsQueued = !online && hasGuests(form.values);
    showToast({
      message,
      detail: areInvitationsQueued ? t('interviews.whenOnline') : undefined,
    });
    back();
  }

  return {
    isSaving: () => cancelled.current || form.isSaving(),
    saveInterview: () =>
      form.submit(async values => {
        const { day, time, ...fields } = interview ? form.changes : values;
        const startsAt = getStartTimestamp(values);
        const outcome = await (interview
          ? submit('updateInterview', {
              params: { id: interview.id },
              body: { ...fields, ...((day ?? time) && { startsAt }) },
            })
          : submit('bookInterview', {
              body: {
                ...fields,
                id: newId(),
                applicationId: card.id,
                startsAt,
              },
            }));
        return outcome.status === 'refused'
          ? outcome.problem
          : closeWithToast(
              t(interview ? 'interviews.saved' : 'interviews.booked'),
            );
      }),
    async cancelInterview() {
      const params = { id: interview?.id ?? '' };
      if (await queue('cancelInterview', { params })) {
        cancelled.current = true;
        closeWithToast(t('interviews.cancel.done'));
      }
    },
  };
}
