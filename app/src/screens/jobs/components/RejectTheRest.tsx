import { maxCardsPerMove, type Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Dialog } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { useJobCards } from '../../../hooks/useJobCards';
import { useMoves } from '../../pipeline/useMoves';
import { selectMailForMove } from '../../triggers/selectors';

type Props = {
  /** Filled or closed. */
  job: Job;
  asking: boolean;
  onAskingChange: (asking: boolean) => void;
};

/** The offer to reject whoever is left waiting on a job that has ended. It stands until nobody is. */
export const RejectTheRest = ({
  job,
  asking,
  onAskingChange,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { moveAndTell } = useMoves();
  const stages = useAppSelector(selectStages);
  const rejected = stages.find(({ kind }) => kind === 'rejected');
  const waiting = useJobCards(job.id).filter(card =>
    stages.some(({ id, kind }) => id === card.stageId && kind === 'active'),
  );
  const cards = waiting.slice(0, maxCardsPerMove);
  const mailCount = useAppSelector(state =>
    selectMailForMove(state, cards, rejected?.id ?? ''),
  );
  if (!rejected || waiting.length === 0) {
    return null;
  }

  const reject = (): void => {
    onAskingChange(false);
    const reason = t(
      job.status === 'filled'
        ? 'jobs.rest.reason.filled'
        : 'jobs.rest.reason.closed',
    );
    moveAndTell(cards, rejected, { reason });
  };

  return (
    <>
      <Banner
        hue="amber"
        icon="account-clock-outline"
        style={styles.banner}
        message={t('jobs.rest.waiting', { count: waiting.length })}
        action={{
          label: t('jobs.rest.offer'),
          onPress: () => onAskingChange(true),
        }}
      />
      <Dialog
        visible={asking}
        onClose={() => onAskingChange(false)}
        icon="account-clock-outline"
        hue="amber"
        title={t('jobs.rest.question')}
        message={t('jobs.rest.consequence', {
          count: waiting.length,
          stage: rejected.name,
        })}
        cancelLabel={t('jobs.rest.decline')}
        actions={[
          {
            label: t('jobs.rest.confirm', { count: cards.length }),
            variant: 'danger',
            onPress: reject,
          },
        ]}
      >
        {mailCount > 0 && (
          <Banner
            hue="amber"
            icon="email-outline"
            message={t('triggers.sendsCount', { count: mailCount })}
          />
        )}
      </Dialog>
    </>
  );
};

const styles = StyleSheet.create({ banner: { marginBottom: spacing.sm } });
