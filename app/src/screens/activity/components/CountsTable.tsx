import { tallies, type AnswerOf, type Tally } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Row,
  RowGroup,
  Text,
  Touchable,
  useLargeText,
} from '../../../components';
import { formatNumber } from '../../../format';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';

type Counts = AnswerOf<'listActivity'>['counts'];
type Props = {
  counts: Counts;
  measure: Tally;
  onChoose: (memberId: string) => void;
};

const columnWidths: Record<Tally, number> = {
  emailsSent: 48,
  candidatesAdded: 76,
  stageMoves: 50,
  notes: 44,
  calls: 56,
  resumesSent: 72,
  placements: 84,
};

export const CountsTable = ({
  counts,
  measure,
  onChoose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const largeText = useLargeText();
  const ranked = [...counts].sort((a, b) => b[measure] - a[measure]);
  const inWords = (row: Counts[number], separator: string): string =>
    tallies
      .map(tally => `${t(`activity.tallies.${tally}`)}: ${row[tally]}`)
      .join(separator);

  if (largeText) {
    return (
      <RowGroup>
        {ranked.map(row => (
          <Row
            key={row.memberId}
            title={memberName(row.memberId)}
            subtitle={inWords(row, '\n')}
            onPress={() => onChoose(row.memberId)}
          />
        ))}
      </RowGroup>
    );
  }

  const cells = (
    variant: 'micro' | 'body',
    textOf: (tally: Tally) => string,
  ): ReactElement[] =>
    tallies.map(tally => (
      <Text
        key={tally}
        centered
        variant={variant}
        bold={tally === measure}
        color={
          tally === measure
            ? 'brandInk'
            : variant === 'micro'
              ? 'inkSoft'
              : 'ink'
        }
        style={{ width: columnWidths[tally] }}
      >
        {textOf(tally)}
      </Text>
    ));

  return (
    <RowGroup>
      <View aria-hidden style={[styles.row, styles.head]}>
        <Text
          variant="micro"
          color="inkSoft"
          numberOfLines={1}
          style={styles.name}
        >
          {t('activity.recruiter')}
        </Text>
        {cells('micro', tally => t(`activity.tallies.${tally}`))}
      </View>
      {ranked.map(row => (
        <Touchable
          key={row.memberId}
          feedback="tint"
          aria-label={`${memberName(row.memberId)}, ${inWords(row, ', ')}`}
          style={styles.row}
          onPress={() => onChoose(row.memberId)}
        >
          <Avatar name={memberName(row.memberId)} size={30} />
          <Text
            variant="strong"
            numberOfLines={1}
            style={[styles.name, styles.afterAvatar]}
          >
            {memberName(row.memberId, 'first')}
          </Text>
          {cells('body', tally => formatNumber(row[tally]))}
        </Touchable>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.cardX,
    paddingRight: spacing.sm,
  },
  head: { alignItems: 'flex-end', paddingVertical: spacing.sm },
  name: { flex: 1 },
  afterAvatar: { marginLeft: spacing.sm },
});
