import { findBraces, placeholdersIn } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Field,
  MetaItem,
  SelectField,
  type FieldProps,
} from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectMe } from '../../../redux/selectors';
import { JobField } from '../../../components/connected/JobField';
import type { Writing } from '../useMailDraft';
import { useTemplateChoice } from '../useTemplateChoice';

type Props = { writing: Writing; onSend: () => void };

export const MessageFields = ({ writing, onSend }: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, subjects, errors, change } = writing;
  const { signature } = useAppSelector(selectMe);
  const template = useAppSelector(
    state => state.cache.template[draft.templateId ?? ''],
  );
  const { options, choose, dialog } = useTemplateChoice(writing);
  const needsJob =
    template &&
    placeholdersIn(template.subject + template.body).some(name =>
      /^(job|client)\./.test(name),
    );

  function getFieldProps(
    field: 'subject' | 'bodyText',
  ): Omit<FieldProps, 'label'> {
    const placeholder = findBraces(draft[field]);
    return {
      value: draft[field],
      onChangeText: text => change({ [field]: text }),
      onShortcutSubmit: onSend,
      error: errors[field],
      ...(placeholder &&
        !errors[field] && {
          tone: 'amber',
          hint: (
            <MetaItem
              bold
              icon="alert"
              color="amberInk"
              label={t('mail.unfilled', { placeholder })}
            />
          ),
        }),
    };
  }

  return (
    <>
      <SelectField
        label={t('mail.template')}
        placeholder={t('mail.chooseTemplate')}
        options={options}
        emptyText={t('templates.empty')}
        value={draft.templateId}
        onChange={choose}
      />
      {needsJob && (
        <JobField
          label={t('mail.job')}
          emptyHint={t('mail.jobHint')}
          job={subjects.job ?? null}
          onChange={job => change({ jobId: job?.id ?? null })}
        />
      )}
      <Field label={t('mail.subject')} {...getFieldProps('subject')} />
      <Field
        multiline
        minLines={7}
        maxLines={40}
        label={t('mail.body')}
        hint={
          signature &&
          t('mail.signed', { signature: joinDetails(...signature.split('\n')) })
        }
        {...getFieldProps('bodyText')}
      />
      {draft.forwardId ? (
        <MetaItem icon="share-outline" label={t('mail.forwarded')} />
      ) : null}
      {dialog}
    </>
  );
};
