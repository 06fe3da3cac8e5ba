import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, shadows, spacing } from '../../theme';
import { chosenProps } from '../platformProps';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = TouchableProps & { selected?: boolean };

export const Card = ({ selected, style, ...rest }: Props): ReactElement => {
  const styles = useStyles();
  const look = [styles.card, selected && styles.selected, style];

  return rest.onPress ? (
    <Touchable
      style={look}
      activeStyle={!selected && styles.active}
      {...chosenProps(selected)}
      {...rest}
    />
  ) : (
    <View style={look} {...rest} />
  );
};

const useStyles = makeStyles(colors => ({
  card: {
    ...shadows.card,
    gap: spacing.sm,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.cardY,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.brand,
    backgroundColor: colors.brandWash,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
  active: { backgroundColor: colors.well },
}));
