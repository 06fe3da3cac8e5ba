import type { Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import type { Review } from './useReview';

type Props = { stage: Stage; review: Review; onDone(): void };

export const ReviewSummary = ({
  stage,
  review,
  onDone,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { decisions, skippedCount: skipped } = review;
  const destinations = decisions.flatMap(decision => decision.stage ?? []);
  const rejected = destinations.filter(
    ({ kind }) => kind === 'rejected',
  ).length;
  const done = { label: t('pipeline.review.backToBoard'), onPress: onDone };
  const revisit = {
    label: t('pipeline.review.revisit', { count: skipped }),
    onPress: review.revisitSkipped,
  };

  return decisions.length === 0 ? (
    <EmptyState
      title={t('pipeline.emptyLane', { stage: stage.name })}
      action={done}
    />
  ) : (
    <EmptyState
      icon="check-all"
      hue="good"
      title={t('pipeline.review.finished', { stage: stage.name })}
      detail={t('pipeline.review.summary', {
        advanced: destinations.length - rejected,
        rejected,
        skipped,
      })}
      action={done}
      secondaryAction={skipped > 0 ? revisit : undefined}
    />
  );
};
