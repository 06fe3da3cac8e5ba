import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useRead } from '../../hooks';
import { usePolling } from '../../hooks/usePolling';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { ImportOutcomes } from './components/ImportOutcomes';
import { ImportStatus } from './components/ImportStatus';
import { UndoImport } from './components/UndoImport';

const pollIntervalMs = 700;

const ImportScreen = ({
  route: { params },
}: ScreenProps<'Import'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = useRead('getImport', { params });
  const { data: run, reload } = read;
  const isUndone = run?.status === 'undoing' || run?.status === 'undone';

  usePolling(
    read,
    pollIntervalMs,
    run?.status === 'running' || run?.status === 'undoing',
  );

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('imports.import')} onBack={back} />
      <SyncBanner read={run && read} />
      <ScrollBody>
        {run ? (
          <>
            <ImportStatus run={run} />
            {run.status === 'failed' && (
              <Banner hue="bad" message={run.failure ?? ''} />
            )}
            <ImportOutcomes run={run} isUndone={isUndone} />
            {!isUndone && run.created + run.updated + run.waiting > 0 && (
              <UndoImport run={run} onStarted={reload} />
            )}
          </>
        ) : (
          <ReadFallback read={read} errorTitle={t('imports.loadFailed')} />
        )}
      </ScrollBody>
    </Screen>
  );
};

export default ImportScreen;
