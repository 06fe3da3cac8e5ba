import { isLive, type Application, type Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';
import { formatMoney, joinDetails } from '../../../format';
import { useScreens } from '../../../navigation/useScreens';
import { formatStart } from '../cardLabels';
import { useCandidatePipelines } from '../useCandidatePipelines';

type Props = { card: Application; job: Job; onLeave(): void };

/** A placed card's terms, and the other jobs that still count on the person. */
export const PlacementRows = ({ card, job, onLeave }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { pipelines } = useCandidatePipelines(card.candidateId);
  const money = (field: 'pay' | 'fee'): string | null =>
    card[field] &&
    t(`pipeline.placement.${field}`, {
      amount: formatMoney(Number(card[field]), job.currency),
    });
  const terms = joinDetails(
    card.startDate && formatStart(card.startDate),
    money('pay'),
    money('fee'),
  );

  return (
    <RowGroup>
      <Row
        chevron
        icon="handshake-outline"
        hue="good"
        title={t('pipeline.placement.title')}
        subtitle={terms || t('pipeline.placement.add')}
        onPress={() => {
          onLeave();
          open('Placement', { jobId: job.id, id: card.id });
        }}
      />
      {pipelines
        .filter(other => !other.stage.isTerminal && isLive(other.job.status))
        .map(other => (
          <Row
            key={other.card.id}
            chevron
            icon="briefcase-clock-outline"
            hue="amber"
            title={t('pipeline.placement.stillIn', { stage: other.stage.name })}
            subtitle={joinDetails(other.job.title, other.job.clientName)}
            onPress={() => {
              onLeave();
              open('Job', { id: other.job.id });
            }}
          />
        ))}
    </RowGroup>
  );
};
