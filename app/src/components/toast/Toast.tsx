import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing } from 'react-native';
import {
  makeStyles,
  motion,
  radius,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useEntrance } from '../hooks/useEntrance';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { ActiveToast } from './toastStore';

type Props = { toast: ActiveToast; onDone: () => void };

const ICONS = {
  success: 'check-circle',
  error: 'alert-circle',
  info: 'information',
} as const;

const TimerBar = ({
  toast: { endsAt, durationMs },
}: Pick<Props, 'toast'>): ReactElement => {
  const styles = useStyles();
  const [shareLeft] = useState(
    () => new Animated.Value((endsAt - Date.now()) / durationMs),
  );

  useEffect(() => {
    const countdown = Animated.timing(shareLeft, {
      toValue: 0,
      duration: Math.max(0, endsAt - Date.now()),
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: motion.useNativeDriver,
    });
    countdown.start();
    return () => countdown.stop();
  }, [shareLeft, endsAt]);

  return (
    <Animated.View
      style={[styles.timer, { transform: [{ scaleX: shareLeft }] }]}
    />
  );
};

export const Toast = ({ toast, onDone }: Props): ReactElement => {
  const { message, detail, tone = 'success', action, onPress } = toast;
  const styles = useStyles();
  const { progress, slideFrom } = useEntrance(true);
  useAnnouncement([message, detail, action?.label].filter(Boolean).join('. '));

  // Hide first: the handler may raise the next toast.
  const finishWith = (handler?: () => void) => (): void => {
    onDone();
    handler?.();
  };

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
          {detail ? <Text color="toastInk">{` ·\n${detail}`}</Text> : null}
        </Text>
      </Touchable>
      {action && (
        <Touchable onPress={finishWith(action.onPress)} style={styles.action}>
          <Text variant="strong" color="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
      <TimerBar toast={toast} />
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
