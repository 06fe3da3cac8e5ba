import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export type FieldFrameProps = {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  /** At the far end of the label's line. */
  labelSide?: ReactNode;
  /** A message, or `true` to mark the field while its message stands elsewhere. */
  error?: string | boolean;
  hint?: ReactNode;
};

/** The label above a control, and its error or hint below. */
export const FieldFrame = ({
  label,
  hideLabel,
  labelSide,
  error,
  hint,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement => {
  const help =
    hint && typeof hint === 'string' ? (
      <Text variant="meta" color="inkSoft">
        {hint}
      </Text>
    ) : (
      hint || null
    );
  return (
    <View style={styles.frame}>
      {!hideLabel && (
        <View style={styles.labelLine}>
          <Text variant="label" color="inkSoft" style={styles.label}>
            {label}
          </Text>
          {labelSide}
        </View>
      )}
      {children}
      {error && typeof error === 'string' ? (
        <FieldError message={error} />
      ) : (
        help
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  labelLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
