import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useToast } from '../../context/ToastContext';
import { useQueue } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import type { Saved } from './components/ReviewForm';
import { ResumeReview } from './ResumeReview';
import { useTriage } from './useTriage';

const NewResumesScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { showToast } = useToast();
  const queue = useQueue();
  const { current, left, pausing, read, finish, skip } = useTriage();

  if (!current) {
    return (
      <Screen maxWidth={sizes.form}>
        <TopBar title={t('resumes.new.title')} onClose={back} />
        <ScrollBody>
          <ReadFallback read={read} errorTitle={t('resumes.new.loadFailed')}>
            <EmptyState
              icon="check"
              hue="good"
              title={t('resumes.new.empty')}
              detail={t('resumes.new.emptyDetail')}
              action={{ label: t('common.done'), onPress: back }}
            />
          </ReadFallback>
        </ScrollBody>
      </Screen>
    );
  }

  const onSaved = ({ name, job }: Saved): void => {
    finish();
    showToast({
      message: job
        ? t('resumes.addedNamed', { name, job: job.title })
        : t('resumes.savedNamed', { name }),
    });
  };
  const onDismiss = async (): Promise<void> => {
    const params = { id: current.id };
    const body = { emailId: current.emailId };
    if (await queue('dismissNewResume', { params })) {
      finish();
      showToast({
        message: t('resumes.new.dismissed'),
        action: {
          label: t('common.undo'),
          onPress: () => queue('restoreNewResume', { params, body }),
        },
      });
    }
  };

  return (
    <ResumeReview
      key={current.id}
      title={t('resumes.new.left', { count: left })}
      fileId={current.id}
      emailId={current.emailId}
      held={pausing}
      onSaved={onSaved}
      triage={{ onDismiss, onSkip: skip }}
    />
  );
};

export default NewResumesScreen;
