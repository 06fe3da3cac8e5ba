import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { useWideWindow } from '../hooks/useWideWindow';
import { Logo } from '../Logo';
import { Text } from '../Text';

type Props = {
  title?: string;
  /** The form for a tab's first screen: the mark and a large title. */
  tab?: boolean;
  onBack?: () => void;
  onClose?: () => void;
  /** One round action on a tab; up to two icon buttons elsewhere. */
  children?: ReactNode;
};

export const TopBar = ({
  title,
  tab,
  onBack,
  onClose,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const railShowsMark = useWideWindow();

  if (tab) {
    return (
      <View style={styles.tabBar}>
        {!railShowsMark && <Logo />}
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {children}
      </View>
    );
  }

  // Sides of equal width keep the title in the middle.
  const side = {
    minWidth:
      sizes.touchTarget * Math.max(1, Children.toArray(children).length),
  };
  return (
    <View style={styles.bar}>
      <View style={[styles.start, side]}>
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={() => onBack()}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={() => onClose()}
          />
        )}
      </View>
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="lead" centered numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={[styles.end, side]}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  tabBar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
  },
  bar: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  start: { flexDirection: 'row' },
  end: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
