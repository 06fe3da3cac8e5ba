import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Hue } from '../../theme';
import type { Action } from '../action';
import { Button, type ButtonVariant } from '../buttons/Button';
import type { IconName } from '../Icon';
import { useNarrowWindow } from '../hooks/useNarrowWindow';
import { IconTile } from '../labels/IconTile';
import { Text } from '../Text';
import { CardsDrawing } from './CardsDrawing';

type Props = {
  title: string;
  detail?: string;
  /** Takes the place of the drawing. */
  icon?: IconName;
  hue?: Hue;
  action?: Action & { variant?: ButtonVariant };
  secondaryAction?: Action;
  /** For one section of a screen, rather than all of it. */
  compact?: boolean;
  /** Further buttons, under the actions. */
  children?: ReactNode;
};

export const EmptyState = ({
  title,
  detail,
  icon,
  hue,
  action,
  secondaryAction,
  compact,
  children,
}: Props): ReactElement => {
  // On the smallest phones the drawing would push the action under the tab dock.
  const hasDrawing = !useNarrowWindow() && !compact;
  return (
    <View style={[styles.state, !compact && styles.filling]}>
      {icon ? (
        <IconTile round icon={icon} hue={hue} size={compact ? 48 : 64} />
      ) : (
        hasDrawing && <CardsDrawing />
      )}
      <View collapsable={false} aria-live="polite" style={styles.words}>
        <Text
          role="heading"
          aria-level={2}
          textBreakStrategy="balanced"
          variant={compact ? 'strong' : 'heading'}
          centered
        >
          {title}
        </Text>
        {detail ? (
          <Text color="inkSoft" centered>
            {detail}
          </Text>
        ) : null}
      </View>
      {(action || secondaryAction) && (
        <View style={[styles.actions, !compact && !icon && styles.broad]}>
          {action && (
            <Button variant={compact ? 'tint' : 'solid'} {...action} />
          )}
          {secondaryAction && <Button variant="quiet" {...secondaryAction} />}
          {children}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  filling: { flexGrow: 1, gap: spacing.lg },
  words: { maxWidth: sizes.dialog, width: '100%', gap: 6 },
  actions: { gap: spacing.sm },
  broad: { minWidth: 250 },
});
