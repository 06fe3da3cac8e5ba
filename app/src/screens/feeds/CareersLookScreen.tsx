import {
  errorsIn,
  feedSettingsPatchSchema,
  type FeedChoices,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Screen, ScrollBody, TopBar } from '../../components';
import {
  ConnectionNeeded,
  FormScreen,
  ReadFallback,
} from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useFields, useRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { LogoField } from './components/LogoField';
import { Swatches } from './components/Swatches';

const LookForm = ({
  logoFileId,
  color,
  intro,
  privacyUrl,
}: FeedChoices): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { back } = useScreens();
  const form = useFields({ logoFileId, color, intro, privacyUrl }, values =>
    errorsIn(feedSettingsPatchSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async () => {
      await call('updateFeedSettings', { body: form.changes });
      back();
    });

  return (
    <FormScreen
      title={t('feeds.look.title')}
      form={form}
      saveLabel={t('feeds.look.save')}
      onSave={save}
    >
      <ConnectionNeeded />
      <LogoField {...form.control('logoFileId')} />
      <Field
        kind="verbatim"
        autoCapitalize="characters"
        label={t('feeds.look.color')}
        hint={t('feeds.look.colorHint')}
        {...form.text('color', 'intro')}
      />
      <Swatches
        value={form.values.color}
        onChange={chosen => form.set('color', chosen)}
      />
      <Field
        multiline
        minLines={3}
        label={t('feeds.look.intro')}
        hint={t('feeds.look.introHint')}
        {...form.text('intro')}
      />
      <Field
        kind="url"
        placeholder="https://"
        label={t('feeds.look.privacyUrl')}
        hint={t('feeds.look.privacyHint')}
        onSubmitEditing={save}
        {...form.text('privacyUrl')}
      />
    </FormScreen>
  );
};

const CareersLookScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = useRead('getFeedSettings', {});
  return read.data ? (
    <LookForm {...read.data} />
  ) : (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('feeds.look.title')} onClose={back} />
      <ScrollBody>
        <ReadFallback read={read} errorTitle={t('feeds.loadFailed')} />
      </ScrollBody>
    </Screen>
  );
};

export default CareersLookScreen;
