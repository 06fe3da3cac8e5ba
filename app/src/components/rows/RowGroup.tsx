import { Children, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, shadows } from '../../theme';
import { Divider } from '../layout/Divider';

/** Rows in one card, with a line between each child and the next. */
export const RowGroup = ({
  style,
  children,
  ...rest
}: ViewProps): ReactElement | null => {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <View style={[styles.group, style]} {...rest}>
      {rows.flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={index} />, row],
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  group: {
    ...shadows.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
