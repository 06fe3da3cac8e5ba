import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createApi } from '../../api/createApi';
import {
  Button,
  CodeField,
  IconTile,
  LinkButton,
  ProgressBar,
  Span,
  Text,
  TopBar,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useFields, useServerAction } from '../../hooks';
import type { AuthParams } from '../../navigation/types';
import { spacing } from '../../theme';
import { AuthPage } from './components/AuthPage';
import { deviceName } from '../../services/device/deviceName';
import { useCountdown } from './useCountdown';

type Props = NativeStackScreenProps<AuthParams, 'Code'>;

const resendAfterSeconds = 30;

const CodeScreen = ({ navigation, route }: Props): ReactElement => {
  const { t } = useTranslation();
  const { email, delivery } = route.params;
  const {
    session: { serverUrl },
    changeSession,
  } = useSession();
  const [secondsLeft, restartCountdown] = useCountdown(resendAfterSeconds);
  const form = useFields({ code: '' }, () => ({}));
  const resending = useServerAction();
  const code = form.control('code');
  const error = code.error ?? form.message;

  const verify = (typed: string): Promise<void> =>
    form.submit(async () => {
      const body = { email, code: typed, device: deviceName() };
      const { token, member, agency } = await createApi({ serverUrl }).call(
        'createSession',
        { body },
      );
      changeSession({
        serverUrl,
        token,
        membership: member && agency && { member, agency },
      });
    });

  const resend = (): Promise<void> =>
    resending.run(async () => {
      await createApi({ serverUrl }).call('requestCode', { body: { email } });
      form.set('code', '');
      form.focus('code');
      restartCountdown();
    });

  return (
    <AuthPage bar={<TopBar onBack={navigation.goBack} />}>
      <IconTile
        icon={delivery === 'email' ? 'email-check-outline' : 'console'}
        size={64}
      />
      <View style={styles.words}>
        <Text role="heading" variant={delivery === 'email' ? 'hero' : 'title'}>
          {t(`auth.code.title.${delivery}`)}
        </Text>
        <Text color="inkSoft">
          {t(`auth.code.enter.${delivery}`)}
          {'\n'}
          <Span bold color="ink">
            {email}
          </Span>
        </Text>
      </View>
      <CodeField
        autoFocus
        label={t('auth.code.label')}
        {...code}
        error={error}
        onComplete={verify}
      />
      {form.busy && <ProgressBar label={t('auth.code.checking')} />}
      {error ? (
        <Button
          variant="outline"
          label={t('auth.code.sendNew')}
          busy={resending.busy}
          onPress={resend}
        />
      ) : null}
      <View style={styles.links}>
        {secondsLeft > 0 || error ? (
          <Text color="inkSoft">
            {error
              ? ''
              : t('auth.code.sendAgainIn', {
                  seconds: String(secondsLeft).padStart(2, '0'),
                })}
          </Text>
        ) : (
          <LinkButton
            label={t('auth.code.sendAgain')}
            disabled={resending.busy}
            onPress={resend}
          />
        )}
        <LinkButton
          label={t('auth.code.changeEmail')}
          onPress={navigation.goBack}
        />
      </View>
    </AuthPage>
  );
};

const styles = StyleSheet.create({
  words: { gap: spacing.sm, marginBottom: spacing.md },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

export default CodeScreen;
