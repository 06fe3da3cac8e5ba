import {
  gapsFor,
  givesClientAway,
  takesCandidates,
  type Job,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectAgency } from '../../../redux/selectors';
import { selectBoardsOn } from '../selectors';

type Props = { job: Job };

/** What is amiss with a job that is public, or will be once it is open. */
export const AdvertWarning = ({ job }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { country } = useAppSelector(selectAgency);
  const boards = useAppSelector(selectBoardsOn)
    .filter(
      board => job.postToBoards && gapsFor(board, job, country).length > 0,
    )
    .map(board => t(`feeds.boards.names.${board}`))
    .join(', ');
  const [message, detail] = [
    givesClientAway(job) ? t('feeds.advert.givesAway') : '',
    boards && t('feeds.advert.lacksFor', { boards }),
  ].filter(Boolean);
  const advertised =
    takesCandidates(job.status) && (job.publishToWebsite || job.postToBoards);

  return advertised && message ? (
    <Banner
      hue="amber"
      icon="alert-outline"
      message={message}
      detail={detail}
      action={{
        label: t('feeds.advert.review'),
        onPress: () => open('Advert', { id: job.id }),
      }}
    />
  ) : null;
};
