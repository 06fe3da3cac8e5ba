import type { EmailMessage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text, Touchable } from '../../../components';
import { daysSince, formatShortTime, formatTime } from '../../../format';
import { spacing } from '../../../theme';
import { senderName } from '../../../format/senderName';

type Props = { email: EmailMessage; folded: boolean; onPress: () => void };

export const MessageHead = ({
  email,
  folded,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { direction, to, from, fromName, bodyText, createdAt } = email;
  const name = senderName(email);
  const party =
    direction === 'out'
      ? t('mail.toLine', { addresses: to.join(', ') })
      : fromName && from;
  const secondLine = folded
    ? bodyText.slice(0, 150).replace(/\s+/g, ' ')
    : // A long address may wrap before its @.
      party.replace('@', '\u200b@');
  const lines = folded ? 1 : undefined;

  return (
    <Touchable aria-expanded={!folded} style={styles.head} onPress={onPress}>
      <Avatar name={name} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={lines}>
          {name}
        </Text>
        {secondLine ? (
          <Text variant="meta" color="inkSoft" numberOfLines={lines}>
            {secondLine}
          </Text>
        ) : null}
      </View>
      <Text variant="meta" color="inkSoft" style={styles.time}>
        {formatShortTime(createdAt)}
        {!folded && daysSince(createdAt) > 0 && `\n${formatTime(createdAt)}`}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  words: { flex: 1, minHeight: 40, justifyContent: 'center' },
  time: { marginTop: 3, textAlign: 'right' },
});
