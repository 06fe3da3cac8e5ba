import type { EmailMessage } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Columns, Dialog } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import { selectEmailsIn } from '../../../redux/inboxSelectors';
import { draftName } from '../drafts';
import { useCompose } from '../useCompose';
import { useUnsentActions } from '../useUnsentActions';
import { SendStatus } from './SendStatus';

type Props = { email: EmailMessage };

/** The foot of a queued or failed message: how it stands, and what can be done about it. */
export const UnsentActions = ({ email }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const compose = useCompose();
  const { retry, discard } = useUnsentActions();
  const [asking, setAsking] = useState(false);
  const { id, threadId, reached, failure } = email;
  // An edit sends a new email, which would not carry the calendar event.
  const isEditable = !reached && !email.hasInvitation;
  const isAlone = useAppSelector(
    state => selectEmailsIn(state, threadId).length === 1,
  );

  function edit(): void {
    const { to, cc, subject, bodyText, attachmentIds } = email;
    const threadExists = email.version > 0 || threadId !== id;
    compose(draftName('edit', id), {
      to,
      cc,
      subject,
      bodyText,
      attachmentIds,
      threadId: threadExists ? threadId : undefined,
      replacesId: id,
    });
  }

  function remove(): void {
    setAsking(false);
    discard(id);
    if (isAlone) {
      back();
    }
  }

  const giveUp = reached ? (
    <Button
      variant="quiet"
      label={t('mail.outbox.dismiss')}
      onPress={() => discard(id)}
    />
  ) : (
    <Button
      variant="quietDanger"
      label={t(
        email.status === 'failed'
          ? 'mail.outbox.discard'
          : 'mail.outbox.cancel',
      )}
      onPress={() => setAsking(true)}
    />
  );

  return (
    <>
      {email.status === 'failed' ? (
        <>
          <Banner
            hue="bad"
            message={t(`mail.outbox.${reached ?? 'failed'}`)}
            detail={failure ?? undefined}
          />
          <Columns gap={spacing.sm}>
            {giveUp}
            {isEditable && (
              <Button
                variant="quiet"
                label={t('common.edit')}
                disabled={email.shortened}
                onPress={edit}
              />
            )}
            <Button
              variant="tint"
              label={t('common.retry')}
              onPress={() => retry(id)}
            />
          </Columns>
        </>
      ) : (
        <>
          <SendStatus email={email} />
          {giveUp}
        </>
      )}
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="trash-can-outline"
        hue="bad"
        title={t('mail.outbox.discardQuestion')}
        message={t('mail.outbox.discardDetail')}
        cancelLabel={t('mail.outbox.keep')}
        actions={[
          {
            label: t('mail.outbox.discard'),
            variant: 'danger',
            onPress: remove,
          },
        ]}
      />
    </>
  );
};
