import { tallies, type ActivityTotals, type Tally } from '@deskhand/core';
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
  useNarrowWindow,
} from '../../../components';
import { formatNumber } from '../../../format';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';

type Props = {
  counts: ActivityTotals['counts'];
  measure: Tally;
  onChoose: (memberId: string) => void;
  onOpen: (memberId: string, tally: Tally) => void;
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
const columnsThatFit = 4;
/** A larger count would wrap in the narrowest column, so the table becomes cards. */
const maxTableCount = 9_999;

/** A phone has room for four counts, so the table shows the set that holds the charted one. */
function columnsAround(measure: Tally): Tally[] {
  const first = tallies.slice(0, columnsThatFit);
  return first.includes(measure) ? first : tallies.slice(columnsThatFit);
}

export const CountsTable = ({
  counts,
  measure,
  onChoose,
  onOpen,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const isLargeText = useLargeText();
  const isNarrow = useNarrowWindow();
  const rowStyle = [styles.row, !isNarrow && styles.paddedRow];
  const columns = columnsAround(measure);
  const ranked = [...counts].sort((a, b) => b[measure] - a[measure]);
  const getHeading = (tally: Tally): string => t(`activity.tallies.${tally}`);
  const hasLargeCount = counts.some(row =>
    columns.some(tally => row[tally] > maxTableCount),
  );

  if (isLargeText || hasLargeCount) {
    return (
      <>
        {ranked.map(({ memberId, ...row }) => (
          <RowGroup key={memberId}>
            <Row
              title={memberName(memberId)}
              onPress={() => onChoose(memberId)}
            />
            {columns.map(tally => (
              <Row
                key={tally}
                chevron
                title={getHeading(tally)}
                titleVariant="body"
                value={formatNumber(row[tally])}
                onPress={() => onOpen(memberId, tally)}
              />
            ))}
          </RowGroup>
        ))}
      </>
    );
  }

  return (
    <RowGroup>
      <View aria-hidden style={[rowStyle, styles.head]}>
        <View style={styles.member}>
          <Text variant="micro" color="inkSoft" numberOfLines={1}>
            {t('activity.recruiter')}
          </Text>
        </View>
        {columns.map(tally => (
          <Text
            key={tally}
            centered
            variant="micro"
            bold={tally === measure}
            color={tally === measure ? 'brandInk' : 'inkSoft'}
            style={{ width: columnWidths[tally] }}
          >
            {getHeading(tally)}
          </Text>
        ))}
      </View>
      {ranked.map(({ memberId, ...row }) => (
        <View key={memberId} style={rowStyle}>
          <Touchable
            feedback="tint"
            aria-label={t('activity.showOnly', { name: memberName(memberId) })}
            style={styles.member}
            onPress={() => onChoose(memberId)}
          >
            {!isNarrow && <Avatar name={memberName(memberId)} size={30} />}
            <Text variant="strong" numberOfLines={1} style={styles.name}>
              {memberName(memberId, 'first')}
            </Text>
          </Touchable>
          {columns.map(tally => (
            <Touchable
              key={tally}
              feedback="tint"
              aria-label={`${memberName(memberId)}, ${getHeading(tally)}: ${row[tally]}`}
              style={[styles.count, { width: columnWidths[tally] }]}
              onPress={() => onOpen(memberId, tally)}
            >
              <Text
                centered
                bold={tally === measure}
                color={tally === measure ? 'brandInk' : 'ink'}
              >
                {formatNumber(row[tally])}
              </Text>
            </Touchable>
          ))}
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  paddedRow: { paddingRight: spacing.sm },
  head: { alignItems: 'flex-end', paddingVertical: spacing.sm },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.cardX,
  },
  name: { flex: 1 },
  count: { justifyContent: 'center' },
});
