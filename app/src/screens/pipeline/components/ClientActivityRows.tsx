import type { Application, Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { Row, RowGroup } from '../../../components';
import { formatAppointment } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectUpcomingInterviews } from '../../interviews/selectors';
import { SubmissionRow } from '../../shortlists/components/SubmissionRow';
import { selectSubmissions } from '../../shortlists/selectors';

type Props = { card: Application; stage: Stage; onNavigate(): void };

/** A card's upcoming interviews and its latest submission. */
export const ClientActivityRows = ({
  card,
  stage,
  onNavigate,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const submission = useAppSelector(state =>
    selectSubmissions(state, card).at(-1),
  );
  const interviews = useAppSelector(
    state => selectUpcomingInterviews(state, card),
    shallowEqual,
  );

  function openInterview(id?: string): void {
    onNavigate();
    open('Interview', { jobId: card.jobId, cardId: card.id, id });
  }

  return (
    <RowGroup>
      {interviews.map(({ id, startsAt, location }) => (
        <Row
          key={id}
          chevron
          numberOfLines={1}
          icon="calendar-clock-outline"
          hue={stage.isTerminal ? 'amber' : 'violet'}
          title={t('interviews.at', { time: formatAppointment(startsAt) })}
          subtitle={stage.isTerminal ? t('interviews.stillBooked') : location}
          onPress={() => openInterview(id)}
        />
      ))}
      {stage.isInterview && interviews.length === 0 && (
        <Row
          chevron
          icon="calendar-plus"
          hue="violet"
          title={t('interviews.setTime')}
          onPress={() => openInterview()}
        />
      )}
      {submission && (
        <SubmissionRow submission={submission} onNavigate={onNavigate} />
      )}
    </RowGroup>
  );
};
