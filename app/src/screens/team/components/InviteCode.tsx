import type { Member } from '@deskhand/core';
import { isPast } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Columns, Text } from '../../../components';
import { useSession } from '../../../context/SessionContext';
import { formatDate } from '../../../format';
import { useAppSelector, useSharing } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { makeStyles, radius, spacing } from '../../../theme';

type Props = { invitee: Member; onShare: () => void };

export const InviteCode = ({
  invitee: { email, inviteCode, inviteExpiresAt },
  onShare,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copy, share } = useSharing();
  const { serverUrl } = useSession().session;
  const agency = useAppSelector(selectAgency);

  if (!inviteCode || !inviteExpiresAt || isPast(inviteExpiresAt)) {
    return <Text color="inkSoft">{t('team.expired')}</Text>;
  }

  const shareInvitation = (): Promise<void> => {
    onShare();
    return share(
      t('team.invitation', {
        agency: agency.name,
        serverUrl,
        email,
        inviteCode,
      }),
    );
  };

  return (
    <>
      <View style={styles.box}>
        <Text
          selectable
          variant="hero"
          color="brandInk"
          centered
          style={styles.code}
        >
          {inviteCode}
        </Text>
        <Text variant="meta" color="inkSoft" centered>
          {t('team.validUntil', { date: formatDate(inviteExpiresAt) })}
        </Text>
      </View>
      <Columns>
        <Button
          variant="outline"
          icon="content-copy"
          label={t('team.copyCode')}
          onPress={() => copy(inviteCode)}
        />
        <Button
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={shareInvitation}
        />
      </Columns>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.brandWash,
  },
  code: { letterSpacing: 2 },
}));
