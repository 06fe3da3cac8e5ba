import { errorsIn, profilePatchSchema } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components';
import { ConnectionNeeded, FormScreen } from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useFields } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectMe } from '../../redux/selectors';

const ProfileFormScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { back } = useScreens();
  const { name, signature } = useAppSelector(selectMe);
  const form = useFields({ name, signature }, values =>
    errorsIn(profilePatchSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async () => {
      await call('updateProfile', { body: form.changes });
      back();
    });

  return (
    <FormScreen
      title={t('profile.edit')}
      form={form}
      saveLabel={t('profile.save')}
      onSave={save}
    >
      <ConnectionNeeded />
      <Field
        kind="name"
        label={t('profile.name')}
        {...form.text('name', 'signature')}
      />
      <Field
        multiline
        label={t('profile.signature')}
        hint={t('profile.signatureHint')}
        onShortcutSubmit={save}
        {...form.text('signature')}
      />
    </FormScreen>
  );
};

export default ProfileFormScreen;
