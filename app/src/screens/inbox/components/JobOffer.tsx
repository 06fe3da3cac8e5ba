import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../context/ToastContext';
import { AddToJobSheet } from '../../addToJob/AddToJobSheet';

type Props = { savedId: string | undefined };

/** Confirms a candidate saved from this thread, and offers to add them to a job. */
export const JobOffer = ({ savedId }: Props): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [candidateIds, setCandidateIds] = useState<string[]>([]);
  const [visible, setVisible] = useState(false);

  useEffect(() => {
    if (savedId) {
      navigation.dispatch(CommonActions.setParams({ savedId: undefined }));
      const onPress = (): void => {
        setCandidateIds([savedId]);
        setVisible(true);
      };
      showToast({
        message: t('resumes.saved'),
        action: { label: t('resumes.job'), onPress },
      });
    }
  }, [savedId, navigation, showToast, t]);

  return (
    <AddToJobSheet
      visible={visible}
      onClose={() => setVisible(false)}
      candidateIds={candidateIds}
    />
  );
};
