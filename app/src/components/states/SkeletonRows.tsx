import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Card } from '../layout/Card';
import { RowGroup } from '../rows/RowGroup';
import { Bone, Skeleton } from './Skeleton';

type Props = { count?: number; layout?: 'grouped' | 'cards' };

const Person = ({ index }: { index: number }): ReactElement => {
  const widthPercent = 55 + ((index * 13 + 12) % 20);
  return (
    <View style={styles.person}>
      <Bone width={40} height={40} />
      <View style={styles.lines}>
        <Bone width={`${widthPercent}%`} />
        <Bone faint width={`${widthPercent - 22}%`} />
      </View>
    </View>
  );
};

export const SkeletonRows = ({
  count = 5,
  layout = 'grouped',
}: Props): ReactElement => {
  const indexes = [...Array(count).keys()];
  return (
    <Skeleton style={styles.cards}>
      {layout === 'cards' ? (
        indexes.map(index => (
          <Card key={index} style={styles.card}>
            <Person index={index} />
            <Bone faint width="100%" height={8} />
            <Bone faint width="40%" />
          </Card>
        ))
      ) : (
        <RowGroup>
          {indexes.map(index => (
            <View key={index} style={styles.row}>
              <Person index={index} />
            </View>
          ))}
        </RowGroup>
      )}
    </Skeleton>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.betweenCards },
  card: { gap: spacing.lg },
  row: { paddingHorizontal: spacing.cardX, paddingVertical: spacing.cardY },
  person: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
