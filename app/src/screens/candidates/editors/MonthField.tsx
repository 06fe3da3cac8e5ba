import { useState, type ReactElement } from 'react';
import { Field, type FieldProps } from '../../../components';
import { showMonth, toStoredMonth } from '../../../format/history';

type Props = FieldProps & { value: string; onChangeText(text: string): void };

/** A year or a month, typed as people write it. */
export const MonthField = ({
  value,
  onChangeText,
  ...field
}: Props): ReactElement => {
  const [typed, setTyped] = useState('');
  return (
    <Field
      value={toStoredMonth(typed) === value ? typed : showMonth(value)}
      onChangeText={text => {
        setTyped(text);
        onChangeText(toStoredMonth(text));
      }}
      {...field}
    />
  );
};
