import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  makeStyles,
  radius,
  shadows,
  sizes,
  spacing,
  useTheme,
  type ColorToken,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

const INKS = {
  solid: 'onBrand',
  danger: 'onBrand',
  outline: 'brandInk',
  tint: 'brandInk',
  quiet: 'brandInk',
  quietDanger: 'badInk',
} satisfies Record<string, ColorToken>;

export type ButtonVariant = keyof typeof INKS;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  busy?: boolean;
};

export const Button = ({
  label,
  variant = 'solid',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement => {
  const { colors } = useTheme();
  const styles = useStyles();
  const activeStyles = useActiveStyles();
  const ink = disabled ? 'inkSoft' : INKS[variant];
  const bare = variant === 'quiet' || variant === 'quietDanger';

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        disabled && (bare ? styles.faded : styles.disabled),
        style,
      ]}
      activeStyle={activeStyles[variant]}
      {...rest}
    >
      <View style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={18} color={ink} />}
        <Text variant="strong" color={ink} centered style={styles.label}>
          {label}
        </Text>
      </View>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={colors[ink]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  solid: {
    ...shadows.mainButton,
    minHeight: sizes.control,
    backgroundColor: colors.brand,
  },
  danger: { minHeight: sizes.control, backgroundColor: colors.badInk },
  outline: {
    minHeight: sizes.control,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.card,
  },
  tint: { backgroundColor: colors.brandWash },
  quiet: {},
  quietDanger: {},
  faded: { opacity: 0.7 },
  disabled: {
    opacity: 0.7,
    boxShadow: 'none',
    borderColor: colors.line,
    backgroundColor: colors.line,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
}));

const useActiveStyles = makeStyles(colors => ({
  solid: { backgroundColor: colors.brandPress },
  danger: { opacity: 0.85 },
  outline: { backgroundColor: colors.brandWash },
  tint: { opacity: 0.85 },
  quiet: { backgroundColor: colors.brandWash },
  quietDanger: { backgroundColor: colors.badWash },
}));
