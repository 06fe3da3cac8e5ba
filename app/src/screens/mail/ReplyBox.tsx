import type { EmailMessage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Field,
  FieldError,
  FooterBar,
  IconButton,
  keepFocusProps,
  MetaItem,
  RoundAction,
} from '../../components';
import { joinDetails } from '../../format';
import { spacing } from '../../theme';
import { QuickReplies } from './components/QuickReplies';
import { RecipientWarning } from './components/RecipientWarning';
import { draftName, isWorthKeeping } from './drafts';
import { replyDraft } from './replies';
import { useAddress } from './useAddress';
import { useCompose } from './useCompose';
import { useMailDraft } from './useMailDraft';

type Props = { email: EmailMessage };

/** Pinned at the foot of a thread. From the first letter typed, newer mail no longer changes whom it answers. */
export const ReplyBox = ({ email }: Props): ReactElement => {
  const { t } = useTranslation();
  const compose = useCompose();
  const name = draftName('reply', email.threadId);
  const writing = useMailDraft(name, replyDraft(email));
  const { draft, subjects, send } = writing;
  const recipients = [...new Set([...draft.to, ...draft.cc])];
  const [address = ''] = recipients;
  useAddress(address);
  const started = isWorthKeeping(draft);
  const fileCount = draft.attachmentIds.length;
  const [error] = Object.values(writing.errors);
  const label = t('mail.replyTo', {
    name: (subjects.candidate ?? subjects.contact)?.firstName || address,
  });

  const expand = (): void => compose(name, draft);

  function type(bodyText: string): void {
    if (isWorthKeeping({ ...draft, bodyText }) || draft.cc.length > 0) {
      writing.change({ bodyText });
    } else {
      writing.discard();
    }
  }

  return (
    <FooterBar style={styles.bar}>
      <QuickReplies writing={writing} onIncomplete={expand} />
      {started && (
        <View style={styles.notes}>
          {recipients.map(recipient => (
            <RecipientWarning key={recipient} address={recipient} />
          ))}
          <MetaItem
            icon="reply-outline"
            numberOfLines={2}
            label={joinDetails(
              t('mail.toLine', { addresses: recipients.join(', ') }),
              fileCount > 0 && t('mail.fileCount', { count: fileCount }),
            )}
          />
          {error ? <FieldError message={error} /> : null}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.box}>
          <Field
            hideLabel
            multiline
            minLines={1}
            maxLines={6}
            label={label}
            placeholder={label.includes('@') ? t('mail.reply') : label}
            value={draft.bodyText}
            onChangeText={type}
            onShortcutSubmit={send}
            action={
              <IconButton
                icon="arrow-expand"
                size={18}
                color="inkSoft"
                label={t('mail.expand')}
                style={styles.expand}
                onPress={expand}
              />
            }
          />
        </View>
        <RoundAction
          icon="send"
          label={t('mail.send')}
          disabled={!started}
          style={styles.send}
          onPress={send}
          {...keepFocusProps}
        />
      </View>
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingTop: spacing.xs, paddingHorizontal: 0 },
  notes: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  box: { flex: 1 },
  expand: {
    alignSelf: 'flex-start',
    marginTop: 2,
    marginHorizontal: -spacing.md,
  },
  send: { marginBottom: 2 },
});
