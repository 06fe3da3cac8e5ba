import type { Placeholder } from '@deskhand/core';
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

type ControlledFieldProps = FieldProps & {
  value: string;
  onChangeText(text: string): void;
};
type Props = {
  subject: ControlledFieldProps;
  body: ControlledFieldProps;
  availablePlaceholders: Placeholder[];
};
type Cursor = { field: 'subject' | 'body'; start: number; end: number };

/** A subject and a body, with chips that insert a placeholder at the cursor. */
export const PlaceholderFields = ({
  availablePlaceholders,
  ...fields
}: Props): ReactElement => {
  const { t } = useTranslation();
  const cursor = useRef<Cursor>({
    field: 'body',
    start: Infinity,
    end: Infinity,
  });
  // Controls the selection after an insertion, until the next selection or change event.
  const [forcedSelection, setForcedSelection] = useState<Cursor>();

  const getSelectionProps = (field: Cursor['field']): Partial<FieldProps> => ({
    selection: forcedSelection?.field === field ? forcedSelection : undefined,
    onChange: () => setForcedSelection(undefined),
    onSelectionChange({ nativeEvent: { selection } }) {
      cursor.current = { field, ...selection };
      setForcedSelection(undefined);
    },
  });

  function insertPlaceholder(placeholder: Placeholder): void {
    const { field, start, end } = cursor.current;
    const { value, onChangeText } = fields[field];
    const prefix = `${value.slice(0, start)}{{${placeholder}}}`;
    onChangeText(prefix + value.slice(end));
    cursor.current = { field, start: prefix.length, end: prefix.length };
    setForcedSelection(cursor.current);
  }

  return (
    <>
      <Field {...fields.subject} {...getSelectionProps('subject')} />
      <View>
        <Field
          multiline
          hint={t('templates.insertHint')}
          {...fields.body}
          {...getSelectionProps('body')}
        />
        <ChipRow wrap>
          {availablePlaceholders.map(placeholder => {
            const label = t(`templates.placeholders.${placeholder}`);
            return (
              <Chip
                key={placeholder}
                label={label}
                aria-label={t('templates.insert', { name: label })}
                onPress={() => insertPlaceholder(placeholder)}
                {...keepFocusProps}
              />
            );
          })}
        </ChipRow>
      </View>
    </>
  );
};
