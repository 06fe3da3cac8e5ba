import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../Icon';
import { keepFocusProps } from '../platformProps';
import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextEntry, type TextEntryProps } from './TextEntry';
import { useFocusState } from './useFocusState';

type Props = TextEntryProps &
  Pick<FieldFrameProps, 'label' | 'error' | 'hint'> & {
    value: string;
    onChangeText: (text: string) => void;
    /** Replaces the plain input, for one that colours what is typed. */
    Entry?: ComponentType<TextEntryProps>;
  };

export const SearchBox = ({
  label,
  error,
  hint,
  Entry = TextEntry,
  ...input
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [focused, focusHandlers] = useFocusState(input);

  return (
    <FieldFrame hideLabel label={label} error={error} hint={hint}>
      <FieldBox focused={focused} invalid={!!error}>
        <Icon name="magnify" size={22} />
        <Entry
          role="searchbox"
          kind="search"
          aria-label={label}
          aria-invalid={!!error}
          placeholder={label}
          {...input}
          {...focusHandlers}
        />
        {input.value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="inkSoft"
            label={t('common.clearSearch')}
            onPress={() => input.onChangeText('')}
            style={styles.clear}
            {...keepFocusProps}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({ clear: { marginHorizontal: -10 } });
