import { maxCardsPerMove } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  FooterBar,
  useLargeText,
  useWideWindow,
} from '../../../components';
import { spacing } from '../../../theme';
import type { BoardState } from '../useBoard';

type Props = {
  board: BoardState;
  selectedIds: ReadonlySet<string>;
  onMove(): void;
};

const roomForIcon = 360;

export const SelectionBar = ({
  board,
  selectedIds,
  onMove,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const { width } = useWindowDimensions();
  const stacked = useLargeText();

  // "All" is what the user is looking at: a phone's one lane, or the lanes picked from in a wide window.
  const allIds = board.lanes
    .filter(({ cards, stage }, index) => {
      if (!wide) {
        return index === board.laneIndex;
      }
      return selectedIds.size > 0
        ? cards.some(({ id }) => selectedIds.has(id))
        : !stage.isTerminal;
    })
    .flatMap(({ cards }) => cards.map(({ id }) => id))
    .slice(0, maxCardsPerMove);
  const hasAll =
    selectedIds.size > 0 && allIds.every(id => selectedIds.has(id));

  return (
    <FooterBar style={!stacked && styles.bar}>
      <Button
        variant="outline"
        label={t(hasAll ? 'common.clear' : 'pipeline.select.all')}
        onPress={() => board.select(hasAll ? [] : [...selectedIds, ...allIds])}
      />
      <Button
        icon={width >= roomForIcon ? 'swap-horizontal' : undefined}
        label={
          selectedIds.size > 0
            ? t('pipeline.moveMany', { count: selectedIds.size })
            : t('pipeline.move')
        }
        disabled={selectedIds.size === 0}
        onPress={onMove}
        style={!wide && !stacked && styles.main}
      />
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
  main: { flex: 1 },
});
