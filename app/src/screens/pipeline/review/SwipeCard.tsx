import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Pill, type Action } from '../../../components';
import { makeStyles, motion, radius, shadows, spacing } from '../../../theme';

type Props = { right: Action; left: Action; children: ReactNode };

const decisiveDistance = 110;
// A flick counts for as far as it would carry the card in this long.
const flickSeconds = 0.08;
const { settleMs, exitMs } = motion;

export const SwipeCard = ({ right, left, children }: Props): ReactElement => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const x = useSharedValue(0);
  const arrival = useSharedValue(0);
  useEffect(
    () => arrival.set(withTiming(1, { duration: settleMs })),
    [arrival],
  );

  // The card comes back in case it stays, as when the fill prompt is cancelled.
  const decide = (side: number): void => {
    (side > 0 ? right : left).onPress();
    x.set(withTiming(0, { duration: settleMs }));
  };

  const gesture = usePanGesture({
    activeOffsetX: [-spacing.md, spacing.md],
    failOffsetY: [-spacing.lg, spacing.lg],
    onUpdate: ({ translationX }) => {
      'worklet';
      x.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const side = Math.sign(translationX);
      const reach = side * (translationX + velocityX * flickSeconds);
      if (
        canceled ||
        reach < decisiveDistance ||
        Math.abs(translationX) < decisiveDistance / 2
      ) {
        x.set(withTiming(0, { duration: settleMs }));
      } else {
        x.set(
          withTiming(
            side * width,
            { duration: exitMs },
            gone => gone && scheduleOnRN(decide, side),
          ),
        );
      }
    },
  });

  const cardStyle = useAnimatedStyle(() => ({
    opacity: interpolate(arrival.get(), [0, 1], [0.3, 1]),
    transform: [
      { translateX: x.get() },
      { translateY: Math.abs(x.get()) / 10 },
      { rotate: `${x.get() / 40}deg` },
      { scale: interpolate(arrival.get(), [0, 1], [0.96, 1]) },
    ],
  }));
  const rightStyle = useAnimatedStyle(() => ({
    opacity: interpolate(x.get(), [0, decisiveDistance], [0, 0.94], 'clamp'),
  }));
  const leftStyle = useAnimatedStyle(() => ({
    opacity: interpolate(-x.get(), [0, decisiveDistance], [0, 0.94], 'clamp'),
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.card, cardStyle]}>
        {children}
        <Animated.View
          aria-hidden
          style={[styles.verdict, styles.yes, rightStyle]}
        >
          <Pill large solid hue="good" icon={right.icon} label={right.label} />
        </Animated.View>
        <Animated.View
          aria-hidden
          style={[styles.verdict, styles.no, leftStyle]}
        >
          <Pill large solid hue="bad" icon={left.icon} label={left.label} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
};

const useStyles = makeStyles(colors => ({
  card: {
    ...shadows.card,
    flex: 1,
    borderRadius: radius.dock,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  verdict: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: spacing.xl,
    borderRadius: radius.dock - 1,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  yes: {
    alignItems: 'flex-start',
    borderColor: colors.goodInk,
    backgroundColor: colors.goodWash,
  },
  no: {
    alignItems: 'flex-end',
    borderColor: colors.badInk,
    backgroundColor: colors.badWash,
  },
}));
