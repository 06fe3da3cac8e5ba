import type { Application } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LinkButton,
  Pill,
  Row,
  RowGroup,
  SectionLabel,
  SkeletonRows,
} from '../../components';
import { ReadFallback } from '../../components/connected';
import { daysSince, joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectStages } from '../../redux/selectors';
import { stageHue } from '../../theme/stageHue';
import { useCandidatePipelines } from './useCandidatePipelines';

type Props = {
  candidateId: string;
  onMove: (applicationId: string) => void;
  onAddToJob?: () => void;
};

/** The jobs that a candidate is in. A row opens its job, and its stage calls `onMove`. */
export const CandidatePipelines = ({
  candidateId,
  onMove,
  onAddToJob,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const stages = useAppSelector(selectStages);
  const { read, pipelines } = useCandidatePipelines(candidateId);

  const ageOf = ({ movedAt, moveId }: Application): string => {
    const count = daysSince(movedAt);
    if (count > 0) {
      return t('pipeline.days', { count });
    }
    return t(
      moveId
        ? 'pipeline.candidate.movedToday'
        : 'pipeline.candidate.addedToday',
    );
  };

  return (
    <View>
      <SectionLabel label={t('pipeline.candidate.title')} />
      {pipelines.length === 0 && (
        <ReadFallback
          compact
          read={read}
          parentRecordId={candidateId}
          errorTitle={t('pipeline.candidate.loadFailed')}
          skeleton={<SkeletonRows count={1} />}
        >
          <RowGroup>
            <Row
              title={t('pipeline.candidate.empty')}
              titleVariant="body"
              titleColor="inkSoft"
              action={
                onAddToJob && (
                  <LinkButton
                    label={t('pipeline.candidate.add')}
                    onPress={onAddToJob}
                  />
                )
              }
            />
          </RowGroup>
        </ReadFallback>
      )}
      <RowGroup>
        {pipelines.map(({ card, job, stage }) => (
          <Row
            key={card.id}
            numberOfLines={2}
            title={job.title}
            subtitle={joinDetails(job.clientName, ageOf(card), card.reason)}
            onPress={() => openRecord('job', job.id)}
            action={
              <View style={styles.stage}>
                <Pill
                  label={stage.name}
                  hue={stageHue(stage, stages)}
                  aria-label={t('pipeline.candidate.stageIn', {
                    stage: stage.name,
                    job: job.title,
                  })}
                  onPress={() => onMove(card.id)}
                />
              </View>
            }
          />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({ stage: { maxWidth: 140 } });
