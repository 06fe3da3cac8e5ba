import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionSheet, Row, RowGroup, SectionLabel } from '../../../components';
import { useAppearance } from '../../../context/ThemeContext';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import {
  selectAttentionCount,
  selectUnsyncedCount,
} from '../../../redux/selectors';
import { appearances } from '../../../theme';

export const AppRows = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { appearance, setAppearance } = useAppearance();
  const [choosingAppearance, setChoosingAppearance] = useState(false);
  const unsynced = useAppSelector(selectUnsyncedCount);
  const needsAttention = useAppSelector(selectAttentionCount) > 0;

  return (
    <View>
      <SectionLabel label={t('more.app')} />
      <RowGroup>
        <Row
          chevron
          icon="theme-light-dark"
          hue="slate"
          title={t('more.appearance')}
          value={t(`more.appearances.${appearance}`)}
          onPress={() => setChoosingAppearance(true)}
        />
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
          icon="delete-restore"
          hue="slate"
          title={t('more.recentlyDeleted')}
          onPress={() => open('RecentlyDeleted')}
        />
      </RowGroup>
      <OptionSheet
        visible={choosingAppearance}
        onClose={() => setChoosingAppearance(false)}
        title={t('more.appearance')}
        options={appearances.map(value => ({
          value,
          label: t(`more.appearances.${value}`),
        }))}
        value={appearance}
        onChange={setAppearance}
      />
    </View>
  );
};
