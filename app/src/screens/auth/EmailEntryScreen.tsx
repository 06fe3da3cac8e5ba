import { accountEmailSchema, errorsIn } from '@deskhand/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createApi } from '../../api/createApi';
import {
  Banner,
  Button,
  CardsDrawing,
  Field,
  LinkButton,
  Logo,
  Text,
  useKeyboardHeight,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useFields } from '../../hooks';
import type { AuthParams } from '../../navigation/types';
import { serverAddress } from '../../services/session/serverAddress';
import { spacing } from '../../theme';
import { AuthPage } from './components/AuthPage';
import { SoftDiscs } from './components/SoftDiscs';
import { readServerAddress } from './readServerAddress';

type Props = NativeStackScreenProps<AuthParams, 'SignIn'>;

const EmailEntryScreen = ({ navigation }: Props): ReactElement => {
  const { t } = useTranslation();
  const { session, changeSession } = useSession();
  const typing = useKeyboardHeight() > 0;
  const [choosingServer, setChoosingServer] = useState(!session.serverUrl);
  const form = useFields({ email: '', server: session.serverUrl }, values => ({
    ...(choosingServer &&
      !readServerAddress(values.server) && { server: t('auth.serverInvalid') }),
    ...errorsIn(accountEmailSchema, values),
  }));

  const signIn = (): Promise<void> =>
    form.submit(async values => {
      const serverUrl =
        (choosingServer && readServerAddress(values.server)) ||
        session.serverUrl;
      const { email } = accountEmailSchema.parse(values);
      const { delivery } = await createApi({ serverUrl }).call('requestCode', {
        body: { email },
      });
      changeSession({ serverUrl, token: null, membership: null });
      navigation.navigate('Code', { email, delivery });
    });

  return (
    <AuthPage backdrop={<SoftDiscs />}>
      <View style={styles.welcome}>
        <Logo size={typing ? 56 : 80} />
        <View style={styles.name}>
          <Text role="heading" variant="hero" centered>
            {t('common.appName')}
          </Text>
          <Text variant="entry" color="inkSoft" centered>
            {t('auth.tagline')}
          </Text>
        </View>
        {!typing && (
          <CardsDrawing
            stages={[
              t('auth.drawing.first'),
              t('auth.drawing.second'),
              t('auth.drawing.third'),
            ]}
          />
        )}
      </View>
      {session.wasSignedOut && (
        <Banner icon="logout" message={t('auth.signedOut')} />
      )}
      {choosingServer && (
        <Field
          kind="url"
          icon="server-outline"
          label={t('auth.server')}
          placeholder={t('auth.serverExample')}
          {...form.text('server', 'email')}
        />
      )}
      <Field
        kind="email"
        icon="email-outline"
        autoComplete="email"
        enterKeyHint="go"
        label={t('auth.workEmail')}
        {...form.text('email')}
        onSubmitEditing={signIn}
      />
      {form.message ? <Banner hue="bad" message={form.message} /> : null}
      <Button label={t('auth.signIn')} busy={form.busy} onPress={signIn} />
      <Text color="inkSoft" centered>
        {t('auth.howItWorks')}
      </Text>
      <View style={styles.foot}>
        <Text variant="meta" color="inkSoft" centered>
          {t('auth.newHere')}
        </Text>
        {serverAddress.changeable && !choosingServer && (
          <LinkButton
            small
            label={t('auth.changeServer')}
            onPress={() => setChoosingServer(true)}
          />
        )}
      </View>
    </AuthPage>
  );
};

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.lg,
    paddingBottom: spacing.md,
  },
  name: { gap: spacing.xs, marginBottom: spacing.md },
  foot: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xxxl,
  },
});

export default EmailEntryScreen;
