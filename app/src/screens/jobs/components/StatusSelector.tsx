import {
  nextStatuses,
  takesCandidates,
  type Job,
  type NextStatus,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { MenuSheet, type IconName, type MenuItem } from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectMailForStatus } from '../../triggers/selectors';
import { useChangeStatus } from '../useChangeStatus';
import { useCopyItem } from '../useCopyItem';
import { FillJobDialog } from './FillJobDialog';
import {
  JobStatusPill,
  statusHues,
} from '../../../components/labels/JobStatusPill';

type Props = {
  job: Job;
  /** Called once the user has filled or closed the job. */
  onEnded: () => void;
};

const icons: Record<NextStatus, IconName> = {
  open: 'play',
  on_hold: 'pause',
  filled: 'flag-checkered',
  closed: 'archive-outline',
};

export const StatusSelector = ({ job, onEnded }: Props): ReactElement => {
  const { t } = useTranslation();
  const changeStatus = useChangeStatus();
  const copyItem = useCopyItem();
  const [asking, setAsking] = useState<'status' | 'fill'>();
  const close = (): void => setAsking(undefined);
  const unlisted = !job.publishToWebsite && !job.postToBoards;
  const mailNotes = useAppSelector(
    state =>
      nextStatuses[job.status].map(status => {
        const count = selectMailForStatus(state, job.id, status);
        return count > 0 && t('triggers.sendsCount', { count });
      }),
    shallowEqual,
  );

  async function moveTo(status: NextStatus): Promise<void> {
    close();
    if ((await changeStatus(job.id, status)) && !takesCandidates(status)) {
      onEnded();
    }
  }

  const moves = nextStatuses[job.status].map((status, index): MenuItem => ({
    label: t(`timeline.choices.status.${status}`),
    detail: joinDetails(
      status === 'open' && unlisted
        ? t('jobs.status.openUnlisted')
        : t(`jobs.status.effect.${status}`),
      mailNotes[index],
    ),
    icon: icons[status],
    hue: statusHues[status],
    // Filling is the one move with no way back.
    onPress: () => (status === 'filled' ? setAsking('fill') : moveTo(status)),
  }));

  return (
    <>
      <JobStatusPill status={job.status} onPress={() => setAsking('status')} />
      <MenuSheet
        visible={asking === 'status'}
        onClose={close}
        title={t('jobs.status.change')}
        trailing={<JobStatusPill status={job.status} />}
        items={job.status === 'filled' ? [copyItem(job)] : moves}
      />
      <FillJobDialog
        jobId={job.id}
        visible={asking === 'fill'}
        onClose={close}
        onFill={() => moveTo('filled')}
      />
    </>
  );
};
