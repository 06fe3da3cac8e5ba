import {
  blankInterview,
  fullName,
  type Application,
  type Interview,
  type Job,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, CheckboxRow, Field, Row, RowGroup } from '../../../components';
import { FormScreen, SyncBanner } from '../../../components/connected';
import { joinDetails } from '../../../format';
import { useAppSelector, useFields } from '../../../hooks';
import { selectMe } from '../../../redux/selectors';
import { ContactChoices } from '../../clients/ContactChoices';
import { selectObstacle } from '../../triggers/selectors';
import { validateInterview, hasGuests, toFormValues } from '../interviewValues';
import { useInterviewActions } from '../useInterviewActions';
import { CancelInterview } from './CancelInterview';
import { TimeFields } from './TimeFields';

type Props = { job: Job; card: Application; interview: Interview | undefined };

export const InterviewForm = ({
  job,
  card,
  interview,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { candidate } = card;
  const name = fullName(candidate);
  const obstacle = useAppSelector(state => selectObstacle(state, candidate));
  const owner = useAppSelector(
    state => state.cache.member[interview?.ownerId ?? ''] ?? selectMe(state),
  );
  const form = useFields(
    interview
      ? toFormValues(interview)
      : { ...blankInterview, day: '', time: '', invitesCandidate: !obstacle },
    values => validateInterview(values, interview),
  );
  const { saveInterview, cancelInterview, isSaving } = useInterviewActions(
    form,
    card,
    interview,
  );
  const { values } = form;
  const bookLabel = hasGuests(values)
    ? 'interviews.bookAndInvite'
    : 'interviews.book';

  return (
    <FormScreen
      title={t(interview ? 'interviews.one' : 'interviews.book')}
      form={{ ...form, isSaving }}
      saveLabel={t(interview ? 'interviews.save' : bookLabel)}
      onSave={saveInterview}
      header={<SyncBanner />}
      footer={
        interview && (
          <CancelInterview interview={interview} onConfirm={cancelInterview} />
        )
      }
    >
      <RowGroup>
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={joinDetails(job.title, job.clientName)}
        />
      </RowGroup>
      <TimeFields form={form} />
      <Field
        label={t('interviews.location')}
        {...form.text('location', 'message')}
      />
      <ContactChoices
        label={t('interviews.guests')}
        hint={t(interview ? 'interviews.guestsHear' : 'interviews.guestsHint')}
        clientId={job.clientId}
        value={values.contactIds}
        onChange={ids => form.set('contactIds', ids)}
      >
        <CheckboxRow
          title={name}
          subtitle={
            obstacle ? t(`triggers.obstacles.${obstacle}`) : candidate.email
          }
          checked={values.invitesCandidate}
          disabled={obstacle !== undefined && !values.invitesCandidate}
          onChange={checked => form.set('invitesCandidate', checked)}
        />
        <CheckboxRow
          title={owner.name}
          subtitle={owner.email}
          checked={values.invitesOwner}
          onChange={checked => form.set('invitesOwner', checked)}
        />
      </ContactChoices>
      <Field
        multiline
        minLines={3}
        label={t('interviews.message')}
        onShortcutSubmit={saveInterview}
        {...form.text('message')}
      />
    </FormScreen>
  );
};
