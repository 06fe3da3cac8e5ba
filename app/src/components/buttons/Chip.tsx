import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { chosenProps } from '../platformProps';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  selected?: boolean;
  icon?: IconName;
  /** Shows that a tap opens a choice. */
  chevron?: boolean;
};

export const Chip = ({
  label,
  selected,
  icon,
  chevron,
  style,
  ...rest
}: Props): ReactElement => {
  const styles = useStyles();
  const ink = selected ? 'onBrand' : 'inkSoft';
  return (
    <Touchable
      aria-label={label}
      style={[styles.target, rest.disabled && styles.disabled, style]}
      {...chosenProps(selected)}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text
          variant="label"
          color={ink}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {chevron && <Icon name="chevron-down" size={16} color={ink} />}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  target: {
    maxWidth: 260,
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
}));
