import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import {
  Button,
  IconButton,
  Screen,
  ScrollBody,
  Text,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useQueue } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes, spacing } from '../../theme';
import { findReplyTarget } from '../mail/replies';
import { ReplyBox } from '../mail/ReplyBox';
import { JobOffer } from './components/JobOffer';
import { LinkedPeople } from './components/LinkedPeople';
import { LinkPrompt } from './components/LinkPrompt';
import { LinkSheet } from './components/LinkSheet';
import { MessageCard } from './components/MessageCard';
import { ThreadMenu } from './components/ThreadMenu';
import { useRecentEmails } from './useRecentEmails';
import { useThread } from './useThread';

const ThreadScreen = ({
  route: { params },
}: ScreenProps<'Thread'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const queue = useQueue();
  const focused = useIsFocused();
  const { id, savedId } = params;
  const { thread, emails, read } = useThread(id);
  const { recentEmails, hiddenCount, showAll } = useRecentEmails(emails);
  const [sheet, setSheet] = useState<'menu' | 'link'>();
  const body = useRef<ScrollView>(null);
  const replyTarget = thread && findReplyTarget(emails);
  const closeSheet = (): void => setSheet(undefined);
  const chooseLink = (): void => setSheet('link');

  const markRead = useEffectEvent(() => {
    if (thread?.unread) {
      queue('updateThread', { params: { id }, body: { unread: false } });
    }
  });
  // Once for each message seen, so that "Mark as unread" holds.
  useEffect(() => {
    if (focused && emails.length > 0) {
      markRead();
    }
  }, [focused, emails.length, thread?.lastAt]);

  // A reply comes into view once it is sent and the thread is in front again.
  const isLastEmailUnsent = emails.at(-1)?.version === 0;
  const isScrollPending = useRef(false);
  useEffect(() => {
    isScrollPending.current ||= isLastEmailUnsent;
    if (focused && isScrollPending.current) {
      isScrollPending.current = false;
      body.current?.scrollToEnd();
    }
  }, [focused, isLastEmailUnsent, emails.length]);

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar onBack={back}>
        {thread && (
          <IconButton
            icon="dots-vertical"
            label={t('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        )}
      </TopBar>
      <SyncBanner />
      <ScrollBody
        ref={body}
        onRefresh={read.reload}
        contentContainerStyle={styles.body}
      >
        {thread && (
          <>
            <Text selectable role="heading" variant="title">
              {thread.subject || t('inbox.noSubject')}
            </Text>
            <LinkedPeople people={thread.links} />
            <LinkPrompt
              thread={thread}
              emails={emails}
              matches={read.data?.senderMatches ?? []}
              onChooseLink={chooseLink}
            />
            {hiddenCount > 0 && (
              <Button
                variant="outline"
                icon="unfold-more-horizontal"
                label={t('inbox.showEarlier', { count: hiddenCount })}
                onPress={showAll}
              />
            )}
            {recentEmails.map(email => (
              <MessageCard
                key={email.id}
                email={email}
                startsFolded={emails.some(
                  other => other.position > email.position && !other.automatic,
                )}
              />
            ))}
          </>
        )}
        {(!thread || emails.length === 0) && (
          <ReadFallback read={read} errorTitle={t('inbox.loadFailed')} />
        )}
      </ScrollBody>
      {replyTarget && <ReplyBox email={replyTarget} />}
      {thread && (
        <ThreadMenu
          visible={sheet === 'menu'}
          onClose={closeSheet}
          thread={thread}
          onChooseLink={chooseLink}
        />
      )}
      <LinkSheet
        visible={sheet === 'link'}
        onClose={closeSheet}
        threadId={id}
      />
      <JobOffer savedId={savedId} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { gap: spacing.md, paddingTop: 0 },
});

export default ThreadScreen;
