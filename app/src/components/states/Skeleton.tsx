import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type ViewProps } from 'react-native';
import { makeStyles, radius } from '../../theme';
import { Pulse } from './Pulse';

type BoneProps = { width: DimensionValue; height?: number; faint?: boolean };

/** Pulses the `Bone`s inside it as one, and reads as "Loading". */
export const Skeleton = (props: ViewProps): ReactElement => {
  const { t } = useTranslation();
  return (
    <Pulse
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      {...props}
    />
  );
};

export const Bone = ({
  width,
  height = 12,
  faint,
}: BoneProps): ReactElement => {
  const styles = useStyles();
  return (
    <View style={[styles.bone, faint && styles.faint, { width, height }]} />
  );
};

const useStyles = makeStyles(colors => ({
  bone: { borderRadius: radius.round, backgroundColor: colors.line },
  faint: { opacity: 0.55 },
}));
