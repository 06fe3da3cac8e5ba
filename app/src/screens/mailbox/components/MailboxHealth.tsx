import type { Mailbox } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Button,
  IconTile,
  Inline,
  Row,
  RowGroup,
  Text,
} from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { formatDate, formatRelativeTime } from '../../../format';
import { useAppSelector, useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { StatusPill } from './StatusPill';

type Props = { mailbox: Mailbox; onChanged: () => Promise<void> };

export const MailboxHealth = ({ mailbox, onChanged }: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { open } = useScreens();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const { status, failure, waiting } = mailbox;
  const detailRows = [
    [t('mailbox.health.checkedAt'), formatRelativeTime(mailbox.checkedAt)],
    [t('mailbox.health.since'), formatDate(mailbox.since)],
    [t('mailbox.form.folder'), mailbox.folder],
  ];

  async function checkConnection(): Promise<void> {
    const errorMessage = (await call('checkMailbox', {})).mailbox?.failure;
    await onChanged();
    showToast(
      errorMessage
        ? { tone: 'error', message: errorMessage }
        : { message: t('mailbox.health.works') },
    );
  }

  return (
    <>
      <View style={styles.head}>
        <IconTile round icon="email-sync-outline" size={64} />
        <Text
          role="heading"
          aria-level={2}
          variant="lead"
          centered
          style={styles.address}
        >
          {mailbox.address}
        </Text>
        <Inline>
          <StatusPill status={status} />
        </Inline>
      </View>
      {status !== 'connected' && failure ? (
        <Banner
          hue="amber"
          message={failure}
          detail={t(`mailbox.health.${status}`)}
        />
      ) : null}
      {status === 'needs_password' && (
        <Button
          label={t('mailbox.health.enterPassword')}
          disabled={!online}
          onPress={() => open('MailboxForm')}
        />
      )}
      <RowGroup>
        {status === 'connected' && waiting > 0 && (
          <Row
            icon="tray-arrow-down"
            hue="brand"
            title={t('mailbox.health.waiting', { count: waiting })}
          />
        )}
        {detailRows.map(([title, value]) => (
          <Row key={title} title={title} value={value} />
        ))}
      </RowGroup>
      <Button
        variant="tint"
        icon="refresh"
        label={t(online ? 'mailbox.health.check' : 'common.needsConnection')}
        busy={busy}
        disabled={!online}
        onPress={() => run(checkConnection)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.sm },
  address: { alignSelf: 'stretch' },
});
