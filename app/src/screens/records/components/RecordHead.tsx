import { recordName, type Entities, type RecordType } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, MetaItem, Text, useLargeText } from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';
import { ActionTiles, type ActionTile } from './ActionTiles';

export type RecordHeadProps = {
  /** Under the name: text, or anything else, such as a link. */
  secondLine?: ReactNode;
  /** `MetaItem`s and pills that go before the owner. */
  meta?: ReactNode;
  actions: readonly ActionTile[];
};

type Props = RecordHeadProps & { record: Entities[RecordType] };

const longName = 30;

export const RecordHead = ({
  record,
  secondLine,
  meta,
  actions,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const owner = useMemberName()(record.ownerId, 'first');
  const isLargeText = useLargeText();
  const name = recordName(record);

  return (
    <View style={styles.head}>
      <View style={styles.identity}>
        {!isLargeText && (
          <Avatar name={name} size={68} firm={record.entity === 'client'} />
        )}
        <View style={styles.words}>
          <Text
            role="heading"
            variant={name.length > longName ? 'heading' : 'title'}
          >
            {name}
          </Text>
          {secondLine && typeof secondLine === 'string' ? (
            <Text numberOfLines={2}>{secondLine}</Text>
          ) : (
            secondLine || null
          )}
          <View style={styles.meta}>
            {meta}
            <MetaItem
              icon="account-outline"
              label={t('records.owner', { name: owner })}
            />
            <WaitingMark id={record.id} />
          </View>
        </View>
      </View>
      <ActionTiles actions={actions} />
    </View>
  );
};

const styles = StyleSheet.create({
  head: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  words: { flex: 1, gap: 2 },
  meta: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 2,
  },
});
