import {
  useContext,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import {
  fonts,
  fontScales,
  getScaledFontStyle,
  makeStyles,
  sizes,
  typography,
  useTheme,
} from '../../theme';
import { ScrollIntoViewContext } from '../layout/ScrollIntoViewContext';
import { useAutoFocus } from './useAutoFocus';
import { useGrowingInput } from './useGrowingInput';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

const KEYBOARDS = {
  text: {},
  name: { ...VERBATIM, autoCapitalize: 'words' },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  number: { ...VERBATIM, inputMode: 'numeric' },
  url: { ...VERBATIM, inputMode: 'url' },
  search: { ...VERBATIM, enterKeyHint: 'search' },
  password: { ...VERBATIM, secureTextEntry: true },
  verbatim: VERBATIM,
} satisfies Record<string, TextInputProps>;

export type TextEntryProps = TextInputProps & {
  kind?: keyof typeof KEYBOARDS;
  /** Makes Return read "next" and call this, with the keyboard left open. */
  onNext?: () => void;
  /** Ctrl or Cmd with Enter, in a browser. */
  onShortcutSubmit?: () => void;
  ref?: Ref<TextInput>;
};

type KeyStroke = { key: string; ctrlKey?: boolean; metaKey?: boolean };

/** The bare input inside every field's box. */
export const TextEntry = ({
  kind = 'text',
  autoFocus,
  onNext,
  onShortcutSubmit,
  onKeyPress,
  onFocus,
  style,
  ref,
  ...rest
}: TextEntryProps): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  const nativeAutoFocus = useAutoFocus(input, autoFocus);
  useGrowingInput(input, rest.value);

  return (
    <TextInput
      ref={input}
      autoFocus={nativeAutoFocus}
      // Most fields describe other people, so the user's own details must not be offered.
      autoComplete="off"
      placeholderTextColor={colors.inkSoft}
      cursorColor={colors.brand}
      maxFontSizeMultiplier={fontScales.max}
      style={[
        styles.input,
        rest.multiline && styles.multiline,
        getScaledFontStyle(typography.entry, fontScales.max),
        style,
      ]}
      onFocus={event => {
        scrollIntoView?.(input.current);
        onFocus?.(event);
      }}
      onKeyPress={event => {
        const { key, ctrlKey, metaKey }: KeyStroke = event.nativeEvent;
        if (onShortcutSubmit && key === 'Enter' && (ctrlKey || metaKey)) {
          event.preventDefault();
          onShortcutSubmit();
        }
        onKeyPress?.(event);
      }}
      {...KEYBOARDS[kind]}
      {...(onNext && {
        ...keepFocusOnSubmit,
        enterKeyHint: 'next',
        onSubmitEditing: () => onNext(),
      })}
      {...rest}
    />
  );
};

// react-native-web knows only the older of these two props.
export const keepFocusOnSubmit = {
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

const useStyles = makeStyles(colors => ({
  // No line height: on iOS it pushes a single line off centre.
  input: {
    ...fonts.regular,
    fontSize: typography.entry.fontSize,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    padding: 0,
    color: colors.ink,
  },
  multiline: {
    lineHeight: typography.entry.lineHeight,
    paddingVertical: (sizes.control - typography.entry.lineHeight) / 2,
    textAlignVertical: 'top',
  },
}));
