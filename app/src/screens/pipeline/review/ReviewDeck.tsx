import type { Application, Job, Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  ChipRow,
  FooterBar,
  Text,
  useLargeText,
  type Action,
} from '../../../components';
import { useRead } from '../../../hooks';
import { spacing } from '../../../theme';
import { StageMailNote } from '../../triggers/components/StageMailNote';
import { ReasonChips } from '../components/ReasonChips';
import { ReviewProfile } from './ReviewProfile';
import { SwipeCard } from './SwipeCard';
import type { Review } from './useReview';

type Props = {
  job: Job;
  card: Application;
  review: Review;
  next: Stage;
  rejected: Stage;
};

export const ReviewDeck = ({
  job,
  card,
  review,
  next,
  rejected,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const stacked = useLargeText();
  // Read ahead, so the next profile is there when this one goes.
  const following = review.waiting[1];
  useRead(
    'getCandidate',
    following && { params: { id: following.candidateId } },
  );

  const advance: Action = {
    icon: 'arrow-right',
    label: next.name,
    onPress: () => review.moveTo(next),
  };
  const reject: Action = {
    icon: 'close',
    label: t('pipeline.review.reject'),
    onPress: () => review.moveTo(rejected),
  };

  return (
    <>
      <View style={styles.deck}>
        <SwipeCard key={card.id} right={advance} left={reject}>
          <ReviewProfile card={card} job={job} />
        </SwipeCard>
      </View>
      <FooterBar style={styles.footer}>
        <StageMailNote card={card} stage={next} />
        <StageMailNote card={card} stage={rejected} />
        <View style={styles.reasons}>
          <ChipRow>
            <Text variant="meta" color="inkSoft">
              {t('pipeline.review.rejectFor')}
            </Text>
            <ReasonChips onReject={reason => review.moveTo(rejected, reason)} />
          </ChipRow>
        </View>
        <View style={[styles.buttons, stacked && styles.wrapping]}>
          <Button
            variant="danger"
            label={reject.label}
            onPress={reject.onPress}
            style={styles.minor}
          />
          <Button
            variant="outline"
            label={t('pipeline.review.skip')}
            onPress={review.skip}
            style={styles.minor}
          />
          <Button
            {...advance}
            aria-label={t('pipeline.review.advance', { stage: next.name })}
            style={stacked ? styles.ownLine : styles.main}
          />
        </View>
      </FooterBar>
    </>
  );
};

const styles = StyleSheet.create({
  deck: {
    flex: 1,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  footer: { gap: spacing.xs, paddingTop: spacing.xs },
  reasons: { marginHorizontal: -spacing.gutter },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  minor: { flexGrow: 1 },
  main: { flexGrow: 2, flexShrink: 1 },
  ownLine: { width: '100%' },
});
