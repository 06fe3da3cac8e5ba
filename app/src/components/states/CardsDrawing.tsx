import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { IconTile } from '../labels/IconTile';
import { Pill } from '../labels/Pill';
import { Card } from '../layout/Card';
import { Bone } from './Skeleton';

type Props = {
  /** Three stage names turn the loose pile into steps through a pipeline. */
  stages?: readonly [string, string, string];
};

const PILE = [
  { hue: 'sky', left: -22 },
  { hue: 'violet', left: 22 },
  { hue: 'teal', left: -8 },
] as const;
const STEP_OFFSET = 28;
const STEPS = [
  { hue: 'sky', left: -STEP_OFFSET },
  { hue: 'violet', left: 0 },
  { hue: 'good', left: STEP_OFFSET },
] as const;

export const CardsDrawing = ({ stages }: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.drawing, stages ? styles.fullWidth : styles.onDisc]}
    >
      {(stages ? STEPS : PILE).map(({ hue, left }, index) => (
        <Card key={hue} style={[styles.card, stages && styles.step, { left }]}>
          <IconTile round icon="account" hue={hue} size={30} />
          <View style={styles.lines}>
            <Bone width="82%" height={8} />
            <Bone faint width="52%" height={8} />
          </View>
          {stages?.[index] ? <Pill label={stages[index]} hue={hue} /> : null}
        </Card>
      ))}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  drawing: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  fullWidth: { alignSelf: 'stretch', paddingHorizontal: STEP_OFFSET },
  onDisc: {
    width: 200,
    height: 200,
    borderRadius: radius.round,
    backgroundColor: colors.brandWash,
  },
  card: {
    width: 184,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 9,
    borderRadius: radius.control,
  },
  step: { width: '100%', maxWidth: 256 },
  lines: { flex: 1, gap: 6 },
}));
