import { takesCandidates } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Columns,
  EmptyState,
  FooterBar,
  Screen,
  TopBar,
} from '../../components';
import { useRecord } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { RecordFallback } from '../records';
import { AddingNote } from '../triggers/components/AddingNote';
import { CandidateChoices } from '../addToJob/CandidateChoices';

const AddCandidatesScreen = ({
  route: {
    params: { jobId },
  },
}: ScreenProps<'AddCandidates'>): ReactElement => {
  const { t } = useTranslation();
  const { open, back } = useScreens();
  const read = useRecord('job', jobId);
  const job = read.data;

  if (!job) {
    return <RecordFallback type="job" read={read} />;
  }
  return (
    <Screen maxWidth={sizes.form}>
      <TopBar
        title={t('jobs.adding.title', { title: job.title })}
        onClose={back}
      />
      {takesCandidates(job.status) ? (
        <>
          <CandidateChoices job={job} />
          <FooterBar>
            <AddingNote />
            <Columns>
              <Button
                variant="outline"
                label={t('jobs.adding.create')}
                onPress={() => open('CandidateForm', { jobId })}
              />
              <Button label={t('common.done')} onPress={back} />
            </Columns>
          </FooterBar>
        </>
      ) : (
        <EmptyState
          icon="archive-outline"
          hue="slate"
          title={t('jobs.adding.ended')}
        />
      )}
    </Screen>
  );
};

export default AddCandidatesScreen;
