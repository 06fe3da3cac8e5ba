import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { ScreenRow } from '../../../navigation/ScreenRow';
import {
  selectAttentionCount,
  selectIsManager,
  selectUnsyncedCount,
} from '../../../redux/selectors';
import { AppearanceRow } from '../../profile/components/AppearanceRow';
import { NotificationsRow } from './NotificationsRow';

export const AppRows = (): ReactElement => {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const unsynced = useAppSelector(selectUnsyncedCount);
  const needsAttention = useAppSelector(selectAttentionCount) > 0;

  return (
    <View>
      <SectionLabel label={t('more.app')} />
      <RowGroup>
        <AppearanceRow />
        <NotificationsRow />
        <ScreenRow
          icon={needsAttention ? 'sync-alert' : 'sync'}
          hue={needsAttention ? 'amber' : 'slate'}
          title={t('sync.title')}
          value={
            needsAttention
              ? t('more.needsALook')
              : t('more.unsynced', { count: unsynced })
          }
          screen="Sync"
        />
        <ScreenRow
          icon="swap-vertical"
          hue="slate"
          title={t(isManager ? 'imports.title' : 'imports.import')}
          screen="ImportExport"
        />
        <ScreenRow
          icon="call-merge"
          hue="slate"
          title={t('merge.list.title')}
          screen="Duplicates"
        />
        <ScreenRow
          icon="delete-restore"
          hue="slate"
          title={t('more.recentlyDeleted')}
          screen="RecentlyDeleted"
        />
        <ScreenRow
          icon="information-outline"
          hue="slate"
          title={t('more.about.title')}
          screen="About"
        />
      </RowGroup>
    </View>
  );
};
