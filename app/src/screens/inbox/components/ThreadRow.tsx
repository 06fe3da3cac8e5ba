import type { Thread } from '@deskhand/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  chosenProps,
  Dot,
  Inline,
  Pill,
  Tag,
  Text,
  Touchable,
} from '../../../components';
import { formatShortTime, joinDetails } from '../../../format';
import { useAppSelector, useMemberName } from '../../../hooks';
import { i18n } from '../../../i18n';
import { useIdBesideList, useScreens } from '../../../navigation/useScreens';
import { makeStyles, spacing } from '../../../theme';
import { selectFailedEmails } from '../../mail/selectors';
import { senderName } from '../../../format/senderName';

type Props = { thread: Thread; hideLinks?: boolean };

function linkLabels({ links, automatic }: Thread): string[] {
  if (links.length === 0) {
    return [i18n.t(automatic ? 'inbox.automatic' : 'inbox.notLinked')];
  }
  return links.map(({ recordType, detail }) =>
    joinDetails(
      i18n.t(`inbox.types.${recordType}`),
      recordType === 'contact' && detail,
    ),
  );
}

export const ThreadRow = memo(({ thread, hideLinks }: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { open } = useScreens();
  const memberName = useMemberName();
  const { id, unread, messageCount, hasResume } = thread;
  const selected = useIdBesideList() === id;
  const failed = useAppSelector(state =>
    selectFailedEmails(state).some(email => email.threadId === id),
  );
  const name = senderName(thread);
  const subject = thread.subject || t('inbox.noSubject');
  const time = formatShortTime(thread.lastAt);
  const tags = [
    ...new Set(hideLinks ? [] : linkLabels(thread)),
    ...thread.authorIds
      .slice(0, failed ? 0 : 1)
      .map(author =>
        t('inbox.repliedBy', { name: memberName(author, 'first') }),
      ),
  ];
  const spoken = [
    unread && t('inbox.unread'),
    name,
    subject,
    time,
    failed && t('mail.outbox.failed'),
    hasResume && t('inbox.resume'),
    ...tags,
  ];

  return (
    <Touchable
      feedback="tint"
      aria-label={spoken.filter(Boolean).join(', ')}
      {...chosenProps(selected)}
      style={[styles.row, selected && styles.selected]}
      activeStyle={selected ? styles.selected : undefined}
      onPress={() => open('Thread', { id })}
    >
      <Avatar name={name} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text bold={unread} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {messageCount > 1 && (
            <Text variant="meta" color="inkSoft">
              {messageCount}
            </Text>
          )}
          <View style={styles.time}>
            <Text
              variant="meta"
              bold={unread}
              color={unread ? 'brandInk' : 'inkSoft'}
            >
              {time}
            </Text>
          </View>
        </View>
        <View style={styles.line}>
          <Text
            color={unread ? 'ink' : 'inkSoft'}
            numberOfLines={1}
            style={styles.words}
          >
            {subject}
          </Text>
          {unread && <Dot hue="brand" />}
        </View>
        {(failed || hasResume || tags.length > 0) && (
          <View style={styles.tags}>
            <Inline>
              {failed && (
                <Pill
                  hue="bad"
                  icon="alert-circle"
                  label={t('mail.outbox.failed')}
                />
              )}
              {hasResume && (
                <Pill hue="brand" icon="paperclip" label={t('inbox.resume')} />
              )}
              {tags.map(label => (
                <Tag key={label} label={label} />
              ))}
            </Inline>
          </View>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.cardY,
  },
  selected: { backgroundColor: colors.brandWash },
  words: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  time: { marginLeft: 'auto' },
  tags: { marginTop: 6 },
}));
