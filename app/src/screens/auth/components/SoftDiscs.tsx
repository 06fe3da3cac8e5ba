import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '../../../theme';

export const SoftDiscs = (): ReactElement => {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.disc, styles.upper]} />
      <View style={[styles.disc, styles.lower]} />
    </>
  );
};

const useStyles = makeStyles(colors => ({
  disc: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.brandWash,
  },
  upper: { width: 300, top: -120, right: -160 },
  lower: { width: 210, top: '31%', left: -110 },
}));
