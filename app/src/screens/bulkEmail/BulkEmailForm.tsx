import {
  bulkEmailSchema,
  errorsIn,
  renderTemplate,
  type AnswerOf,
  type FieldErrors,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, SyncBanner } from '../../components/connected';
import type { ToastOptions } from '../../components/toast/toastStore';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, usePersistedFields, useSubmit } from '../../hooks';
import { i18n } from '../../i18n';
import { selectRecords } from '../../redux/selectors';
import { buildSendingToast } from '../mail/sendingToast';
import { RecipientRows } from './RecipientRows';
import { BulkEmailFields, type BulkEmailValues } from './BulkEmailFields';
import { useRecipients } from './useRecipients';
import type { BulkEmailSelection } from './useBulkEmailSelection';

type Props = { selection: BulkEmailSelection; onSent(): void };

const maxNamesInToast = 3;
const resultToastDurationMs = 8_000;

function buildResultToast({
  queued,
  skipped,
}: AnswerOf<'emailCandidates'>): ToastOptions {
  const message = i18n.t('bulk.email.sending', { count: queued });
  const names = skipped
    .slice(0, maxNamesInToast)
    .map(({ name }) => name ?? i18n.t('sync.unnamed.candidate'))
    .concat(skipped.length > maxNamesInToast ? '…' : [])
    .join(', ');
  return skipped.length > 0
    ? {
        message,
        tone: 'info',
        detail: i18n.t('bulk.email.skipped', { total: skipped.length, names }),
        durationMs: resultToastDurationMs,
      }
    : { message };
}

export const BulkEmailForm = ({ selection, onSent }: Props): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const submit = useSubmit();
  const recipients = useRecipients(selection);
  const jobs = useAppSelector(state => selectRecords(state).job);
  const { candidateIds, jobId } = selection;
  const count = candidateIds.length - recipients.skipped.length;

  function validateValues(values: BulkEmailValues): FieldErrors {
    // A job without a location, say, would have everyone skipped.
    const missingPlaceholder = renderTemplate(
      { subject: values.subject, body: values.bodyText },
      { job: jobs[values.jobId ?? ''] },
    ).missing.find(name => name.startsWith('job.'));
    return {
      ...(count === 0 && { candidateIds: t('bulk.email.nobody') }),
      ...(missingPlaceholder &&
        values.jobId && {
          bodyText: t('mail.unfilled', {
            placeholder: `{{${missingPlaceholder}}}`,
          }),
        }),
      ...errorsIn(bulkEmailSchema, { ...values, candidateIds }),
    };
  }
  const form = usePersistedFields<BulkEmailValues>(
    `bulk-email-${jobId}`,
    { subject: '', bodyText: '', jobId },
    validateValues,
  );

  const sendEmails = (): Promise<void> =>
    form.submit(async values => {
      const outcome = await submit('emailCandidates', {
        body: { ...values, candidateIds },
      });
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      showToast(
        outcome.status === 'accepted'
          ? buildResultToast(outcome.answer)
          : buildSendingToast(false),
      );
      return onSent();
    });

  return (
    <FormScreen
      title={t('bulk.email.title', { count: candidateIds.length })}
      form={form}
      saveLabel={t('bulk.email.send', { count })}
      onSave={sendEmails}
      header={<SyncBanner />}
    >
      <RecipientRows {...recipients} />
      <BulkEmailFields form={form} candidate={recipients.eligible[0]} />
    </FormScreen>
  );
};
