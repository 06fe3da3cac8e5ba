import {
  duplicateChoices,
  findMappingGap,
  type SheetChoices,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  FileRow,
  FooterBar,
  RowGroup,
  Screen,
  ScrollBody,
  SelectField,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useServerAction } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { sizes } from '../../theme';
import { Forecast } from './components/Forecast';
import { ReviewTabs } from './components/ReviewTabs';
import { useSheetReview } from './useSheetReview';

const SheetReviewScreen = ({
  route: { params },
}: ScreenProps<'SheetReview'>): ReactElement => {
  const { type, fileId, fileName } = params;
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { back, replace } = useScreens();
  const online = useAppSelector(selectOnline);
  const starting = useServerAction();
  const { read, draft, choose } = useSheetReview(type, fileId);
  const [duplicates, setDuplicates] =
    useState<SheetChoices['duplicates']>('fill');
  const topBar = (
    <TopBar title={t(`imports.review.titles.${type}`)} onClose={back} />
  );

  if (!draft) {
    return (
      <Screen maxWidth={sizes.form}>
        {topBar}
        <ScrollBody>
          {read.problem?.code === 'unreadable_file' ? (
            <EmptyState
              icon="file-alert-outline"
              hue="bad"
              title={t('imports.review.unreadable')}
              detail={read.problem.message}
              action={{
                label: t('imports.review.chooseAnother'),
                onPress: back,
              }}
            />
          ) : (
            <ReadFallback
              read={read}
              errorTitle={t('imports.review.unreadable')}
            />
          )}
        </ScrollBody>
      </Screen>
    );
  }

  const { id, sheet, sheetNames, mapping, forecast } = draft;
  const gap = findMappingGap(type, mapping);
  const start = async (): Promise<void> => {
    await call('runImport', {
      params: { id },
      body: { sheet, mapping, duplicates },
    });
    replace('Import', { id });
  };

  return (
    <Screen maxWidth={sizes.form}>
      {topBar}
      <SyncBanner read={read} />
      <ScrollBody>
        {!!fileName && (
          <RowGroup>
            <FileRow
              name={fileName}
              detail={t('imports.rows', { count: forecast.rows })}
            />
          </RowGroup>
        )}
        {sheetNames.length > 1 && (
          <SelectField
            label={t('imports.review.sheet')}
            hint={t('imports.review.sheetHint', { count: sheetNames.length })}
            options={sheetNames.map((label, index) => ({
              label,
              value: String(index),
            }))}
            value={String(sheet)}
            onChange={value => choose({ sheet: Number(value) })}
          />
        )}
        <Forecast forecast={forecast} outdated={read.status !== 'ready'} />
        {(forecast.duplicate > 0 || forecast.checked < forecast.rows) && (
          <SelectField
            label={t('imports.review.duplicates')}
            options={duplicateChoices.map(value => ({
              value,
              label: t(`imports.review.duplicateChoices.${value}`),
              detail: t(`imports.review.duplicateDetails.${value}`),
            }))}
            value={duplicates}
            onChange={setDuplicates}
          />
        )}
        <ReviewTabs
          type={type}
          draft={draft}
          onMap={changed => choose({ sheet, mapping: changed })}
        />
      </ScrollBody>
      <FooterBar>
        {!!gap && <Banner hue="amber" message={gap} />}
        <Button
          label={t('imports.review.start')}
          busy={starting.busy}
          disabled={!!gap || !online}
          onPress={() => starting.run(start)}
        />
      </FooterBar>
    </Screen>
  );
};

export default SheetReviewScreen;
