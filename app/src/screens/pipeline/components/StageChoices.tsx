import type { Application, Job, Stage } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChipRow,
  Dot,
  MetaItem,
  Pill,
  RowGroup,
  Text,
  Touchable,
} from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';
import { makeStyles, spacing } from '../../../theme';
import { arrowKeyProps } from '../platformProps';
import { nextStage } from '../lanes';
import { stageHue } from '../stageHue';
import { wouldFill } from '../useFillPrompt';
import { ReasonChips } from './ReasonChips';

type Props = {
  job: Job;
  cards: Application[];
  /** The stage that all the cards are in, if they share one. */
  current: Stage | undefined;
  onChoose(stage: Stage, reason?: string): void;
};

export const StageChoices = ({
  job,
  cards,
  current,
  onChoose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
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
          <Touchable
            feedback="tint"
            aria-label={
              stage === current
                ? undefined
                : t('pipeline.moveTo', { stage: stage.name })
            }
            disabled={stage === current}
            onPress={() => onChoose(stage)}
            style={[
              styles.row,
              stage === current && styles.current,
              stage === next && styles.next,
            ]}
          >
            <Dot hue={stageHue(stage, stages)} />
            <View style={styles.name}>
              <Text
                variant="lead"
                color={stage === current ? 'inkSoft' : 'ink'}
                style={styles.shrinks}
              >
                {stage.name}
              </Text>
              {stage === next && (
                <Pill solid hue="brand" label={t('pipeline.sheet.next')} />
              )}
            </View>
            {noteOn(stage)}
          </Touchable>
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

const useStyles = makeStyles(colors => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.xs,
  },
  current: { backgroundColor: colors.well },
  next: { backgroundColor: colors.brandWash },
  name: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shrinks: { flexShrink: 1 },
  reasons: {
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.cardX,
    paddingBottom: spacing.sm,
  },
}));
