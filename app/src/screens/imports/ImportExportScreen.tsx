import { importLimits } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectIsManager, selectOnline } from '../../redux/selectors';
import { sizes, spacing } from '../../theme';
import { ExportRows } from './components/ExportRows';
import { PastImports } from './components/PastImports';
import { UploadCard } from './components/UploadCard';
import { typeIcons } from './icons';
import { usePickImport } from './usePickImport';

const importTypes = ['candidates', 'resumes', 'contacts', 'clients'] as const;

const ImportExportScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const online = useAppSelector(selectOnline);
  const isManager = useAppSelector(selectIsManager);
  const { pick, upload, cancel } = usePickImport();

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar
        title={t(isManager ? 'imports.title' : 'imports.import')}
        onBack={back}
      />
      <SyncBanner />
      <ScrollBody>
        <View>
          <SectionLabel label={t('imports.bringIn')} />
          {upload ? (
            <UploadCard upload={upload} onCancel={cancel} />
          ) : (
            <RowGroup>
              {importTypes.map(type => (
                <Row
                  key={type}
                  chevron
                  {...typeIcons[type]}
                  title={t(`imports.types.${type}`)}
                  subtitle={t(`imports.sources.${type}`)}
                  disabled={!online}
                  onPress={() => pick(type)}
                />
              ))}
            </RowGroup>
          )}
          <Text variant="meta" color="inkSoft" style={styles.footnote}>
            {online
              ? t('imports.assurance', importLimits)
              : t('common.needsConnection')}
          </Text>
        </View>
        {isManager && <ExportRows />}
        <PastImports />
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({ footnote: { marginTop: spacing.sm } });

export default ImportExportScreen;
