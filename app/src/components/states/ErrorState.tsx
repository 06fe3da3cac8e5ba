import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';

type Props = {
  title: string;
  detail?: string;
  onRetry?: () => void;
  compact?: boolean;
};

export const ErrorState = ({ onRetry, ...state }: Props): ReactElement => {
  const { t } = useTranslation();
  useAnnouncement(state.title);
  return (
    <EmptyState
      icon="alert-circle-outline"
      hue="bad"
      action={
        onRetry && {
          label: t('common.tryAgain'),
          icon: 'refresh',
          variant: 'outline',
          onPress: () => onRetry(),
        }
      }
      {...state}
    />
  );
};
