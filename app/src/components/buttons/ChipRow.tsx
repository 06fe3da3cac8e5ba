import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useWideWindow } from '../hooks/useWideWindow';

type Props = {
  /** Wraps inside a form, card or sheet, instead of scrolling from edge to edge. */
  wrap?: boolean;
  children: ReactNode;
};

export const ChipRow = ({ wrap, children }: Props): ReactElement => {
  // A mouse wheel cannot scroll sideways, so wide windows always wrap.
  const wide = useWideWindow();
  if (wrap || wide) {
    return (
      <View style={[styles.chips, styles.wrapping, !wrap && styles.gutter]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.chips, styles.gutter]}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  gutter: { paddingHorizontal: spacing.gutter },
});
