import type { FeedFilter } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { useDownload } from '../../files/useDownload';

const sheets = [
  { sheet: 'counts', route: 'exportActivityCounts', icon: 'table' },
  { sheet: 'activity', route: 'exportActivity', icon: 'format-list-bulleted' },
] as const;

export const ExportAction = ({
  query,
}: {
  query: FeedFilter;
}): ReactElement => {
  const { t } = useTranslation();
  const { download, busy } = useDownload();
  const online = useAppSelector(selectOnline);
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <IconButton
        icon="tray-arrow-down"
        label={t('activity.export.title')}
        onPress={() => setChoosing(true)}
      />
      <MenuSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('activity.export.title')}
        items={sheets.map(({ sheet, route, icon }) => ({
          icon,
          label: t(`activity.export.${sheet}`),
          detail: online ? undefined : t('common.needsConnection'),
          disabled: busy || !online,
          onPress: () =>
            download(
              route,
              { query },
              `${sheet} ${query.from} to ${query.to}.csv`,
            ),
        }))}
      />
    </>
  );
};
