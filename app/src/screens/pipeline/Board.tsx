import {
  countCards,
  takesCandidates,
  type Job,
  type Stage,
} from '@deskhand/core';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, useWideWindow } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectStages } from '../../redux/selectors';
import { useFontScale } from '../../theme';
import { arrowKeyProps } from './platformProps';
import { BoardSkeleton } from './components/BoardSkeleton';
import { ClientActivityLoader } from './components/ClientActivityLoader';
import { DraggableLanes } from './components/DraggableLanes';
import { FilterBar } from './components/FilterBar';
import type { LaneProps } from './components/Lane';
import type { CardEvents } from './components/PipelineCard';
import { SelectionBar } from './components/SelectionBar';
import { SnappingLanes } from './components/SnappingLanes';
import { noFilter } from './lanes';
import { MoveFlow, type MoveFlowHandle } from './MoveFlow';
import { toReviewParams } from './review/reviewParams';
import { useBoard } from './useBoard';
import type { BoardControls } from './useBoardControls';

type Props = { job: Job; controls: BoardControls };

const litMs = 2_500;

export const Board = ({ job, controls }: Props): ReactElement => {
  const board = useBoard(job.id, controls);
  const { read, filter, selectedIds, select, toggleSelected, setLaneIndex } =
    board;
  const { t } = useTranslation();
  const { open } = useScreens();
  const wide = useWideWindow();
  const fontScale = useFontScale();
  const stages = useAppSelector(selectStages);
  const flow = useRef<MoveFlowHandle>(null);
  const [litId, setLitId] = useState<string>();

  useEffect(() => {
    const timer = litId
      ? setTimeout(() => setLitId(undefined), litMs)
      : undefined;
    return () => clearTimeout(timer);
  }, [litId]);

  const shape = useMemo(() => ({ narrow: wide, fontScale }), [wide, fontScale]);
  const events = useMemo<CardEvents>(
    () => ({
      onOpen: ({ id }) => flow.current?.open([id]),
      onSelect: ({ id }) => toggleSelected(id),
    }),
    [toggleSelected],
  );
  const endSelection = useCallback(() => select(undefined), [select]);
  const showCard = useCallback(
    (id: string, stage: Stage) => {
      setLaneIndex(
        Math.max(
          stages.findIndex(other => other.id === stage.id),
          0,
        ),
      );
      setLitId(id);
    },
    [stages, setLaneIndex],
  );
  const onReview = useCallback(
    (stage: Stage) =>
      open('ReviewStage', toReviewParams(job.id, stage.id, filter ?? noFilter)),
    [open, job.id, filter],
  );

  const takesMore = takesCandidates(job.status);
  const placedStage = stages.find(({ kind }) => kind === 'placed');
  const lanes = board.lanes.map<LaneProps>(lane => ({
    ...lane,
    shape,
    events,
    selectedIds,
    litId,
    openingsLeft:
      takesMore && lane.stage === placedStage
        ? job.openings - countCards(job, stages, 'placed')
        : 0,
    onReview,
    onRefresh: read.reload,
  }));

  // A few cards that came with other records are not the board, whose size the job's counts give.
  const expected = countCards(job, stages);
  const isPartial = read.status === 'loading' && board.cards.length < expected;

  const body = (): ReactElement => {
    if (board.cards.length === 0 || isPartial) {
      const add = {
        icon: 'plus',
        label: t('pipeline.addCandidate'),
        onPress: () => open('AddCandidates', { jobId: job.id }),
      } as const;
      const empty = (
        <EmptyState
          title={t('pipeline.empty')}
          action={takesMore ? add : undefined}
        />
      );
      return expected === 0 ? (
        empty
      ) : (
        <ReadFallback
          read={read}
          parentRecordId={job.id}
          errorTitle={t('pipeline.loadFailed')}
          skeleton={<BoardSkeleton />}
        >
          {empty}
        </ReadFallback>
      );
    }
    if (filter && lanes.every(({ cards }) => cards.length === 0)) {
      const clear = {
        label: t('common.clearFilters'),
        onPress: () => board.setFilter({ ...noFilter, sort: filter.sort }),
      };
      return (
        <EmptyState
          compact
          icon="filter-off-outline"
          title={t('common.noMatches')}
          action={clear}
        />
      );
    }
    return wide ? (
      <DraggableLanes
        lanes={lanes}
        events={events}
        selectedIds={selectedIds}
        onDrop={(ids, stage) => flow.current?.moveTo(ids, stage)}
      />
    ) : (
      <SnappingLanes board={board} lanes={lanes} />
    );
  };

  return (
    <>
      {filter && <FilterBar filter={filter} onChange={board.setFilter} />}
      <View style={styles.body} {...arrowKeyProps}>
        {body()}
      </View>
      {selectedIds && (
        <SelectionBar
          jobId={job.id}
          board={board}
          selectedIds={selectedIds}
          onMove={() => flow.current?.open([...selectedIds])}
        />
      )}
      <ClientActivityLoader job={job} />
      <MoveFlow ref={flow} onMoved={endSelection} onShowCard={showCard} />
    </>
  );
};

const styles = StyleSheet.create({ body: { flex: 1 } });
