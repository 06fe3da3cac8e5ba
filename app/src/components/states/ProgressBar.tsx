import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Pulse } from './Pulse';

type Props = {
  label: string;
  /** From 0 to 1. Without it the bar pulses, for work of unknown length. */
  progress?: number;
};

export const ProgressBar = ({ label, progress }: Props): ReactElement => {
  const styles = useStyles();
  const percent =
    progress === undefined ? undefined : Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {percent === undefined ? (
        <Pulse style={styles.fill} />
      ) : (
        <View style={[styles.fill, { width: `${percent}%` }]} />
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  track: {
    borderRadius: radius.round,
    backgroundColor: colors.line,
    overflow: 'hidden',
  },
  fill: {
    height: 6,
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
