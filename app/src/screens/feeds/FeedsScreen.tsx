import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen, ScrollBody, TopBar } from '../../components';
import { SyncBanner } from '../../components/connected';
import { useAppSelector, useRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency } from '../../redux/selectors';
import { sizes } from '../../theme';
import { BoardRows } from './components/BoardRows';
import { ReplaceLinks } from './components/ReplaceLinks';
import { WebhookRows } from './components/WebhookRows';
import { WebsiteSection } from './components/WebsiteSection';

const FeedsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { publicUrl } = useAppSelector(selectAgency);
  const read = useRead('getFeedOverview', {}, { live: true });
  const overview = read.data;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('feeds.title')} onBack={back} />
      <SyncBanner read={read} />
      <ScrollBody onRefresh={read.reload}>
        {!publicUrl && (
          <Banner
            hue="amber"
            icon="lan-disconnect"
            message={t('feeds.notPublic')}
            detail={t('feeds.notPublicDetail')}
          />
        )}
        <WebsiteSection jobCount={overview?.websiteJobCount} />
        <BoardRows overview={overview} />
        <WebhookRows webhooks={overview?.webhooks} onChanged={read.reload} />
        <ReplaceLinks />
      </ScrollBody>
    </Screen>
  );
};

export default FeedsScreen;
