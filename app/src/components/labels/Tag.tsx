import type { ReactElement } from 'react';
import { makeStyles, radius, spacing } from '../../theme';
import { Text } from '../Text';

type Props = { label: string; highlighted?: boolean };

export const Tag = ({ label, highlighted }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Text
      variant="meta"
      bold={highlighted}
      numberOfLines={1}
      style={[styles.tag, highlighted && styles.highlighted]}
    >
      {label}
    </Text>
  );
};

const useStyles = makeStyles(colors => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3.5,
    borderRadius: radius.tag,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  highlighted: { backgroundColor: colors.match },
}));
