import {
  MAX_QUERY_LENGTH,
  queryLength,
  type ParsedQuery,
} from '@deskhand/core';
import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { SearchBox, Text } from '../../../components';
import { spacing } from '../../../theme';
import { insertKey, type Caret, type QueryKey } from '../insertKey';
import { useSlashToFocus } from '../useSlashToFocus';
import { KeyRow } from './KeyRow';
import { QueryEntry } from './QueryEntry';
import { QueryText } from './QueryText';

type Props = {
  typed: string;
  parsed: ParsedQuery;
  onChange: (typed: string) => void;
  onSubmit: () => void;
};

const COUNTER_FROM = 230;

export const QueryBox = ({
  typed,
  parsed,
  onChange,
  onSubmit,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  const caret = useRef<Caret>(undefined);
  // The caret is only steered just after a key, since steering it always fights with typing.
  const [steeredCaret, setSteeredCaret] = useState<Caret>();
  const [focused, setFocused] = useState(false);
  useSlashToFocus(input);

  const length = queryLength(typed);
  const reading = parsed.query?.reading;

  // A ref keeps `pressKey` stable, so that a keystroke does not render `KeyRow`.
  const latestText = useRef(typed);
  useLayoutEffect(() => {
    latestText.current = typed;
  }, [typed]);

  const pressKey = useCallback(
    (key: QueryKey): void => {
      const text = latestText.current;
      const next = insertKey(
        text,
        caret.current ?? { start: text.length, end: text.length },
        key,
      );
      caret.current = { start: next.caret, end: next.caret };
      setSteeredCaret(caret.current);
      onChange(next.text);
    },
    [onChange],
  );

  return (
    <View style={styles.box}>
      <SearchBox
        ref={input}
        Entry={QueryEntry}
        label={t('common.search')}
        placeholder={t('search.placeholder')}
        value={typed}
        error={parsed.problem}
        selection={steeredCaret}
        onChangeText={text => {
          setSteeredCaret(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          caret.current = nativeEvent.selection;
          setSteeredCaret(undefined);
        }}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {length >= COUNTER_FROM && (
        <Text
          variant="meta"
          color={length > MAX_QUERY_LENGTH ? 'badInk' : 'inkSoft'}
          style={styles.counter}
        >
          {t('search.counter', { length, max: MAX_QUERY_LENGTH })}
        </Text>
      )}
      {reading && reading !== typed.trim() ? (
        <Text
          variant="meta"
          color="inkSoft"
          numberOfLines={focused ? 2 : undefined}
        >
          {t('search.reading')} <QueryText typed={reading} />
        </Text>
      ) : null}
      {focused && <KeyRow onKey={pressKey} />}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  counter: { textAlign: 'right' },
});
