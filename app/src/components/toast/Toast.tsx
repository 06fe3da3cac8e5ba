import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { makeStyles, radius, shadows, sizes, spacing } from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntrance } from '../hooks/useEntrance';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { TimerBar } from './TimerBar';
import type { ActiveToast } from './toastStore';
import { useUndoShortcut } from './useUndoShortcut';

type Props = { toast: ActiveToast; onDone: () => void };

const ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
} as const;

export const Toast = ({ toast, onDone }: Props): ReactElement => {
  const { message, detail, tone = 'success', action, onPress } = toast;
  const { t } = useTranslation();
  const styles = useStyles();
  const { progress, slideFrom } = useEntrance(true);
  useAnnouncement([message, detail, action?.label].filter(Boolean).join('. '));

  // Hide first: the handler may raise the next toast.
  const finishWith = (handler?: () => void) => (): void => {
    onDone();
    handler?.();
  };
  useUndoShortcut(
    action?.label === t('common.undo') ? finishWith(action.onPress) : undefined,
  );

  return (
    <Animated.View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.toast, { opacity: progress }, slideFrom(spacing.lg)]}
    >
      <Touchable
        role={onPress ? 'button' : 'none'}
        tabIndex={onPress ? 0 : -1}
        onPress={finishWith(onPress)}
        style={styles.body}
      >
        <Icon name={ICONS[tone]} size={22} color="toastInk" />
        <Text variant="strong" color="toastInk" style={styles.words}>
          {message}
          {detail ? <Text color="toastInk">{`\n${detail}`}</Text> : null}
        </Text>
      </Touchable>
      {action && (
        <Touchable onPress={finishWith(action.onPress)} style={styles.action}>
          <Text variant="strong" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
      <TimerBar
        endsAt={toast.endsAt}
        durationMs={toast.durationMs}
        style={styles.timer}
      />
    </Animated.View>
  );
};

const useStyles = makeStyles(colors => ({
  toast: {
    ...shadows.toast,
    flexDirection: 'row',
    width: '100%',
    maxWidth: sizes.wideSheet,
    minHeight: 60,
    borderRadius: radius.card,
    backgroundColor: colors.toast,
    overflow: 'hidden',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.cardX,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  timer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.toastAction,
    transformOrigin: 'left',
  },
}));
