import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '..';
import { useAppSelector, type Read } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import {
  selectAttentionCount,
  selectHoldUp,
  selectOnline,
} from '../../redux/selectors';
import { spacing } from '../../theme';

type Props = {
  /** The read behind the content on show, whose failure is reported here. */
  read?: Read<unknown>;
  /** For a screen that says it is offline in its own words. */
  hideOffline?: boolean;
};

/** Goes under a screen's head. It is empty unless something needs the user, failed to refresh or is offline. */
export const SyncBanner = ({
  read,
  hideOffline,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const online = useAppSelector(selectOnline);
  const count = useAppSelector(selectAttentionCount);
  const hasConflict = useAppSelector(
    ({ outbox }) => outbox.conflicts.length > 0,
  );
  const holdUp = useAppSelector(selectHoldUp);

  if (count > 0) {
    const action = { label: t('sync.review'), onPress: () => open('Sync') };
    return (
      <Banner
        style={styles.banner}
        hue="amber"
        icon="sync-alert"
        message={
          hasConflict && count === 1
            ? t('sync.conflict.title')
            : t('sync.needsAttention', { count })
        }
        action={action}
      />
    );
  }
  if (!online && !hideOffline) {
    return (
      <Banner
        style={styles.banner}
        icon="cloud-off-outline"
        message={t('sync.offline')}
      />
    );
  }
  if (online && holdUp) {
    return (
      <Banner
        style={styles.banner}
        hue="amber"
        icon="cloud-alert-outline"
        message={holdUp}
        detail={t('sync.heldUp')}
      />
    );
  }
  if (read?.status === 'failed' && read.problem) {
    const action = { label: t('common.retry'), onPress: read.reload };
    return (
      <Banner
        style={styles.banner}
        hue="bad"
        message={t('sync.refreshFailed')}
        detail={read.problem.message}
        action={action}
      />
    );
  }
  return null;
};

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
