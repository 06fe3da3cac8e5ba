import {
  errorsIn,
  placeholders,
  templateFieldsSchema,
  type Placeholder,
  type Template,
} from '@deskhand/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Chip,
  ChipRow,
  Field,
  keepFocusProps,
  type FieldProps,
} from '../../../components';
import { FormScreen } from '../../../components/connected';
import { useDesk } from '../../../context/DeskContext';
import { useToast } from '../../../context/ToastContext';
import { useFields } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { DeleteTemplate } from './DeleteTemplate';
import { TemplatePreview } from './TemplatePreview';

type Props = { template: Template | undefined };
type Cursor = { field: 'subject' | 'body'; start: number; end: number };

export const TemplateForm = ({ template }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { call } = useDesk();
  const { showToast } = useToast();
  const { id, name = '', subject = '', body = '' } = template ?? {};
  const form = useFields({ name, subject, body }, values =>
    errorsIn(templateFieldsSchema, values),
  );
  const cursor = useRef<Cursor>({
    field: 'body',
    start: body.length,
    end: body.length,
  });
  // Holds the cursor after an insertion, until the user moves it or types.
  const [placed, setPlaced] = useState<Cursor>();

  const followCursor = (field: Cursor['field']): Partial<FieldProps> => ({
    selection: placed?.field === field ? placed : undefined,
    onChange: () => setPlaced(undefined),
    onSelectionChange({ nativeEvent: { selection } }) {
      cursor.current = { field, ...selection };
      setPlaced(undefined);
    },
  });

  function insert(placeholder: Placeholder): void {
    const { field, start, end } = cursor.current;
    const text = form.values[field];
    const head = `${text.slice(0, start)}{{${placeholder}}}`;
    form.set(field, head + text.slice(end));
    cursor.current = { field, start: head.length, end: head.length };
    setPlaced(cursor.current);
  }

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
      <Field
        label={t('templates.subject')}
        {...form.text('subject', 'body')}
        {...followCursor('subject')}
      />
      <View>
        <Field
          multiline
          label={t('templates.body')}
          hint={t('templates.insertHint')}
          {...form.text('body')}
          {...followCursor('body')}
        />
        <ChipRow wrap>
          {placeholders.map(placeholder => {
            const label = t(`templates.placeholders.${placeholder}`);
            return (
              <Chip
                key={placeholder}
                label={label}
                aria-label={t('templates.insert', { name: label })}
                onPress={() => insert(placeholder)}
                {...keepFocusProps}
              />
            );
          })}
        </ChipRow>
      </View>
      {form.values.body ? <TemplatePreview template={form.values} /> : null}
    </FormScreen>
  );
};
