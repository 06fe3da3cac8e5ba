import {
  blankInterview,
  errorsIn,
  interviewPatchSchema,
  type FieldErrors,
  type Interview,
} from '@deskhand/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { toDay } from '../../format';
import { i18n } from '../../i18n';

/** `day` and `time` are in the device's time zone, and empty until selected. */
export type InterviewValues = typeof blankInterview & {
  day: string;
  time: string;
};

export function toFormValues(interview: Interview): InterviewValues {
  const { startsAt, ...fields } = interviewPatchSchema.parse(interview);
  return {
    ...blankInterview,
    ...fields,
    day: toDay(interview.startsAt),
    time: lightFormat(interview.startsAt, 'HH:mm'),
  };
}

export const getStartTimestamp = ({ day, time }: InterviewValues): string =>
  parseISO(`${day}T${time}`).toISOString();

export function validateInterview(
  values: InterviewValues,
  savedInterview: Interview | undefined,
): FieldErrors {
  const errors = errorsIn(interviewPatchSchema, values);
  if (!values.day) {
    errors.day = i18n.t('interviews.errors.day');
  }
  if (!values.time) {
    errors.time = i18n.t('interviews.errors.time');
  }
  const startsAt = values.day && values.time && getStartTimestamp(values);
  if (
    startsAt &&
    startsAt !== savedInterview?.startsAt &&
    new Date(startsAt) < new Date()
  ) {
    errors.time = i18n.t('interviews.errors.past');
  }
  return errors;
}

export const hasGuests = (guests: typeof blankInterview): boolean =>
  guests.invitesCandidate ||
  guests.invitesOwner ||
  guests.contactIds.length > 0;
