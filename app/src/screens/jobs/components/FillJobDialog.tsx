import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectFillNote } from '../../triggers/mailNotices';

type Props = {
  visible: boolean;
  jobId: string;
  /** Why the question comes up, when the user did not ask for it. */
  cause?: string;
  onFill: () => void;
  onClose: () => void;
};

export const FillJobDialog = ({
  jobId,
  cause = '',
  onFill,
  ...dialog
}: Props): ReactElement => {
  const { t } = useTranslation();
  const mailNote = useAppSelector(state => selectFillNote(state, jobId));
  return (
    <Dialog
      {...dialog}
      icon="flag-checkered"
      hue="good"
      title={t('jobs.fill.question')}
      message={`${cause} ${t('jobs.fill.consequence')} ${mailNote}`.trim()}
      cancelLabel={t('jobs.fill.decline')}
      actions={[{ label: t('jobs.fill.confirm'), onPress: onFill }]}
    />
  );
};
