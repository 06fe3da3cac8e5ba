import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody, TopBar } from '../../../components';
import { ReadFallback, SyncBanner } from '../../../components/connected';
import { useAppSelector, useRead, useRecord } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useScreens } from '../../../navigation/useScreens';
import { selectStages } from '../../../redux/selectors';
import { sizes } from '../../../theme';
import { RecordFallback } from '../../records';
import { arrangeLanes, nextStage } from '../lanes';
import { useJobCards } from '../../../hooks/useJobCards';
import { ReviewDeck } from './ReviewDeck';
import { filterOf } from './reviewParams';
import { ReviewProgress } from './ReviewProgress';
import { ReviewSummary } from './ReviewSummary';
import { useReview } from './useReview';

const ReviewStageScreen = ({
  route: { params },
}: ScreenProps<'ReviewStage'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const jobRead = useRecord('job', params.jobId);
  const read = useRead('getPipeline', { params: { id: params.jobId } });
  const stages = useAppSelector(selectStages);
  const cards = useJobCards(params.jobId);
  const lane = useMemo(
    () =>
      arrangeLanes(cards, stages, filterOf(params)).find(
        ({ stage }) => stage.id === params.stageId,
      ),
    [cards, stages, params],
  );
  const review = useReview(lane?.cards ?? []);
  const job = jobRead.data;
  if (!job) {
    return <RecordFallback type="job" read={jobRead} />;
  }

  const [card] = review.waiting;
  const next = lane && nextStage(lane.stage, stages);
  const rejected = stages.find(({ kind }) => kind === 'rejected');
  const started = card !== undefined || review.decisions.length > 0;
  const ending =
    lane && next ? (
      <ReviewSummary stage={lane.stage} review={review} onDone={back} />
    ) : (
      <EmptyState
        icon="cards-outline"
        hue="slate"
        title={t('pipeline.review.unavailable')}
      />
    );

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar
        title={lane && t('pipeline.review.title', { stage: lane.stage.name })}
        onClose={back}
      />
      <SyncBanner />
      {started && <ReviewProgress review={review} />}
      {card && next && rejected ? (
        <ReviewDeck
          job={job}
          card={card}
          review={review}
          next={next}
          rejected={rejected}
        />
      ) : (
        <ScrollBody>
          {started ? (
            ending
          ) : (
            <ReadFallback read={read} errorTitle={t('pipeline.loadFailed')}>
              {ending}
            </ReadFallback>
          )}
        </ScrollBody>
      )}
      {review.fillPrompt}
    </Screen>
  );
};

export default ReviewStageScreen;
