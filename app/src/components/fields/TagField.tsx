import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme';
import { Chip } from '../buttons/Chip';
import { ChipRow } from '../buttons/ChipRow';
import { keepFocusProps } from '../platformProps';
import { FieldBox, type FieldTone } from './FieldBox';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { matchesTyped } from './matchesTyped';
import { RemovableTag } from './RemovableTag';
import { keepFocusOnSubmit, TextEntry, type TextEntryProps } from './TextEntry';
import { useFocusState } from './useFocusState';
import { hasTag, useTagDraft } from './useTagDraft';

type Props = FieldFrameProps &
  Omit<TextEntryProps, 'value' | 'onChange' | 'onChangeText' | 'onNext'> & {
    value: readonly string[];
    onChange: (tags: string[]) => void;
    /** Those that match the typed text are offered under the box. */
    suggestions?: readonly string[];
    /** Offers of your own for the typed text. */
    renderOffers?: (text: string, commit: (tag: string) => void) => ReactNode;
    labelOf?: (tag: string) => string;
    tone?: FieldTone;
    /** A control inside the box, after the text. */
    action?: ReactNode;
  };

const MAX_OFFERED = 6;

export const TagField = ({
  label,
  hideLabel,
  labelSide,
  error,
  hint,
  tone,
  action,
  value,
  onChange,
  suggestions = [],
  renderOffers,
  labelOf = tag => tag,
  ...input
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { tags, text, type, commit, remove } = useTagDraft(value, onChange);
  const [focused, focusHandlers] = useFocusState({
    onFocus: input.onFocus,
    onBlur: event => {
      commit(text);
      input.onBlur?.(event);
    },
  });
  const lastTag = tags.at(-1);
  const offered = text
    ? suggestions
        .filter(tag => matchesTyped(tag, text) && !hasTag(tags, tag))
        .sort((a, b) => a.length - b.length)
        .slice(0, MAX_OFFERED)
    : [];

  return (
    <FieldFrame
      label={label}
      hideLabel={hideLabel}
      labelSide={labelSide}
      error={error}
      hint={hint}
    >
      <FieldBox
        focused={focused}
        invalid={!!error}
        tone={tone}
        style={styles.box}
      >
        {tags.map(tag => (
          <RemovableTag
            key={tag}
            label={labelOf(tag)}
            onRemove={() => remove(tag)}
          />
        ))}
        <TextEntry
          aria-label={label}
          aria-invalid={!!error}
          kind="name"
          placeholder={t('common.add')}
          value={text}
          onChangeText={type}
          onSubmitEditing={() => commit(text)}
          onKeyPress={({ nativeEvent }) => {
            if (nativeEvent.key === 'Backspace' && text === '' && lastTag) {
              remove(lastTag);
            }
          }}
          style={styles.input}
          {...keepFocusOnSubmit}
          {...input}
          {...focusHandlers}
        />
        {action}
      </FieldBox>
      {text !== '' && renderOffers?.(text, commit)}
      {offered.length > 0 && (
        <ChipRow wrap>
          {offered.map(tag => (
            <Chip
              key={tag}
              icon="plus"
              label={tag}
              aria-label={t('common.addNamed', { name: tag })}
              onPress={() => commit(tag)}
              {...keepFocusProps}
            />
          ))}
        </ChipRow>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: { flexWrap: 'wrap', columnGap: 6, paddingVertical: 2 },
  input: { minWidth: 90, paddingLeft: 2, minHeight: sizes.touchTarget },
});
