import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  EmptyState,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  SectionLabel,
  Text,
  TopBar,
} from '../../components';
import { ReadFallback } from '../../components/connected';
import { useAppSelector, useRead } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency } from '../../redux/selectors';
import { sizes } from '../../theme';
import { CopyBox } from '../../components/connected/CopyBox';
import { TeamVisibilityWarning } from './components/TeamVisibilityWarning';

const steps = [
  ['open', 'numeric-1'],
  ['paste', 'numeric-2'],
  ['keep', 'numeric-3'],
] as const;

const ForwardingScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { inboundAddress } = useAppSelector(selectAgency);
  const read = useRead('getMailbox', {});

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('mailbox.forwarding.title')} onBack={back} />
      <ScrollBody>
        <EmptyState
          compact
          icon="email-arrow-right-outline"
          title={t('mailbox.forwarding.heading')}
          detail={t('mailbox.forwarding.why')}
        />
        <ReadFallback compact read={read} errorTitle={t('mailbox.loadFailed')}>
          {read.data?.canForward ? (
            <View>
              <SectionLabel label={t('mailbox.forwarding.address')} />
              <CopyBox text={inboundAddress} label={t('inbox.address.copy')} />
            </View>
          ) : (
            <Banner
              message={t('mailbox.forwarding.unavailable')}
              detail={t('mailbox.forwarding.unavailableDetail')}
            />
          )}
        </ReadFallback>
        <View>
          <SectionLabel label={t('mailbox.forwarding.howTo')} />
          <RowGroup>
            {steps.map(([step, icon]) => (
              <Row
                key={step}
                icon={icon}
                hue="brand"
                titleVariant="body"
                title={t(`mailbox.forwarding.steps.${step}`)}
              />
            ))}
          </RowGroup>
        </View>
        <TeamVisibilityWarning />
        <Text variant="meta" color="inkSoft">
          {t('mailbox.forwarding.blocked')}
        </Text>
      </ScrollBody>
    </Screen>
  );
};

export default ForwardingScreen;
