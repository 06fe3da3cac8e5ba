import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Row, RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectAgency, selectOnline } from '../../../redux/selectors';
import { useDownload } from '../../files/useDownload';
import { ExportMenu } from './ExportMenu';

export const ExportRows = (): ReactElement => {
  const { t } = useTranslation();
  const agency = useAppSelector(selectAgency);
  const online = useAppSelector(selectOnline);
  const { download, busy } = useDownload();
  const [choosing, setChoosing] = useState(false);

  return (
    <View>
      <SectionLabel label={t('imports.export.title')} />
      <RowGroup>
        <Row
          chevron
          icon="file-table-outline"
          hue="good"
          title={t('imports.export.csv')}
          subtitle={t('imports.export.csvDetail')}
          disabled={!online}
          onPress={() => setChoosing(true)}
        />
        <Row
          chevron={!busy}
          icon="folder-zip-outline"
          hue="amber"
          title={t('imports.export.agency')}
          subtitle={t('imports.export.agencyDetail')}
          disabled={!online || busy}
          onPress={() => download('exportAgency', {}, `${agency.name}.zip`)}
        >
          {busy && <ProgressBar label={t('privacy.exporting')} />}
        </Row>
      </RowGroup>
      <ExportMenu
        criteria={{ q: '' }}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
};
