import type { Stage } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FooterBar,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../../components';
import { ReadFallback, SyncBanner } from '../../../components/connected';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useRead, useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline, selectStages } from '../../../redux/selectors';
import { sizes } from '../../../theme';
import { StageRow } from './StageRow';
import { StageSheet } from './StageSheet';

const StagesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { call } = useSyncEngine();
  const { run } = useServerAction();
  const read = useRead('listStages', {});
  const stages = useAppSelector(selectStages);
  const online = useAppSelector(selectOnline);
  // Each opening gets a new key, and so a fresh form.
  const [sheet, setSheet] = useState<{
    key: number;
    visible: boolean;
    stage?: Stage;
  }>({ key: 0, visible: false });
  const edit = (stage?: Stage): void =>
    setSheet({ key: sheet.key + 1, visible: true, stage });

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('stages.title')} onBack={back} />
      <SyncBanner read={read} />
      <ScrollBody onRefresh={read.reload}>
        <Text color="inkSoft">{t('stages.intro')}</Text>
        {stages.length === 0 ? (
          <ReadFallback read={read} errorTitle={t('stages.loadFailed')} />
        ) : (
          <RowGroup>
            {stages.map(stage => (
              <StageRow
                key={stage.id}
                stage={stage}
                stages={stages}
                readOnly={!online}
                onEdit={() => edit(stage)}
                onMove={order =>
                  run(() =>
                    call('updateStage', {
                      params: { id: stage.id },
                      body: { order },
                    }),
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </ScrollBody>
      <FooterBar>
        {!online && (
          <Text variant="meta" color="inkSoft" centered>
            {t('common.needsConnection')}
          </Text>
        )}
        <Button
          icon="plus"
          label={t('stages.add')}
          disabled={!online}
          onPress={() => edit()}
        />
      </FooterBar>
      <StageSheet
        key={sheet.key}
        stage={sheet.stage}
        visible={sheet.visible}
        onClose={() => setSheet(shown => ({ ...shown, visible: false }))}
      />
    </Screen>
  );
};

export default StagesScreen;
