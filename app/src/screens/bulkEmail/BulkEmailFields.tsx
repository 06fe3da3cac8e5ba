import {
  fullName,
  isFillable,
  placeholders,
  renderTemplate,
  withSignature,
  type CardCandidate,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FieldFrame, SelectField, Text } from '../../components';
import { useAppSelector, type Fields } from '../../hooks';
import { selectAgency, selectMe, selectRecords } from '../../redux/selectors';
import { blankDraft } from '../mail/drafts';
import { useTemplateChoice } from '../mail/useTemplateChoice';
import { JobField } from '../../components/connected/JobField';
import { PlaceholderFields } from '../templates/components/PlaceholderFields';

export type BulkEmailValues = {
  subject: string;
  bodyText: string;
  jobId: string | null;
};

type Props = {
  form: Fields<BulkEmailValues>;
  /** The candidate whose values fill the preview. */
  candidate: CardCandidate | undefined;
};

export const BulkEmailFields = ({ form, candidate }: Props): ReactElement => {
  const { t } = useTranslation();
  const { subject, bodyText, jobId } = form.values;
  const sender = useAppSelector(selectMe);
  const agency = useAppSelector(selectAgency);
  const job = useAppSelector(state => selectRecords(state).job[jobId ?? '']);
  const template = useAppSelector(({ cache }) =>
    Object.values(cache.template).find(({ body }) => body === bodyText),
  );
  const subjects = { sender, agency, job, candidate, person: undefined };
  const { options, choose, dialog } = useTemplateChoice({
    rawDraft: { ...blankDraft, subject, bodyText },
    subjects,
    change(content) {
      form.set('subject', content.subject ?? '');
      form.set('bodyText', content.bodyText ?? '');
    },
  });
  const preview = renderTemplate({ subject, body: bodyText }, subjects);

  return (
    <>
      <JobField
        label={t('mail.job')}
        job={job ?? null}
        onChange={selectedJob => form.set('jobId', selectedJob?.id ?? null)}
      />
      <SelectField
        label={t('mail.template')}
        placeholder={t('mail.chooseTemplate')}
        options={options}
        emptyText={t('templates.empty')}
        value={template?.id}
        onChange={choose}
      />
      <PlaceholderFields
        subject={{
          label: t('mail.subject'),
          ...form.text('subject', 'bodyText'),
        }}
        body={{ label: t('mail.body'), ...form.text('bodyText') }}
        availablePlaceholders={placeholders.filter(name =>
          isFillable(name, { hasJob: job !== undefined }),
        )}
      />
      {candidate && bodyText ? (
        <FieldFrame
          label={t('bulk.email.preview', { name: fullName(candidate) })}
        >
          <Card>
            <Text variant="strong">
              {preview.subject || t('inbox.noSubject')}
            </Text>
            <Divider />
            <Text>{withSignature(preview.body, sender.signature)}</Text>
          </Card>
        </FieldFrame>
      ) : null}
      {dialog}
    </>
  );
};
