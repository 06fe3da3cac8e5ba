import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, type TextInput, type TextStyle } from 'react-native';
import { Text, TextEntry, type TextEntryProps } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectTeam } from '../../../redux/selectors';
import { makeStyles, sizes, typography } from '../../../theme';
import { MentionSpans } from './MentionSpans';

/** A textarea has one colour, so its text is clear and a coloured copy wraps and scrolls under it. */
export const NoteInput = ({
  ref,
  style,
  autoFocus,
  ...rest
}: TextEntryProps): ReactElement => {
  const styles = useStyles();
  const team = useAppSelector(selectTeam);
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  const [scrolled, setScrolled] = useState(0);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  // An effect runs after a closing menu restores focus to its button; the `autoFocus` attribute runs before.
  useEffect(() => {
    if (autoFocus && input.current) {
      input.current.focus();
      input.current.selectionStart = input.current.value.length;
    }
  }, [autoFocus]);

  return (
    <View style={styles.frame}>
      <Text
        aria-hidden
        variant="entry"
        style={[styles.copy, { top: -scrolled }]}
      >
        <MentionSpans
          body={rest.value ?? ''}
          members={team}
          mentionStyle={styles.mention}
        />
      </Text>
      <TextEntry
        multiline
        {...rest}
        ref={input}
        onScroll={() => setScrolled(input.current?.scrollTop ?? 0)}
        style={[style, styles.input]}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  copy: {
    position: 'absolute',
    width: '100%',
    paddingVertical: (sizes.control - typography.entry.lineHeight) / 2,
  },
  // A stroke looks bold without changing where lines break.
  mention: { WebkitTextStrokeWidth: '0.7px' } as TextStyle,
  input: {
    position: 'relative',
    color: 'transparent',
    caretColor: colors.brand,
    scrollbarWidth: 'none',
  } as TextStyle,
}));
