import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, MetaItem, Pill, Row } from '../../../components';
import { formatTime, joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectRecords } from '../../../redux/selectors';
import { hasEnded, type InterviewWithCard } from '../selectors';

type Props = { interview: InterviewWithCard };

export const InterviewRow = ({ interview }: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { id, jobId, card, startsAt, location } = interview;
  const job = useAppSelector(state => selectRecords(state).job[jobId]);
  const stage = useAppSelector(state => state.cache.stage[card.stageId]);
  const name = fullName(card.candidate);
  const isPast = hasEnded(interview);
  const locationItem = location ? (
    <MetaItem icon="map-marker-outline" label={location} numberOfLines={1} />
  ) : null;

  return (
    <Row
      leading={<Avatar name={name} />}
      numberOfLines={2}
      title={name}
      subtitle={joinDetails(job?.title, job?.clientName)}
      pill={
        <Pill hue={isPast ? 'slate' : 'violet'} label={formatTime(startsAt)} />
      }
      onPress={() => open('Interview', { jobId, cardId: card.id, id })}
    >
      {stage?.isTerminal && !isPast ? (
        <MetaItem
          icon="alert"
          color="amberInk"
          label={joinDetails(stage.name, t('interviews.stillBooked'))}
        />
      ) : (
        locationItem
      )}
    </Row>
  );
};
