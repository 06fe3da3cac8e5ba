import { fullName, maxResumeBytes, type Job } from '@deskhand/core';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, IconButton, Inline } from '../../../components';
import { DiscardDialog, FormScreen } from '../../../components/connected';
import { useQueue } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { newId } from '../../../services/newId';
import { spacing } from '../../../theme';
import {
  DuplicateSheet,
  QuickFields,
  ReviewBanner,
  useCandidateForm,
} from '../../candidates/form';
import { FileText } from '../../files/components/FileText';
import type { Review } from '../useReview';
import { JobField } from '../../../components/connected/JobField';
import { ReviewNotices } from './ReviewNotices';

export type Saved = {
  candidateId: string;
  name: string;
  job: Job | null;
  threadId: string | undefined;
};

type Props = {
  title: string;
  review: Review;
  onSaved: (saved: Saved) => void;
  /** Set while stepping through the waiting list. */
  triage?: { onDismiss: () => void; onSkip?: () => void };
};

/** Room for the rail, the list, the resume and the form. */
const sideBySideWidth = 1_100;

export const ReviewForm = ({
  title,
  review,
  onSaved,
  triage,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const queue = useQueue();
  const sideBySide = useWindowDimensions().width >= sideBySideWidth;
  const { file, resume, email, suggestedJob } = review;
  const [job, setJob] = useState(suggestedJob);
  // The duplicate sheet can come between the button and the saving.
  const jobToJoin = useRef(job);
  const [pendingExit, setPendingExit] = useState<{ exit: () => void }>();

  const form = useCandidateForm({
    parsed: resume ?? undefined,
    initial: { resumeFileId: file.size > maxResumeBytes ? null : file.id },
    sourceEmailId: email?.id,
    onSaved(candidateId) {
      const joined = jobToJoin.current;
      if (joined) {
        const body = { id: newId(), jobId: joined.id, candidateId };
        queue('createApplication', { body });
      }
      // It has been dealt with even if it was not attached.
      queue('dismissNewResume', { params: { id: file.id } });
      const name = fullName(form.values);
      onSaved({ candidateId, name, job: joined, threadId: email?.threadId });
    },
  });
  const saveInto = (chosen: Job | null): void => {
    jobToJoin.current = chosen;
    form.save();
  };

  // Skip and Dismiss replace the form without navigating, so `FormScreen` cannot intercept them.
  function confirmExit(exit: () => void): void {
    if (Object.keys(form.changes).length > 0) {
      setPendingExit({ exit });
    } else {
      exit();
    }
  }

  const onSkip = triage?.onSkip;
  const triageLabel = t(job ? 'resumes.new.saveToJob' : 'common.save');
  const secondaryActions = triage && [
    job && { label: t('common.save'), onPress: () => saveInto(null) },
    onSkip && {
      label: t('resumes.new.skip'),
      onPress: () => confirmExit(onSkip),
    },
    {
      label: t('resumes.new.dismiss'),
      onPress: () => confirmExit(triage.onDismiss),
    },
  ];

  return (
    <FormScreen
      title={title}
      form={form}
      saveLabel={triage ? triageLabel : t('candidates.form.save')}
      onSave={() => saveInto(job)}
      actions={
        <IconButton
          icon="file-eye-outline"
          label={t('resumes.view')}
          onPress={() => open('Resume', { fileId: file.id })}
        />
      }
      header={<ReviewBanner form={form} />}
      aside={sideBySide && resume && <FileText fileId={file.id} />}
      footer={
        secondaryActions && (
          <Inline gap={spacing.sm}>
            {secondaryActions.map(
              action =>
                action && (
                  <Button
                    key={action.label}
                    variant="tint"
                    disabled={form.busy}
                    style={styles.secondaryButton}
                    {...action}
                  />
                ),
            )}
          </Inline>
        )
      }
    >
      <ReviewNotices review={review} showSource={Boolean(triage)} />
      <JobField
        job={job}
        isSuggested={job !== null && job.id === suggestedJob?.id}
        onChange={setJob}
      />
      <QuickFields form={form} />
      <DuplicateSheet form={form} />
      <DiscardDialog
        visible={pendingExit !== undefined}
        onKeep={() => setPendingExit(undefined)}
        onDiscard={() => pendingExit?.exit()}
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  secondaryButton: { flexGrow: 1, minWidth: '28%' },
});
