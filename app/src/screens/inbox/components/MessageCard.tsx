import type { EmailMessage } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, Card, Inline, MetaItem, Pill } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { MessageActions } from '../../mail/components/MessageActions';
import { UnsentActions } from '../../mail/components/UnsentActions';
import { selectUnsentEmails } from '../../mail/selectors';
import { Attachment } from './Attachment';
import { MessageHead } from './MessageHead';
import { MessageText } from './MessageText';

type Props = { email: EmailMessage; startsFolded: boolean };

const kindHues = {
  auto_reply: 'slate',
  notice: 'slate',
  delay: 'amber',
  bounce: 'bad',
} as const;

/** Folding hides a message's text, but never its files. */
export const MessageCard = ({ email, startsFolded }: Props): ReactElement => {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const [folded, setFolded] = useState(startsFolded);
  const { automaticKind, decoded, cc, replyTo, from } = email;
  const unsent = useAppSelector(state =>
    selectUnsentEmails(state).find(({ id }) => id === email.id),
  );
  const redirectsReplies =
    email.direction === 'in' && (replyTo ?? from) !== from;

  return (
    <Card style={styles.card}>
      <MessageHead
        email={email}
        folded={folded}
        onPress={() => setFolded(!folded)}
      />
      {!folded && (
        <>
          {(cc.length > 0 || redirectsReplies) && (
            <View>
              {cc.length > 0 && (
                <MetaItem
                  icon="account-multiple-outline"
                  numberOfLines={3}
                  label={t('inbox.message.cc', { addresses: cc.join(', ') })}
                />
              )}
              {redirectsReplies && (
                <MetaItem
                  icon="reply-outline"
                  label={t('inbox.message.replyTo', { addresses: replyTo })}
                />
              )}
            </View>
          )}
          {automaticKind && (
            <Inline>
              <Pill
                hue={kindHues[automaticKind]}
                label={t(`inbox.message.kinds.${automaticKind}`)}
              />
            </Inline>
          )}
          {decoded !== 'fully' && (
            <Banner
              hue="amber"
              message={t(`inbox.message.${decoded}Decoded`)}
              detail={t('inbox.message.originalKept')}
            />
          )}
          {email.bodyText !== '' && <MessageText email={email} />}
          {email.shortened && !online && (
            <MetaItem
              icon="cloud-off-outline"
              label={t('inbox.message.shortened')}
            />
          )}
        </>
      )}
      {email.attachmentIds.map(fileId => (
        <Attachment key={fileId} fileId={fileId} email={email} />
      ))}
      {unsent ? (
        <UnsentActions email={unsent} />
      ) : (
        !folded && <MessageActions email={email} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: spacing.md } });
