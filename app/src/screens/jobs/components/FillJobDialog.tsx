import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../components';

type Props = {
  visible: boolean;
  /** Why the question comes up, when the user did not ask for it. */
  cause?: string;
  onFill: () => void;
  onClose: () => void;
};

export const FillJobDialog = ({
  cause = '',
  onFill,
  ...dialog
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialog}
      icon="flag-checkered"
      hue="good"
      title={t('jobs.fill.question')}
      message={`${cause} ${t('jobs.fill.consequence')}`.trim()}
      cancelLabel={t('jobs.fill.decline')}
      actions={[{ label: t('jobs.fill.confirm'), onPress: onFill }]}
    />
  );
};
