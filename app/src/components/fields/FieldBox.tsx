import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius, sizes, spacing } from '../../theme';

export type FieldTone = 'plain' | 'amber';

type Props = ViewProps & {
  focused?: boolean;
  invalid?: boolean;
  disabled?: boolean;
  tone?: FieldTone;
};

export const FieldBox = ({
  focused,
  invalid,
  disabled,
  tone,
  style,
  children,
  ...rest
}: Props): ReactElement => {
  const styles = useStyles();
  const amber = tone === 'amber';
  return (
    <View
      style={[
        styles.box,
        amber && styles.amberBox,
        disabled && styles.disabledBox,
        style,
      ]}
      {...rest}
    >
      {children}
      {/* The border lies over the box, so that thickening it moves nothing. */}
      <View
        style={[
          styles.border,
          amber && styles.amber,
          disabled && styles.disabled,
          focused && styles.focused,
          invalid && styles.invalid,
        ]}
      />
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  amberBox: { backgroundColor: colors.amberWash },
  disabledBox: { backgroundColor: colors.well },
  border: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.edge,
    pointerEvents: 'none',
  },
  amber: { borderColor: colors.amberEdge },
  disabled: { borderColor: colors.line },
  focused: { borderWidth: 2, borderColor: colors.brand },
  invalid: { borderWidth: 2, borderColor: colors.badInk },
}));
