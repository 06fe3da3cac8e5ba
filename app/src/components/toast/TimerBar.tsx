import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, type ViewStyle } from 'react-native';

export type TimerBarProps = {
  endsAt: number;
  durationMs: number;
  style: ViewStyle;
};

export const TimerBar = ({
  endsAt,
  durationMs,
  style,
}: TimerBarProps): ReactElement => {
  const [shareLeft] = useState(
    () => new Animated.Value((endsAt - Date.now()) / durationMs),
  );

  useEffect(() => {
    const countdown = Animated.timing(shareLeft, {
      toValue: 0,
      duration: Math.max(0, endsAt - Date.now()),
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: true,
    });
    countdown.start();
    return () => countdown.stop();
  }, [shareLeft, endsAt]);

  return (
    <Animated.View style={[style, { transform: [{ scaleX: shareLeft }] }]} />
  );
};
