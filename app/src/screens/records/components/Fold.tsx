import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReduceMotion } from '../../../components';
import { motion } from '../../../theme';
import type { FoldingHead } from '../useFoldingHead';

type Props = { head: FoldingHead; children: ReactNode };

// Under large text the head scrolls, so that the sections keep some room.
const maxShareOfWindow = 0.45;

/** Slides its children up under the top bar. */
export const Fold = ({
  head: { folded, height, onMeasured },
  children,
}: Props): ReactElement => {
  const [progress] = useState(() => new Animated.Value(0));
  const duration = useReduceMotion() ? 0 : motion.settleMs;
  const maxHeight = useWindowDimensions().height * maxShareOfWindow;

  useEffect(() => {
    const slide = Animated.timing(progress, {
      toValue: folded ? 1 : 0,
      duration,
      easing: motion.easeOut,
      useNativeDriver: false,
    });
    slide.start();
    return slide.stop;
  }, [progress, folded, duration]);

  const between = (
    open: number,
    closed: number,
  ): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [open, closed] });

  return (
    <View aria-hidden={folded} style={styles.clip}>
      <Animated.View
        style={{ marginTop: between(0, -height), opacity: between(1, 0) }}
        onLayout={event => onMeasured(event.nativeEvent.layout.height)}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight }}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({ clip: { overflow: 'hidden' } });
