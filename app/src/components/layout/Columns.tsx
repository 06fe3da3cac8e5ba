import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { useLargeText } from '../hooks/useLargeText';

type Props = { gap?: number; children: ReactNode };

/** Fields or buttons side by side in equal widths, which stack under large text. */
export const Columns = ({
  gap = spacing.md,
  children,
}: Props): ReactElement => {
  const sideBySide = !useLargeText();
  return (
    <View style={[sideBySide && styles.row, { gap }]}>
      {Children.map(children, child =>
        child ? <View style={sideBySide && styles.column}>{child}</View> : null,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
