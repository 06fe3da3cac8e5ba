import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import {
  selectAttentionCount,
  selectIsManager,
  selectUnsyncedCount,
} from '../../../redux/selectors';
import { AppearanceRow } from '../../profile/components/AppearanceRow';
import { NotificationsRow } from './NotificationsRow';

export const AppRows = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const isManager = useAppSelector(selectIsManager);
  const unsynced = useAppSelector(selectUnsyncedCount);
  const needsAttention = useAppSelector(selectAttentionCount) > 0;

  return (
    <View>
      <SectionLabel label={t('more.app')} />
      <RowGroup>
        <AppearanceRow />
        <NotificationsRow />
        <Row
          chevron
          icon={needsAttention ? 'sync-alert' : 'sync'}
          hue={needsAttention ? 'amber' : 'slate'}
          title={t('sync.title')}
          value={
            needsAttention
              ? t('more.needsALook')
              : t('more.unsynced', { count: unsynced })
          }
          onPress={() => open('Sync')}
        />
        <Row
          chevron
          icon="swap-vertical"
          hue="slate"
          title={t(isManager ? 'imports.title' : 'imports.import')}
          onPress={() => open('ImportExport')}
        />
        <Row
          chevron
          icon="call-merge"
          hue="slate"
          title={t('merge.list.title')}
          onPress={() => open('Duplicates')}
        />
        <Row
          chevron
          icon="delete-restore"
          hue="slate"
          title={t('more.recentlyDeleted')}
          onPress={() => open('RecentlyDeleted')}
        />
        <Row
          chevron
          icon="information-outline"
          hue="slate"
          title={t('more.about.title')}
          onPress={() => open('About')}
        />
      </RowGroup>
    </View>
  );
};
