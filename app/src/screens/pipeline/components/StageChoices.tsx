import type { Application, Job, Stage } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow, MetaItem, RowGroup, Text } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';
import { spacing } from '../../../theme';
import { arrowKeyProps } from '../platformProps';
import { nextStage } from '../lanes';
import { stageHue } from '../../../theme/stageHue';
import { wouldFill } from '../useFillPrompt';
import { ReasonChips } from './ReasonChips';
import { StageChoice } from './StageChoice';

type Props = {
  job: Job;
  cards: Application[];
  /** The stage that all the cards are in, if they share one. */
  current: Stage | undefined;
  onChoose(stage: Stage, reason?: string): void;
  /** Moves a single card to `stage` and opens the interview form. */
  onSetTime(stage: Stage): void;
};

export const StageChoices = ({
  job,
  cards,
  current,
  onChoose,
  onSetTime,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const stages = useAppSelector(selectStages);
  const next = current && nextStage(current, stages);
  const rejected = stages.find(({ kind }) => kind === 'rejected');

  const noteOn = (stage: Stage): ReactNode => {
    if (stage === current) {
      return <MetaItem icon="check" label={t('pipeline.sheet.current')} />;
    }
    if (stage === rejected) {
      return (
        <Text variant="meta" color="inkSoft" style={styles.shrinks}>
          {t('pipeline.sheet.reasonOptional')}
        </Text>
      );
    }
    return (
      wouldFill(job, stages, cards, stage) && (
        <MetaItem icon="flag-checkered" label={t('pipeline.sheet.fills')} />
      )
    );
  };

  return (
    <RowGroup {...arrowKeyProps}>
      {stages.map(stage => (
        <View key={stage.id}>
          <StageChoice
            stage={stage}
            hue={stageHue(stage, stages)}
            cards={cards}
            isCurrent={stage === current}
            isNext={stage === next}
            note={noteOn(stage)}
            onPress={() => onChoose(stage)}
            onSetTime={
              stage.isInterview && stage !== current && cards.length === 1
                ? () => onSetTime(stage)
                : undefined
            }
          />
          {stage === rejected && stage !== current && (
            <View style={styles.reasons}>
              <ChipRow wrap>
                <ReasonChips onReject={reason => onChoose(stage, reason)} />
              </ChipRow>
            </View>
          )}
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  shrinks: { flexShrink: 1 },
  reasons: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.cardX,
    paddingBottom: spacing.sm,
  },
});
