import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, SkeletonRows } from '..';
import { useAppSelector, type Read } from '../../hooks';
import { selectIsPrefetched } from '../../redux/selectors';

type Props = {
  read: Read<unknown>;
  /** Names the thing: "Couldn't load jobs". */
  errorTitle: string;
  /** The record that owns this list. Once it is prefetched, an empty list is known to be empty offline. */
  parentRecordId?: string;
  skeleton?: ReactElement;
  compact?: boolean;
  /** Shown once the read has succeeded, so usually the empty state. */
  children?: ReactNode;
};

/** What a screen shows while it has nothing else: loading, offline, missing, failed or empty. */
export const ReadFallback = ({
  read,
  errorTitle,
  parentRecordId,
  skeleton,
  compact,
  children,
}: Props): ReactNode => {
  const { t } = useTranslation();
  const isPrefetched = useAppSelector(
    state =>
      read.status === 'offline' &&
      parentRecordId &&
      selectIsPrefetched(state, parentRecordId),
  );
  switch (isPrefetched ? 'ready' : read.status) {
    case 'loading':
      return skeleton ?? <SkeletonRows count={compact ? 2 : 5} />;
    case 'offline':
      return (
        <EmptyState
          compact={compact}
          icon="cloud-off-outline"
          hue="slate"
          title={t('sync.notOnDevice')}
          detail={read.problem?.message}
          secondaryAction={{
            label: t('common.tryAgain'),
            onPress: read.reload,
          }}
        />
      );
    case 'missing':
      return (
        <EmptyState
          compact={compact}
          icon="file-hidden"
          hue="slate"
          title={t('sync.missing')}
        />
      );
    case 'failed':
      return (
        <ErrorState
          compact={compact}
          title={errorTitle}
          detail={read.problem?.message}
          onRetry={read.reload}
        />
      );
    case 'ready':
      return children;
  }
};
