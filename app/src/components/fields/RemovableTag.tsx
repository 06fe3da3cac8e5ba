import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { Icon } from '../Icon';
import { keepFocusProps } from '../platformProps';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props = { label: string; onRemove: () => void };

export const RemovableTag = ({ label, onRemove }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.removeNamed', { name: label })}
      onPress={onRemove}
      style={styles.target}
      {...keepFocusProps}
    >
      <View style={styles.tag}>
        <Text variant="meta" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="close" size={15} />
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(colors => ({
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  tag: {
    minHeight: 30,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radius.tag,
    backgroundColor: colors.well,
  },
  label: { flexShrink: 1 },
}));
