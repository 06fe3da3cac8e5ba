import { signInCodeLength } from '@deskhand/core';
import type { ReactElement, Ref } from 'react';
import { TextInput, View } from 'react-native';
import { fontScales, makeStyles, spacing, typography } from '../../theme';
import { Text } from '../Text';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import { useFocusState } from './useFocusState';

type Props = {
  label: string;
  value: string;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
  readOnly?: boolean;
  ref?: Ref<TextInput>;
};

/** Six cells drawn under one real input, so that paste and autofill work. */
export const CodeField = ({
  label,
  value,
  onChange,
  onComplete,
  error,
  ...input
}: Props): ReactElement => {
  const styles = useStyles();
  const [focused, focusHandlers] = useFocusState();

  function change(text: string): void {
    // Typing or pasting after a refused code starts a new one.
    const restarts =
      error && value.length === signInCodeLength && text.startsWith(value);
    const code = text
      .slice(restarts ? signInCodeLength : 0)
      .replace(/\D/g, '')
      .slice(0, signInCodeLength);
    onChange(code);
    if (code.length === signInCodeLength && (restarts || code !== value)) {
      onComplete(code);
    }
  }

  return (
    <FieldFrame hideLabel label={label} error={error}>
      <View style={styles.field}>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: signInCodeLength }, (_, index) => {
            const awaited = focused && index === value.length;
            return (
              <FieldBox
                key={index}
                focused={awaited}
                invalid={!!error}
                style={styles.cell}
              >
                {awaited ? (
                  <View style={styles.caret} />
                ) : (
                  <Text
                    variant="title"
                    maxFontSizeMultiplier={fontScales.large}
                  >
                    {value[index]}
                  </Text>
                )}
              </FieldBox>
            );
          })}
        </View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selectionColor="transparent"
          value={value}
          onChangeText={change}
          style={styles.input}
          {...input}
          {...focusHandlers}
        />
      </View>
    </FieldFrame>
  );
};

const useStyles = makeStyles(colors => ({
  field: { marginBottom: spacing.xs },
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  caret: { width: 2, height: 22, backgroundColor: colors.brand },
  // iOS sends no touches to a view that is fully transparent.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: typography.entry.fontSize,
  },
}));
