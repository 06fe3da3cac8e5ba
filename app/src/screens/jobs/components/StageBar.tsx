import { countCards, type Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Span, Text } from '../../../components';
import { formatNumber } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';
import { inkOf, makeStyles, radius, spacing, useTheme } from '../../../theme';
import { stageHue } from '../../../theme/stageHue';

type Props = { job: Job };

/** A job's number of candidates, beside a bar split by stage. */
export const StageBar = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const stages = useAppSelector(selectStages);
  const count = countCards(job, stages);

  return (
    <View style={styles.line}>
      <Text variant="meta" style={styles.count}>
        {count > 0 && <Span bold>{formatNumber(count)} </Span>}
        {t('jobs.candidates', { count })}
      </Text>
      <View style={[styles.bar, count === 0 && styles.empty]}>
        {stages.map(stage => {
          const flex = job.stageCounts[stage.id];
          const backgroundColor = colors[inkOf(stageHue(stage, stages))];
          return flex ? (
            <View
              key={stage.id}
              style={[styles.part, { flex, backgroundColor }]}
            />
          ) : null;
        })}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  count: { minWidth: 96 },
  bar: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  empty: { backgroundColor: colors.line },
  part: { minWidth: 6, borderRadius: radius.round, opacity: 0.85 },
}));
