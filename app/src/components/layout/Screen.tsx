import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme';

type Props = {
  maxWidth?: number;
  /** Decoration drawn behind everything, from edge to edge. */
  backdrop?: ReactNode;
  children: ReactNode;
};

/** The bottom inset is left to whatever comes last: a list, a scrolling body or a footer. */
export const Screen = ({
  maxWidth,
  backdrop,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Edge-to-edge Android no longer resizes the window, so it needs padding as iOS does.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop && (
        <View aria-hidden style={styles.backdrop}>
          {backdrop}
        </View>
      )}
      <View
        style={[
          styles.content,
          { maxWidth, paddingTop: top, paddingLeft: left, paddingRight: right },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1, width: '100%', alignSelf: 'center' },
}));
