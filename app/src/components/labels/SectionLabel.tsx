import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes, spacing, typography } from '../../theme';
import type { Action } from '../action';
import { LinkButton } from '../buttons/LinkButton';
import { Text } from '../Text';

type Props = {
  label: string;
  action?: Omit<Action, 'icon'> & { 'aria-label'?: string };
  style?: StyleProp<ViewStyle>;
};

export const SectionLabel = ({ label, action, style }: Props): ReactElement => (
  <View style={[styles.line, style]}>
    <Text
      role="heading"
      aria-level={2}
      variant="label"
      color="inkSoft"
      style={styles.label}
    >
      {label}
    </Text>
    {action && <LinkButton small style={styles.action} {...action} />}
  </View>
);

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
  },
  label: { flex: 1 },
  // The full-size target overhangs, so the line is as tall with an action as without.
  action: {
    alignItems: 'flex-end',
    marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2,
  },
});
