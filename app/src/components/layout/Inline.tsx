import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & { gap?: number };

/** A line of tags, pills or meta items that wraps when it runs out of room. */
export const Inline = ({ gap = 6, style, ...rest }: Props): ReactElement => (
  <View style={[styles.line, { columnGap: gap }, style]} {...rest} />
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: 6,
  },
});
