import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Row, RowGroup, SectionLabel } from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { providers, type Provider } from '../setup';

const providerIcons = {
  gmail: { icon: 'google', hue: 'brand' },
  fastmail: { icon: 'email-fast-outline', hue: 'teal' },
  icloud: { icon: 'cloud-outline', hue: 'pink' },
  yahoo: { icon: 'yahoo', hue: 'violet' },
  other: { icon: 'server-outline', hue: 'slate' },
} as const;

export const ProviderList = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const [firstProvider, ...otherProviders] = providers;

  const renderProviderRow = (provider: Provider): ReactElement => (
    <Row
      key={provider}
      chevron
      {...providerIcons[provider]}
      title={t(`mailbox.providers.${provider}.name`)}
      subtitle={t(
        provider === 'other'
          ? 'mailbox.methods.imap'
          : 'mailbox.methods.appPassword',
      )}
      onPress={() => open('MailboxForm', { provider })}
    />
  );

  return (
    <>
      <EmptyState
        compact
        icon="email-sync-outline"
        title={t('mailbox.connect')}
        detail={t('mailbox.intro')}
      />
      <View>
        <SectionLabel label={t('mailbox.whichProvider')} />
        <RowGroup>
          {renderProviderRow(firstProvider)}
          <Row
            chevron
            icon="microsoft"
            hue="sky"
            title={t('mailbox.forwarding.title')}
            subtitle={t('mailbox.methods.forwarding')}
            onPress={() => open('Forwarding')}
          />
          {otherProviders.map(renderProviderRow)}
        </RowGroup>
      </View>
    </>
  );
};
