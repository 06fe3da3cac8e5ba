import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Badge } from '../labels/Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export type DockItem<Key extends string = string> = {
  key: Key;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badge?: number;
};

type Props = {
  item: DockItem;
  active: boolean;
  inRail: boolean;
  onPress: () => void;
};

export const DockTab = ({
  item,
  active,
  inRail,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { label, icon, activeIcon, badge = 0 } = item;
  const ink = active ? 'brandInk' : 'inkSoft';

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      aria-label={
        badge > 0 ? t('common.newCount', { label, count: badge }) : label
      }
      onPress={onPress}
      style={[
        styles.tab,
        inRail ? styles.inRail : styles.inDock,
        inRail && active && styles.tinted,
      ]}
    >
      <View style={styles.iconLine}>
        <Icon name={active ? activeIcon : icon} size={24} color={ink} />
        <Badge count={badge} style={styles.badge} />
      </View>
      <Text
        variant="micro"
        color={ink}
        bold={active}
        centered
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  tab: { justifyContent: 'center', gap: 3, borderRadius: radius.control },
  inDock: { flex: 1 },
  inRail: { minHeight: 60 },
  tinted: { backgroundColor: colors.brandWash },
  iconLine: { alignItems: 'center' },
  badge: { position: 'absolute', top: -6, left: '50%', marginLeft: 4 },
}));
