import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { makeStyles, radius, sizes, spacing } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { useBottomInset } from '../hooks/useBottomInset';
import { useWideWindow } from '../hooks/useWideWindow';
import { FormScrollView } from '../layout/FormScrollView';
import { scrollKeyboardProps } from '../platformProps';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { useDragToClose } from './useDragToClose';

export type SheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Before the title: an avatar or an icon tile. */
  leading?: ReactNode;
  /** Between the title and the close button. */
  trailing?: ReactNode;
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Set to false when the child is a `List`. Render such a sheet outside any scroll view: on iOS the list would count as nested. */
  scroll?: boolean;
  /** Keeps one height, so that the sheet does not jump as a search narrows its content. */
  tall?: boolean;
  children?: ReactNode;
};

const Panel = ({
  onClose,
  title,
  subtitle,
  leading,
  trailing,
  header,
  footer,
  scroll = true,
  tall,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWideWindow();
  const paddingBottom = useBottomInset(spacing.md);
  const drag = useDragToClose(onClose);

  return (
    <Animated.View
      style={[
        styles.panel,
        tall && styles.tall,
        wide
          ? styles.floating
          : { paddingBottom, transform: [{ translateY: drag.offset }] },
      ]}
    >
      <View {...(wide ? undefined : drag.handlers)}>
        {!wide && <View style={styles.grabber} />}
        <View style={styles.head}>
          {leading}
          <View style={styles.titles}>
            <Text
              selectable={false}
              role="heading"
              aria-level={2}
              variant="heading"
              numberOfLines={3}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text selectable={false} variant="meta" color="inkSoft">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <View style={styles.headActions}>
            {trailing}
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={() => onClose()}
            />
          </View>
        </View>
      </View>
      {header ? <View style={styles.header}>{header}</View> : null}
      {scroll ? (
        <FormScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          {...scrollKeyboardProps}
        >
          {children}
        </FormScrollView>
      ) : (
        children
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
};

export const Sheet = ({ visible, ...panel }: SheetProps): ReactElement => {
  const wide = useWideWindow();
  return (
    <Overlay
      visible={visible}
      label={panel.title}
      onClose={panel.onClose}
      width={wide ? sizes.wideSheet : undefined}
    >
      <Panel {...panel} />
    </Overlay>
  );
};

const useStyles = makeStyles(colors => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: { height: 640 },
  floating: {
    paddingVertical: spacing.md,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  grabber: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  titles: { flex: 1 },
  headActions: { flexDirection: 'row', alignItems: 'center' },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
}));
