import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row, RowGroup } from '../../../components';
import { useRead } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';

export const FunnelRow = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const count = useRead('listQuietJobs', {}).data?.total ?? 0;

  return (
    <RowGroup>
      <Row
        chevron
        icon="filter-variant"
        hue="violet"
        title={t('activity.funnel.title')}
        pill={
          count > 0 && (
            <Pill hue="amber" label={t('activity.quiet.count', { count })} />
          )
        }
        onPress={() => open('Funnel')}
      />
    </RowGroup>
  );
};
