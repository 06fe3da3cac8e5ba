import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  LinkButton,
  ProgressBar,
  Text,
  useAnnouncement,
} from '../../../components';
import { sizes, spacing } from '../../../theme';
import type { Review } from './useReview';

type Props = { review: Review };

/** Undo stands here and not in a toast, which would cover the next resume. */
export const ReviewProgress = ({
  review: { decisions, waiting, stepBack },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const total = decisions.length + waiting.length;
  const progress = t('pipeline.review.progress', {
    position: Math.min(decisions.length + 1, total),
    total,
  });
  const last = decisions.at(-1);
  const name =
    last && (last.card.candidate.firstName || fullName(last.card.candidate));
  const outcome = last?.stage
    ? t('pipeline.review.moved', { name, stage: last.stage.name })
    : t('pipeline.review.skipped', { name });
  const status = last ? outcome : t('pipeline.review.hint');
  useAnnouncement(status);

  return (
    <View style={styles.progress}>
      <ProgressBar label={progress} progress={decisions.length / total} />
      <View style={styles.line}>
        <Text variant="label">{progress}</Text>
        <Text
          aria-live="polite"
          variant="meta"
          color="inkSoft"
          numberOfLines={2}
          style={styles.status}
        >
          {status}
        </Text>
        {last && <LinkButton label={t('common.undo')} onPress={stepBack} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.gutter },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  status: { flex: 1, textAlign: 'right' },
});
