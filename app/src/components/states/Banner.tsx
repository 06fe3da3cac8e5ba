import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  inkOf,
  radius,
  spacing,
  washOf,
  useTheme,
  type Hue,
} from '../../theme';
import type { Action } from '../action';
import { LinkButton } from '../buttons/LinkButton';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = {
  message: string;
  detail?: string;
  hue?: Hue;
  icon?: IconName;
  action?: Omit<Action, 'icon'>;
  style?: StyleProp<ViewStyle>;
};

const ICONS: Partial<Record<Hue, IconName>> = {
  amber: 'alert',
  bad: 'alert-circle',
  good: 'check-circle',
};

export const Banner = ({
  message,
  detail,
  hue = 'slate',
  icon,
  action,
  style,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const ink = inkOf(hue);
  useAnnouncement(message);

  return (
    <View
      style={[styles.banner, { backgroundColor: colors[washOf(hue)] }, style]}
    >
      <Icon name={icon ?? ICONS[hue] ?? 'information-outline'} color={ink} />
      <View
        accessible
        role={hue === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.words}
      >
        <Text variant="strong" color={ink}>
          {message}
        </Text>
        {detail ? (
          <Text variant="meta" color={ink}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && <LinkButton color={ink} {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: 10 },
});
