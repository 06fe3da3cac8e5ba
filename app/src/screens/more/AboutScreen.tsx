import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import {
  Logo,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components';
import { useSession } from '../../context/SessionContext';
import { useScreens } from '../../navigation/useScreens';
import { maxCachedRecords } from '../../redux/slice/cacheSlice';
import { sizes, spacing } from '../../theme';

const topics = [
  { topic: 'data', icon: 'shield-lock-outline' },
  { topic: 'crashes', icon: 'bug-outline' },
  { topic: 'credits', icon: 'format-font' },
] as const;

const AboutScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { serverUrl } = useSession().session;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('more.about.title')} onBack={back} />
      <ScrollBody>
        <View style={styles.head}>
          <Logo size={72} />
          <Text variant="title">{t('more.version', { version })}</Text>
        </View>
        <RowGroup>
          <Row
            icon="server-outline"
            hue="slate"
            title={t('more.about.server')}
            subtitle={serverUrl}
          />
          {topics.map(({ topic, icon }) => (
            <Row
              key={topic}
              icon={icon}
              hue="slate"
              title={t(`more.about.${topic}.title`)}
              subtitle={t(`more.about.${topic}.detail`, {
                records: maxCachedRecords,
              })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});

export default AboutScreen;
