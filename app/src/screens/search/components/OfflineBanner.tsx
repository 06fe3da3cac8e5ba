import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectRecords } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { listCachedRecords } from '../../../hooks/search/searchDevice';

type Props = { onRetry: () => void };

export const OfflineBanner = memo(({ onRetry }: Props): ReactElement => {
  const { t } = useTranslation();
  const count = useAppSelector(
    state => listCachedRecords(selectRecords(state)).length,
  );
  return (
    <Banner
      icon="cloud-off-outline"
      message={t('search.offline')}
      detail={t('search.offlineDetail', { count })}
      action={{ label: t('common.retry'), onPress: onRetry }}
      style={styles.banner}
    />
  );
});

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
  },
});
