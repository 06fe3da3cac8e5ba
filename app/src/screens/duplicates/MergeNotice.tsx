import type { Candidate } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Dialog } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { joinDetails } from '../../format';
import { useAppSelector, useMemberName } from '../../hooks';
import { useLoaded } from '../../hooks/useLoaded';
import { selectOnline } from '../../redux/selectors';
import { useUndoMerge } from './useUndoMerge';

type Props = { candidate: Candidate };

/** Shows on a survivor's profile for as long as their latest merge can be undone. */
export const MergeNotice = ({
  candidate: { id, version },
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const memberName = useMemberName();
  const online = useAppSelector(selectOnline);
  const { busy, undo } = useUndoMerge();
  const [asking, setAsking] = useState(false);
  // Merging and undoing both give the survivor a new version.
  const merge = useLoaded(
    version > 0 ? `${id} ${version}` : undefined,
    signal => call('getLatestMerge', { params: { id } }, { signal }),
    { keepPrevious: true },
  ).data?.merge;
  if (!merge) {
    return null;
  }
  const name = merge.otherName;

  return (
    <>
      <Banner
        hue="violet"
        icon="call-merge"
        message={t('merge.banner.message', { name })}
        detail={joinDetails(
          t('merge.banner.by', { name: memberName(merge.mergedBy, 'first') }),
          t('merge.banner.daysLeft', { count: merge.daysLeft }),
          !online && t('common.needsConnection'),
        )}
        action={{
          label: t('common.undo'),
          disabled: !online,
          onPress: () => setAsking(true),
        }}
      />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="call-split"
        title={t('merge.undo.question')}
        message={t('merge.undo.consequence', { name })}
        actions={[
          {
            label: t('merge.undo.action'),
            busy,
            onPress: () => undo(id, merge.otherId).then(() => setAsking(false)),
          },
        ]}
      />
    </>
  );
};
