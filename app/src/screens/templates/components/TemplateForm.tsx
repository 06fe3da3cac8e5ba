import {
  errorsIn,
  placeholders,
  templateFieldsSchema,
  type Template,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components';
import { FormScreen } from '../../../components/connected';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useFields } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { DeleteTemplate } from './DeleteTemplate';
import { PlaceholderFields } from './PlaceholderFields';
import { TemplatePreview } from './TemplatePreview';

type Props = { template: Template | undefined };

export const TemplateForm = ({ template }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { id, name = '', subject = '', body = '' } = template ?? {};
  const form = useFields({ name, subject, body }, values =>
    errorsIn(templateFieldsSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async values => {
      await (id
        ? call('updateTemplate', { params: { id }, body: form.changes })
        : call('createTemplate', { body: values }));
      back();
      showToast({ message: t('templates.saved') });
    });

  return (
    <FormScreen
      title={t(template ? 'templates.edit' : 'templates.new')}
      form={form}
      saveLabel={t('templates.save')}
      onSave={save}
      actions={template && <DeleteTemplate template={template} />}
    >
      <Field label={t('templates.name')} {...form.text('name', 'subject')} />
      <PlaceholderFields
        subject={{
          label: t('templates.subject'),
          ...form.text('subject', 'body'),
        }}
        body={{ label: t('templates.body'), ...form.text('body') }}
        availablePlaceholders={placeholders}
      />
      {form.values.body ? <TemplatePreview template={form.values} /> : null}
    </FormScreen>
  );
};
