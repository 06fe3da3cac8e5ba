import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import type { ScreenProps } from '../../navigation/types';
import type { Saved } from './components/ReviewForm';
import { ResumeReview } from './ResumeReview';

const ReviewScreen = ({
  route: { params },
}: ScreenProps<'Review'>): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();

  function returnToThread({ candidateId, job, threadId }: Saved): void {
    const savedId = job ? undefined : candidateId;
    navigation.dispatch(
      StackActions.popTo('Thread', { id: threadId, savedId }),
    );
    if (job) {
      showToast({ message: t('resumes.savedToJob', { job: job.title }) });
    }
  }

  return (
    <ResumeReview
      title={t('resumes.reviewTitle')}
      fileId={params.fileId}
      emailId={params.emailId}
      onSaved={returnToThread}
    />
  );
};

export default ReviewScreen;
