import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, sizes, spacing, type Hue } from '../../theme';
import type { IconName } from '../Icon';
import { IconTile } from '../labels/IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = {
  icon: IconName;
  hue: Hue;
  title: ReactNode;
  subtitle?: string;
  /** The last of a run has no line leading on from it. */
  last?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

export const TimelineItem = ({
  icon,
  hue,
  title,
  subtitle,
  last,
  onPress,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  const words = (
    <View style={styles.words}>
      <Text>{title}</Text>
      {subtitle ? (
        <Text variant="meta" color="inkSoft">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View style={styles.item}>
      <View style={styles.track}>
        <IconTile round icon={icon} hue={hue} size={32} />
        {!last && <View style={styles.link} />}
      </View>
      <View style={[styles.content, !!children && styles.roomy]}>
        {onPress ? <Touchable onPress={onPress}>{words}</Touchable> : words}
        {children}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  item: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  link: {
    flex: 1,
    width: 2,
    marginVertical: 3,
    borderRadius: 1,
    backgroundColor: colors.line,
  },
  content: { flex: 1, paddingBottom: spacing.sm },
  roomy: { paddingBottom: spacing.lg },
  words: { minHeight: sizes.touchTarget, paddingBottom: spacing.xs },
}));
