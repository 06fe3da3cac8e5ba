import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components';
import { joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectMailForAdding } from '../triggers/selectors';
import { JobChoices } from './JobChoices';
import { useAddToJob } from './useAddToJob';

type Props = {
  visible: boolean;
  onClose: () => void;
  candidateIds: readonly string[];
  onAdded?: (job: Job) => void;
};

export const AddToJobSheet = ({
  visible,
  onClose,
  candidateIds,
  onAdded,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { add, dialog } = useAddToJob(visible ? candidateIds : [], job => {
    onClose();
    onAdded?.(job);
  });
  const count = candidateIds.length;
  const mailCount = useAppSelector(state =>
    visible ? selectMailForAdding(state, candidateIds) : 0,
  );

  return (
    <>
      <Sheet
        tall
        scroll={false}
        visible={visible}
        onClose={onClose}
        title={t('jobs.adding.toJob')}
        subtitle={joinDetails(
          count > 1 && t('jobs.adding.people', { count }),
          mailCount > 0 && t('triggers.sendsCount', { count: mailCount }),
        )}
      >
        <JobChoices
          candidateIds={candidateIds}
          onChoose={job => add(job, candidateIds)}
          onNewJob={() => {
            onClose();
            open('JobForm');
          }}
        />
      </Sheet>
      {dialog}
    </>
  );
};
