import type { Job } from '@deskhand/core';
import { usePreventRemove } from '@react-navigation/native';
import {
  memo,
  useDeferredValue,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Screen,
  ScrollBody,
  SectionTabs,
  useLargeText,
  useWideWindow,
} from '../../components';
import { SyncBanner } from '../../components/connected';
import { useRecord } from '../../hooks';
import { useRoomBesideList } from '../../navigation/useRoomBesideList';
import type { ScreenProps } from '../../navigation/types';
import { sizes, spacing } from '../../theme';
import { NotesSection } from '../notes/NotesSection';
import { Board } from '../pipeline/Board';
import { BoardTools } from '../pipeline/components/BoardTools';
import { getPreferredBoardWidth } from '../pipeline/components/DraggableLanes';
import { JobBar } from './components/JobBar';
import { useBoardControls } from '../pipeline/useBoardControls';
import { RecordFallback } from '../records';
import { Timeline } from '../timeline/Timeline';
import { JobDetails } from './components/JobDetails';
import { JobHead } from './components/JobHead';
import { useJobMenu } from './useJobMenu';

type Props = Pick<ComponentProps<typeof JobBar>, 'menuItems'> & {
  job: Job;
  firstSection?: string;
};

const allSections = ['pipeline', 'details', 'notes', 'timeline'] as const;

// In a window shorter than these, what stands above the board would leave it room for too few cards.
const tallEnough = { phone: 620, wide: 760 };

const JobSections = ({ job, menuItems, firstSection }: Props): ReactElement => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const { height } = useWindowDimensions();
  const cramped =
    useLargeText() || height < tallEnough[wide ? 'wide' : 'phone'];
  const board = useBoardControls(job);
  const besideList = useRoomBesideList(getPreferredBoardWidth(board.laneCount));
  const [chosen, setChosen] = useState(firstSection);

  const detailsAbove = wide && !cramped;
  const sections = allSections.filter(
    key => key !== 'details' || !detailsAbove,
  );
  const section = sections.find(key => key === chosen) ?? 'pipeline';
  const shownBoard =
    section === 'pipeline' && board.cardCount > 0 ? board : undefined;
  const folded = cramped || shownBoard?.filter !== undefined;

  // On a phone, Back leaves selection mode before it leaves the job.
  usePreventRemove(!wide && shownBoard?.selectedIds !== undefined, () =>
    board.select(undefined),
  );

  return (
    <Screen>
      <JobBar
        job={job}
        board={shownBoard}
        menuItems={menuItems}
        folded={folded}
        needsBack={!besideList}
      />
      {detailsAbove && (
        <View style={styles.detailsAbove}>
          <JobDetails job={job} />
        </View>
      )}
      <View style={styles.tabLine}>
        <View style={styles.fill}>
          <SectionTabs
            tabs={sections.map(key => ({
              key,
              label: t(`pipeline.sections.${key}`),
            }))}
            active={section}
            onChange={setChosen}
          />
        </View>
        {wide && shownBoard && <BoardTools board={shownBoard} />}
      </View>
      <SyncBanner read={shownBoard?.read} />

      {section === 'pipeline' && <Board job={job} controls={board} />}
      {section === 'details' && (
        <ScrollBody contentContainerStyle={styles.details}>
          {cramped && !wide && (
            <View style={styles.head}>
              <JobHead job={job} />
            </View>
          )}
          <JobDetails job={job} />
        </ScrollBody>
      )}
      {section === 'notes' && (
        <View style={styles.column}>
          <NotesSection recordType="job" recordId={job.id} />
        </View>
      )}
      {section === 'timeline' && (
        <View style={styles.column}>
          <Timeline recordType="job" recordId={job.id} />
        </View>
      )}
    </Screen>
  );
};

type ContentProps = {
  record: Job | undefined;
  firstSection?: string;
  fallback: ReactNode;
};

const JobContent = memo(
  ({ record, firstSection, fallback }: ContentProps): ReactNode => {
    const { job, items, dialogs } = useJobMenu(record);
    return job ? (
      <>
        <JobSections
          key={job.id}
          job={job}
          menuItems={items}
          firstSection={firstSection}
        />
        {dialogs}
      </>
    ) : (
      fallback
    );
  },
);

const JobScreen = ({ route: { params } }: ScreenProps<'Job'>): ReactElement => {
  const read = useRecord('job', params.id);
  // Every move updates `stageCounts`. Deferring the job lets the lanes render before the header.
  const deferredJob = useDeferredValue(read.data);
  const job = deferredJob?.id === read.data?.id ? deferredJob : read.data;
  return (
    <JobContent
      record={job}
      firstSection={params.section}
      fallback={job ? null : <RecordFallback type="job" read={read} />}
    />
  );
};

const styles = StyleSheet.create({
  detailsAbove: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  tabLine: { flexDirection: 'row', alignItems: 'flex-end' },
  fill: { flex: 1 },
  details: { paddingTop: spacing.lg },
  head: { marginHorizontal: -spacing.gutter },
  column: { flex: 1, width: '100%', maxWidth: sizes.wideWindow },
});

export default JobScreen;
