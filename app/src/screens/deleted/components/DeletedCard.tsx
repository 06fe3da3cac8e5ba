import type { Deletion } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Button,
  Card,
  IconButton,
  IconTile,
  MenuSheet,
  MetaItem,
  Text,
} from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector, useMemberName } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { usePersonRights } from '../usePersonRights';
import { useRestore } from '../useRestore';

type Props = { deletion: Deletion; onGone: () => Promise<void> };

const urgentDays = 3;

export const DeletedCard = ({ deletion, onGone }: Props): ReactElement => {
  const { t } = useTranslation();
  const { recordType, name, daysLeft } = deletion;
  const deleter = useMemberName()(deletion.deletedBy, 'first');
  const online = useAppSelector(selectOnline);
  const restore = useRestore(deletion, onGone);
  const rights = usePersonRights(deletion, onGone);
  const [menuOpen, setMenuOpen] = useState(false);
  const isUrgent = daysLeft <= urgentDays;

  return (
    <Card>
      <View style={styles.line}>
        {recordType === 'job' ? (
          <IconTile icon="briefcase-outline" hue="slate" size={40} />
        ) : (
          <Avatar name={name} firm={recordType === 'client'} />
        )}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="meta" color="inkSoft">
            {joinDetails(
              t(`deleted.types.${recordType}`),
              deletion.deletedClientName,
            )}
          </Text>
        </View>
        {rights.dialog && (
          <IconButton
            icon="dots-vertical"
            color="inkSoft"
            label={t('deleted.moreFor', { name })}
            onPress={() => setMenuOpen(true)}
          />
        )}
      </View>
      <View style={styles.line}>
        <View style={styles.words}>
          <Text variant="meta" color="inkSoft">
            {t('deleted.by', { name: deleter })}
          </Text>
          <MetaItem
            icon={isUrgent ? 'clock-alert-outline' : 'clock-outline'}
            color={isUrgent ? 'amberInk' : 'inkSoft'}
            bold={isUrgent}
            label={joinDetails(
              t('deleted.daysLeft', { count: daysLeft }),
              online ? null : t('common.needsConnection'),
            )}
          />
        </View>
        <Button
          variant="tint"
          icon="restore"
          label={t('deleted.restore')}
          aria-label={t('records.restore', { name })}
          busy={restore.busy}
          disabled={!online}
          onPress={restore.start}
        />
      </View>
      <MenuSheet
        visible={menuOpen}
        onClose={() => setMenuOpen(false)}
        title={name}
        items={[rights.exportItem, rights.eraseItem]}
      />
      {rights.dialog}
      {restore.dialog}
    </Card>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});
