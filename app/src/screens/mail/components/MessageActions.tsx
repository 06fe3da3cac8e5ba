import type { EmailMessage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, ChipRow } from '../../../components';
import { useAppSelector, useRead } from '../../../hooks';
import { selectAgency, selectMe } from '../../../redux/selectors';
import { selectEmailsIn } from '../../../redux/inboxSelectors';
import { draftName } from '../drafts';
import {
  forwardDraft,
  otherRecipients,
  replyDraft,
  takesReplies,
} from '../replies';
import { useCompose } from '../useCompose';

type Props = { email: EmailMessage };

export const MessageActions = ({ email }: Props): ReactElement => {
  const { t } = useTranslation();
  const compose = useCompose();
  const me = useAppSelector(selectMe);
  const { inboundAddress } = useAppSelector(selectAgency);
  const sentAs = useAppSelector(state => selectEmailsIn(state, email.threadId))
    .filter(({ direction }) => direction === 'out')
    .flatMap(({ from, replyTo }) => [from, replyTo ?? from]);
  // A lone recipient that we do not know as ours is an address that forwards to us.
  const hasMultipleRecipients = email.to.length + email.cc.length > 1;
  const mailbox = useRead('getMailbox', hasMultipleRecipients ? {} : undefined)
    .data?.mailbox;
  const others = otherRecipients(
    email,
    sentAs.concat(me.email, inboundAddress, mailbox?.address ?? []),
  );
  const hasOthers = hasMultipleRecipients && others.length > 0;
  const reply = (cc: string[]): void =>
    compose(draftName('reply', email.threadId), { ...replyDraft(email), cc });

  return (
    <>
      {email.failure ? (
        <Banner
          hue="amber"
          message={t(`mail.outbox.${email.reached ?? 'failed'}`)}
          detail={email.failure}
        />
      ) : null}
      <ChipRow wrap>
        {takesReplies(email) && (
          <Chip
            icon="reply-outline"
            label={t('mail.reply')}
            onPress={() => reply([])}
          />
        )}
        {takesReplies(email) && hasOthers && (
          <Chip
            icon="reply-all-outline"
            label={t('mail.replyAll')}
            onPress={() => reply(others)}
          />
        )}
        <Chip
          icon="share-outline"
          label={t('mail.forward')}
          onPress={() =>
            compose(draftName('forward', email.id), forwardDraft(email))
          }
        />
      </ChipRow>
    </>
  );
};
