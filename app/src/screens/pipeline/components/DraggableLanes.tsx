import type { Application, Stage } from '@deskhand/core';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Pill } from '../../../components';
import { spacing } from '../../../theme';
import { useCardDrag } from '../useCardDrag';
import { Lane, type LaneProps } from './Lane';
import { PipelineCard, type CardEvents } from './PipelineCard';

type Props = {
  lanes: LaneProps[];
  events: CardEvents;
  selectedIds: ReadonlySet<string> | undefined;
  onDrop(ids: string[], stage: Stage): void;
};

const minLaneWidth = 120;
/** Below this, cards truncate names of ordinary length. */
const preferredLaneWidth = 150;

export const getPreferredBoardWidth = (laneCount: number): number =>
  laneCount * (preferredLaneWidth + spacing.sm) -
  spacing.sm +
  2 * spacing.gutter;

/** The board in a wide window: every lane at once, and cards that drag between them. */
export const DraggableLanes = ({
  lanes,
  events,
  selectedIds,
  onDrop,
}: Props): ReactElement => {
  const carriedWith = ({ id }: Application): string[] =>
    selectedIds?.has(id) ? [...selectedIds] : [id];
  const { drag, gesture, rowProps, ghostStyle, grab, wasDragged } = useCardDrag(
    lanes.length,
    (card, index) => {
      const lane = lanes[index];
      if (lane) {
        onDrop(carriedWith(card), lane.stage);
      }
    },
  );
  const dragEvents = useMemo<CardEvents>(
    () => ({
      onOpen: card => wasDragged() || events.onOpen(card),
      onSelect: card => wasDragged() || events.onSelect(card),
      onGrab: grab,
    }),
    [events, grab, wasDragged],
  );
  const origin = lanes.find(({ stage }) => stage.id === drag?.card.stageId);
  const carried = drag ? carriedWith(drag.card).length : 0;

  return (
    <ScrollView
      horizontal
      scrollEnabled={!drag}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.board}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View style={styles.row} {...rowProps}>
          {lanes.map((lane, index) => (
            <View key={lane.stage.id} style={styles.slot}>
              <Lane
                key={lane.sort}
                {...lane}
                events={dragEvents}
                liftedId={lane === origin ? drag?.card.id : undefined}
                dropTarget={index === drag?.overIndex && lane !== origin}
              />
            </View>
          ))}
          {drag && origin && (
            <Animated.View aria-hidden style={[styles.ghost, ghostStyle]}>
              <PipelineCard
                lit
                card={drag.card}
                stage={origin.stage}
                shape={origin.shape}
                events={events}
              />
              {carried > 1 && (
                <View style={styles.count}>
                  <Pill solid hue="brand" label={String(carried)} />
                </View>
              )}
            </Animated.View>
          )}
        </View>
      </GestureDetector>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  board: { flexGrow: 1, padding: spacing.gutter, paddingBottom: spacing.md },
  row: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  slot: { width: minLaneWidth, flexGrow: 1 },
  ghost: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'none',
  },
  count: { position: 'absolute', top: -spacing.md, right: 0 },
});
