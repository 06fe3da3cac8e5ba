import { byLaterMove } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, Row, RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';
import { stageHue } from '../../../theme/stageHue';
import { useCandidatePipelines } from '../../pipeline/useCandidatePipelines';
import type { Pair } from '../pair';

export const MergedPipelines = ({
  pair,
}: {
  pair: Pair;
}): ReactElement | null => {
  const { t } = useTranslation();
  const stages = useAppSelector(selectStages);
  const own = useCandidatePipelines(pair.survivor.id).pipelines;
  const theirs = useCandidatePipelines(pair.other.id).pipelines;
  const dropped = own.flatMap(({ card }) =>
    theirs
      .filter(rival => rival.job.id === card.jobId)
      .map(rival => byLaterMove(card, rival.card)[1]),
  );
  const kept = [...own, ...theirs].filter(
    ({ card }) => !dropped.includes(card),
  );

  return kept.length === 0 ? null : (
    <View>
      <SectionLabel label={t('merge.jobs')} />
      <RowGroup>
        {kept.map(({ card, job, stage }) => (
          <Row
            key={card.id}
            title={job.title}
            subtitle={
              dropped.some(({ jobId }) => jobId === job.id)
                ? t('merge.laterMove')
                : job.clientName
            }
            pill={<Pill label={stage.name} hue={stageHue(stage, stages)} />}
          />
        ))}
      </RowGroup>
    </View>
  );
};
