import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { BoardState } from '../useBoard';
import { useLaneScroll } from '../useLaneScroll';
import { AfterCards } from './AfterCards';
import { DeferredMount } from './DeferredMount';
import { Lane, type LaneProps } from './Lane';
import { StageStrip } from './StageStrip';

type Props = { board: BoardState; lanes: LaneProps[] };

/** The board on a phone: one lane at a time, with the next one peeking. */
export const SnappingLanes = ({ board, lanes }: Props): ReactElement => {
  const { laneWidth, scrollProps } = useLaneScroll(board);
  const { laneIndex } = board;

  return (
    <>
      <AfterCards mode={String(laneIndex)}>
        <StageStrip
          lanes={lanes}
          current={laneIndex}
          onChoose={board.setLaneIndex}
        />
      </AfterCards>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
      >
        {lanes.map((lane, index) => (
          <View key={lane.stage.id} style={[styles.slot, { width: laneWidth }]}>
            <DeferredMount
              isVisible={index === laneIndex || index === laneIndex + 1}
            >
              <Lane key={lane.sort} {...lane} />
            </DeferredMount>
          </View>
        ))}
      </ScrollView>
    </>
  );
};

const styles = StyleSheet.create({
  slot: { height: '100%', marginLeft: spacing.gutter },
});
