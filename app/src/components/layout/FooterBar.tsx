import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, spacing } from '../../theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useWideWindow } from '../hooks/useWideWindow';
import { useToastClearance } from '../toast/useToastClearance';

type Props = { style?: StyleProp<ViewStyle>; children: ReactNode };

/** The last child of a `Screen`, pinned above the home bar or the keyboard. */
export const FooterBar = ({ style, children }: Props): ReactElement => {
  const styles = useStyles();
  const wide = useWideWindow();
  const paddingBottom = useBottomInset(spacing.md);
  const [height, setHeight] = useState(0);
  useToastClearance(height);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, wide && styles.wide, { paddingBottom }, style]}
    >
      {children}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  wide: { backgroundColor: colors.canvas },
}));
