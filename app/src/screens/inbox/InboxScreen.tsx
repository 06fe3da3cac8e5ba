import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Chip,
  ChipRow,
  IconButton,
  RoundAction,
  Screen,
  Sheet,
  Text,
  TopBar,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { spacing } from '../../theme';
import { selectDrafts } from '../mail/drafts';
import { OutboxList } from '../mail/OutboxList';
import { selectFailedEmails, selectUnsentEmails } from '../mail/selectors';
import { MailboxLink } from '../mailbox/components/MailboxLink';
import { MailboxErrorBanner } from '../mailbox/components/MailboxErrorBanner';
import { useTemplates } from '../templates/useTemplates';
import { FilteredThreads } from './components/FilteredThreads';
import { InboundAddress } from './components/InboundAddress';
import { useNewResumes } from './useNewResumes';
import { maxUnreadCount, useUnreadCount } from './useUnreadCount';

const filters = [
  'all',
  'mine',
  'unread',
  'resumes',
  'outbox',
  'archived',
] as const;
type Filter = (typeof filters)[number];

const InboxScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const [filter, setFilter] = useState<Filter>('all');
  const [addressShown, setAddressShown] = useState(false);
  const failedCount = useAppSelector(selectFailedEmails).length;
  const outbox = useAppSelector(
    state => selectUnsentEmails(state).length + selectDrafts(state).length,
  );
  const unread = useUnreadCount();
  const waiting = useNewResumes();
  const counts: Partial<Record<Filter, number | string>> = {
    unread: unread < maxUnreadCount ? unread : `${maxUnreadCount - 1}+`,
    resumes: waiting.count,
    outbox,
  };
  // Read now, so that they are there for a reply written offline.
  useTemplates();

  return (
    <Screen>
      <TopBar tab title={t('inbox.title')}>
        <IconButton
          icon="at"
          label={t('inbox.address.title')}
          onPress={() => setAddressShown(true)}
        />
        <RoundAction
          icon="pencil-outline"
          label={t('mail.compose')}
          onPress={() => open('Compose')}
        />
      </TopBar>
      <ChipRow>
        {filters.map(name => (
          <Chip
            key={name}
            label={`${t(`inbox.filters.${name}`)} ${counts[name] || ''}`.trim()}
            selected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <SyncBanner />
      <MailboxErrorBanner style={styles.failures} />
      {filter !== 'outbox' && failedCount > 0 && (
        <Banner
          hue="bad"
          message={t('mail.outbox.failures', { count: failedCount })}
          action={{
            label: t('mail.outbox.view'),
            onPress: () => setFilter('outbox'),
          }}
          style={styles.failures}
        />
      )}
      {filter === 'outbox' ? (
        <OutboxList />
      ) : (
        <FilteredThreads
          key={filter}
          filter={filter}
          waiting={waiting}
          onClear={() => setFilter('all')}
        />
      )}
      <Sheet
        visible={addressShown}
        onClose={() => setAddressShown(false)}
        title={t('inbox.address.title')}
      >
        <Text color="inkSoft">{t('inbox.address.help')}</Text>
        <InboundAddress onUse={() => setAddressShown(false)} />
        <MailboxLink onNavigate={() => setAddressShown(false)} />
      </Sheet>
    </Screen>
  );
};

const styles = StyleSheet.create({
  failures: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});

export default InboxScreen;
