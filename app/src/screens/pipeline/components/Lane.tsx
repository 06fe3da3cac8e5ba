import type { Application, Stage } from '@deskhand/core';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type FlatList } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Icon, List, Text } from '../../../components';
import { makeStyles, radius, spacing } from '../../../theme';
import { scrollsOnlyDown, selfContained } from '../platformProps';
import { placeCards, type CardShape } from '../cardSize';
import { areCardsEqual } from '../../../hooks/useJobCards';
import type { LaneOfCards } from '../lanes';
import { useScrollAnchor } from '../useScrollAnchor';
import { useSettling } from '../useSettling';
import { DeferredMount } from './DeferredMount';
import { LaneHead } from './LaneHead';
import { PipelineCard, type CardEvents } from './PipelineCard';
import { Settle } from './Settle';

export type LaneProps = LaneOfCards & {
  shape: CardShape;
  events: CardEvents;
  selectedIds: ReadonlySet<string> | undefined;
  litId: string | undefined;
  openingsLeft: number;
  onReview(stage: Stage): void;
  onRefresh(): Promise<void>;
};

type Props = LaneProps & { liftedId?: string; dropTarget?: boolean };

// A card that mounts later than this after a change was scrolled to, and has nothing to settle from.
const settlesWithinMs = 500;

// Cards are not measured, so they need no wrapper, which would render again whenever their place changed.
const BareCell = ({ children }: PropsWithChildren): ReactNode => children;

const sameLane = (
  { cards: before, ...was }: Props,
  { cards: after, ...is }: Props,
): boolean => shallowEqual(was, is) && areCardsEqual(before, after);

export const Lane = memo((props: Props): ReactElement => {
  const {
    stage,
    hue,
    cards,
    shape,
    events,
    selectedIds,
    litId,
    liftedId,
    openingsLeft,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const list = useRef<FlatList<Application>>(null);
  const scrolledTo = useRef(0);
  const settling = useSettling(cards);

  const placeOf = useMemo(
    () => placeCards(cards, stage, shape),
    [cards, stage, shape],
  );
  const keptPlace = useScrollAnchor({ list, scrolledTo, cards, placeOf });

  const litIndex = litId ? cards.findIndex(({ id }) => id === litId) : -1;
  useEffect(() => {
    if (litIndex >= 0) {
      list.current?.scrollToIndex({ index: litIndex, viewPosition: 0.3 });
    }
  }, [litIndex]);

  const settlesHere = (index: number): boolean =>
    settling?.index === index &&
    Date.now() - settling.at < settlesWithinMs &&
    placeOf(index + 1).offset > scrolledTo.current;
  const isInViewport = (index: number): boolean => {
    const { offset, length } = placeOf(index);
    const top = offset - scrolledTo.current;
    return top + length > 0 && top < windowHeight;
  };
  const reviewable = !stage.isTerminal && cards.length > 0 && !selectedIds;

  return (
    <View
      role="group"
      aria-label={stage.name}
      style={[
        styles.lane,
        shape.narrow && styles.closed,
        props.dropTarget && styles.target,
      ]}
    >
      <LaneHead
        stage={stage}
        hue={hue}
        count={cards.length}
        narrow={shape.narrow}
        onReview={reviewable ? props.onReview : undefined}
      />
      <List
        ref={list}
        data={cards}
        underDock={!shape.narrow}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={3}
        getItemLayout={(_cards, index) => placeOf(index)}
        CellRendererComponent={BareCell}
        {...keptPlace}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) =>
          (scrolledTo.current = nativeEvent.contentOffset.y)
        }
        onRefresh={props.onRefresh}
        style={shape.narrow && scrollsOnlyDown}
        contentContainerStyle={styles.cards}
        renderItem={({ item, index }) => (
          <>
            {settling && settlesHere(index) && (
              <Settle
                key={settling.at}
                distance={settling.places * placeOf(index).length}
              />
            )}
            <DeferredMount
              isVisible={isInViewport(index)}
              placeholderHeight={placeOf(index).length}
            >
              <PipelineCard
                card={item}
                stage={stage}
                shape={shape}
                events={events}
                selected={selectedIds?.has(item.id)}
                lit={item.id === litId}
                lifted={item.id === liftedId}
              />
            </DeferredMount>
          </>
        )}
        ListEmptyComponent={
          openingsLeft > 0 ? null : (
            <Text variant="meta" color="inkSoft" centered style={styles.empty}>
              {t(
                props.filtered
                  ? 'pipeline.noMatchesInLane'
                  : 'pipeline.emptyLane',
                { stage: stage.name },
              )}
            </Text>
          )
        }
        ListFooterComponent={
          openingsLeft > 0 ? (
            <View style={styles.opening}>
              <Icon name="flag-checkered" size={18} />
              <Text variant="meta" color="inkSoft" centered>
                {t('pipeline.openingsLeft', { count: openingsLeft })}
              </Text>
            </View>
          ) : null
        }
      />
    </View>
  );
}, sameLane);

const useStyles = makeStyles(colors => ({
  lane: {
    ...selfContained,
    flex: 1,
    borderTopLeftRadius: radius.dock,
    borderTopRightRadius: radius.dock,
    backgroundColor: colors.lane,
    overflow: 'hidden',
  },
  closed: { borderRadius: radius.dock },
  target: {
    backgroundColor: colors.brandWash,
    outlineWidth: 2,
    outlineOffset: -2,
    outlineStyle: 'solid',
    outlineColor: colors.brand,
  },
  cards: { paddingTop: 0, paddingHorizontal: spacing.sm },
  empty: { paddingVertical: spacing.xxl },
  opening: {
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
}));
