import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  makeStyles,
  sizes,
  spacing,
  type ColorToken,
  type Hue,
  type TextVariant,
} from '../../theme';
import { useLargeText } from '../hooks/useLargeText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../labels/IconTile';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

export type RowProps = TouchableProps & {
  title: ReactNode;
  titleVariant?: TextVariant;
  titleColor?: ColorToken;
  subtitle?: ReactNode;
  /** Cuts the title and subtitle short; by default they wrap. */
  numberOfLines?: number;
  /** Drawn bare, or on a tile when there is a `hue`. */
  icon?: IconName;
  hue?: Hue;
  leading?: ReactNode;
  value?: string;
  /** Shown at the end, or below the subtitle under large text. */
  pill?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end, kept outside the row's button. */
  action?: ReactNode;
  chevron?: boolean;
  selected?: boolean;
};

export const Row = ({
  title,
  titleVariant = 'strong',
  titleColor,
  subtitle,
  numberOfLines,
  icon,
  hue,
  leading,
  value,
  pill,
  trailing,
  action,
  chevron,
  selected,
  style,
  children,
  ...touch
}: RowProps): ReactElement => {
  const styles = useStyles();
  const isPillBelow = useLargeText() && Boolean(pill);
  const rowStyle = [
    styles.row,
    !!subtitle && styles.tall,
    !!children && styles.topAligned,
    !!action && styles.beforeAction,
    touch.disabled && styles.disabled,
    style,
  ];

  const valueText = value ? (
    <Text variant="meta" color="inkSoft" style={styles.value}>
      {value}
    </Text>
  ) : null;

  const content = (
    <>
      {leading}
      {icon &&
        (hue ? (
          <IconTile icon={icon} hue={hue} size={34} />
        ) : (
          <Icon name={icon} />
        ))}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <Text
            style={styles.words}
            variant={titleVariant}
            color={titleColor}
            numberOfLines={numberOfLines}
          >
            {title}
          </Text>
          {/* Up here, the value leaves the full width to what is below. */}
          {!!children && valueText}
        </View>
        {subtitle ? (
          <Text variant="meta" color="inkSoft" numberOfLines={numberOfLines}>
            {subtitle}
          </Text>
        ) : null}
        {isPillBelow && <View style={styles.pillBelow}>{pill}</View>}
        {children ? <View style={styles.extra}>{children}</View> : null}
      </View>
      {!children && valueText}
      {!isPillBelow && pill}
      {trailing}
      {chevron && <Icon name="chevron-right" style={styles.chevron} />}
    </>
  );

  return (
    <View style={[styles.line, selected && styles.selected]}>
      {touch.onPress ? (
        <Touchable
          feedback="tint"
          style={rowStyle}
          activeStyle={selected ? styles.selected : undefined}
          {...touch}
        >
          {content}
        </Touchable>
      ) : (
        <View style={rowStyle} {...touch}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  line: { flexDirection: 'row' },
  row: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.sm,
  },
  tall: { paddingVertical: 11 },
  topAligned: { alignItems: 'flex-start', paddingVertical: spacing.cardY },
  beforeAction: { paddingRight: spacing.sm },
  selected: { backgroundColor: colors.brandWash },
  disabled: { opacity: 0.6 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  words: { flex: 1, minWidth: 0 },
  pillBelow: { flexDirection: 'row', marginTop: spacing.xs },
  extra: { marginTop: 6, gap: 6 },
  value: { maxWidth: '45%', textAlign: 'right' },
  chevron: { marginLeft: -spacing.sm },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 10 },
}));
