import { daysToRestore, fullName, type ChoiceField } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FooterBar, Screen, Text, TopBar } from '../../components';
import { SyncBanner } from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, useRecord, useServerAction } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { selectOnline } from '../../redux/selectors';
import { sizes } from '../../theme';
import { RecordFallback } from '../records';
import { Comparison } from './components/Comparison';
import type { Pair } from './pair';
import { useUndoMerge } from './useUndoMerge';

const MergeScreen = ({
  route: { params },
}: ScreenProps<'Merge'>): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { back } = useScreens();
  const { showToast } = useToast();
  const { id, otherId } = params;
  const survivor = useRecord('candidate', id);
  const other = useRecord('candidate', otherId);
  const online = useAppSelector(selectOnline);
  const merging = useServerAction();
  const { undo } = useUndoMerge();
  const [take, setTake] = useState<ChoiceField[]>([]);
  // The other leaves the store with the answer, but stays on show until the screen has gone.
  const [sent, setSent] = useState<Pair>();

  const pair =
    sent ??
    (survivor.data &&
      other.data && { survivor: survivor.data, other: other.data });
  if (!pair) {
    return (
      <RecordFallback
        type="candidate"
        read={survivor.data ? other : survivor}
      />
    );
  }

  async function merge(): Promise<void> {
    setSent(pair);
    const merged = await merging.run(() =>
      call('mergeCandidates', { params: { id }, body: { otherId, take } }),
    );
    if (!merged) {
      return setSent(undefined);
    }
    back();
    showToast({
      message: t('merge.done', { name: fullName(merged) }),
      action: { label: t('common.undo'), onPress: () => undo(id, otherId) },
    });
  }

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('merge.title')} onBack={back} />
      <SyncBanner />
      <Comparison pair={pair} take={take} onTake={setTake} />
      <FooterBar>
        <Text variant="meta" color="inkSoft" centered>
          {online
            ? t('merge.undoHint', { days: daysToRestore })
            : t('common.needsConnection')}
        </Text>
        <Button
          icon="call-merge"
          label={t('merge.confirm')}
          busy={sent !== undefined}
          disabled={!online}
          onPress={merge}
        />
      </FooterBar>
    </Screen>
  );
};

export default MergeScreen;
