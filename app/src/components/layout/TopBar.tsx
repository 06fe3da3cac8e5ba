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
  /** One round action on a tab; up to three icon buttons elsewhere. */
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

  const extraActionCount = Math.max(0, Children.toArray(children).length - 1);
  return (
    <View style={styles.bar}>
      <View style={styles.start}>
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
      <View
        style={[styles.spacer, { width: sizes.touchTarget * extraActionCount }]}
      />
      <View style={styles.centeredTitle}>
        {title ? (
          <Text role="heading" variant="lead" centered numberOfLines={1}>
            {title}
          </Text>
        ) : null}
      </View>
      <View style={styles.end}>{children}</View>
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
  centeredTitle: { flexGrow: 1, flexShrink: 1 },
  // Balances the actions to centre the title, and collapses before the title is truncated.
  spacer: { flexShrink: 10_000 },
  start: { minWidth: sizes.touchTarget, flexDirection: 'row' },
  end: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
});
