import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet, type OptionListProps } from '../overlays/OptionSheet';
import { PickerBox, type PickerProps } from './PickerBox';

type Props<Value extends string> = PickerProps & OptionListProps<Value>;

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  searchable,
  emptyText,
  action,
  ...picker
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.value === value);

  return (
    <>
      <PickerBox
        text={chosen?.label}
        leading={chosen?.leading}
        placeholder={t('common.select')}
        onPress={() => setOpen(true)}
        {...picker}
      />
      <OptionSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={picker.label}
        options={options}
        value={value}
        onChange={onChange}
        searchable={searchable}
        emptyText={emptyText}
        action={action}
      />
    </>
  );
}
