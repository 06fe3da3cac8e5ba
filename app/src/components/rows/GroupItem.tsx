import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';

type Props = { first: boolean; last: boolean; children: ReactNode };

/** One slice of a card, so that the items of a virtualised list look like a `RowGroup`. */
export const GroupItem = ({ first, last, children }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.item, first && styles.first, last && styles.last]}>
      {children}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  item: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: 'hidden',
  },
}));
