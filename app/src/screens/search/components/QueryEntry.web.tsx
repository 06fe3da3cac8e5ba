import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { View, type TextInput, type TextStyle } from 'react-native';
import { Text, TextEntry, type TextEntryProps } from '../../../components';
import { makeStyles } from '../../../theme';
import { QueryText } from './QueryText';

/** A browser's input has one colour, so its text is clear and a coloured copy lies under it. */
export const QueryEntry = ({ ref, ...rest }: TextEntryProps): ReactElement => {
  const styles = useStyles();
  const input = useRef<TextInput & HTMLInputElement>(null);
  const [scrolled, setScrolled] = useState(0);
  useImperativeHandle(ref, () => input.current as TextInput, []);

  const followScroll = (): void => setScrolled(input.current?.scrollLeft ?? 0);
  useEffect(followScroll, [rest.value]);

  return (
    <View style={styles.frame}>
      <Text
        aria-hidden
        variant="entry"
        style={[styles.copy, { left: -scrolled }]}
      >
        <QueryText typed={rest.value ?? ''} operatorStyle={styles.operator} />
      </Text>
      <TextEntry
        {...rest}
        ref={input}
        onScroll={followScroll}
        style={styles.input}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
  },
  copy: { position: 'absolute', whiteSpace: 'pre' } as TextStyle,
  // A stroke looks bold without making the copy wider than the input's own text.
  operator: { WebkitTextStrokeWidth: '0.7px' } as TextStyle,
  input: {
    position: 'relative',
    color: 'transparent',
    caretColor: colors.brand,
  } as TextStyle,
}));
