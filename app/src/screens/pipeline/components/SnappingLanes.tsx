import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, radius, spacing } from '../../../theme';
import type { BoardState } from '../useBoard';
import { useLaneScroll } from '../useLaneScroll';
import { AfterCards } from './AfterCards';
import { DeferredMount } from './DeferredMount';
import { Lane, type LaneProps } from './Lane';
import { StageStrip } from './StageStrip';

type Props = { board: BoardState; lanes: LaneProps[] };

/** The board on a phone: one lane at a time, with the next one peeking. */
export const SnappingLanes = ({ board, lanes }: Props): ReactElement => {
  const styles = useStyles();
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
            <DeferredMount isVisible={index === laneIndex}>
              <Lane key={lane.sort} {...lane} />
            </DeferredMount>
          </View>
        ))}
      </ScrollView>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  // Has the lane's background, which shows until a deferred lane mounts.
  slot: {
    height: '100%',
    marginLeft: spacing.gutter,
    borderTopLeftRadius: radius.dock,
    borderTopRightRadius: radius.dock,
    backgroundColor: colors.lane,
  },
}));
