import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components';
import { useScreens } from '../../navigation/useScreens';
import { JobChoices } from './adding/JobChoices';
import { useAddToJob } from './adding/useAddToJob';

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

  return (
    <>
      <Sheet
        tall
        scroll={false}
        visible={visible}
        onClose={onClose}
        title={t('jobs.adding.toJob')}
        subtitle={count > 1 ? t('jobs.adding.people', { count }) : undefined}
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
