import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectMe } from '../../redux/selectors';
import { sizes, spacing } from '../../theme';
import { AppearanceRow } from './components/AppearanceRow';
import { Devices } from './components/Devices';

const ProfileScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open, back } = useScreens();
  const me = useAppSelector(selectMe);

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('profile.title')} onBack={back} />
      <SyncBanner />
      <ScrollBody>
        <View style={styles.head}>
          <Avatar name={me.name} size={72} />
          <Text color="inkSoft" centered>
            {joinDetails(t(`team.roles.${me.role}`), me.email)}
          </Text>
        </View>
        <RowGroup>
          <Row
            chevron
            icon="account-outline"
            hue="brand"
            title={t('profile.name')}
            subtitle={me.name}
            onPress={() => open('ProfileForm')}
          />
          <Row
            chevron
            icon="draw-pen"
            hue="sky"
            numberOfLines={3}
            title={t('profile.signature')}
            subtitle={me.signature || t('profile.noSignature')}
            onPress={() => open('ProfileForm')}
          />
          <AppearanceRow />
        </RowGroup>
        <Devices />
        <RowGroup>
          <Row
            chevron
            icon="account-remove-outline"
            hue="bad"
            titleColor="badInk"
            title={t('profile.delete.title')}
            onPress={() => open('DeleteAccount')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.sm },
});

export default ProfileScreen;
