import { errorsIn, joinAgencySchema, newAgencySchema } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Field,
  IconTile,
  SectionTabs,
  Text,
  TopBar,
} from '../../components';
import { useFields } from '../../hooks';
import { AuthPage } from './components/AuthPage';
import { useOnboardingApi } from './useOnboardingApi';

const ways = ['create', 'join'] as const;

const SetUpScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { createAgency, joinAgency, signOut } = useOnboardingApi();
  const [way, setWay] = useState<(typeof ways)[number]>('create');
  const creating = way === 'create';
  const form = useFields({ memberName: '', name: '', inviteCode: '' }, values =>
    errorsIn(creating ? newAgencySchema : joinAgencySchema, values),
  );
  const save = (): Promise<void> =>
    form.submit(creating ? createAgency : joinAgency);

  return (
    <AuthPage bar={<TopBar />}>
      <IconTile icon="office-building-outline" size={64} />
      <Text role="heading" variant="hero">
        {t('auth.setUp.title')}
      </Text>
      <Field
        kind="name"
        autoComplete="name"
        label={t('auth.setUp.yourName')}
        {...form.text('memberName', creating ? 'name' : 'inviteCode')}
      />
      <SectionTabs
        flush
        tabs={ways.map(key => ({ key, label: t(`auth.setUp.${key}.tab`) }))}
        active={way}
        onChange={setWay}
      />
      <Field
        key={way}
        kind={creating ? 'name' : 'verbatim'}
        autoCapitalize={creating ? 'words' : 'characters'}
        enterKeyHint="go"
        label={t(`auth.setUp.${way}.field`)}
        hint={t(`auth.setUp.${way}.hint`)}
        {...form.text(creating ? 'name' : 'inviteCode')}
        onSubmitEditing={save}
      />
      {form.message ? <Banner hue="bad" message={form.message} /> : null}
      <Button
        label={t(`auth.setUp.${way}.save`)}
        busy={form.busy}
        onPress={save}
      />
      <Button
        variant="quiet"
        label={t('auth.setUp.useAnotherEmail')}
        onPress={signOut}
      />
    </AuthPage>
  );
};

export default SetUpScreen;
