import type { Stage } from '@deskhand/core';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { chosenProps, Text, Touchable } from '../../../components';
import {
  fontScales,
  inkOf,
  makeStyles,
  radius,
  spacing,
  useFontScale,
  washOf,
  useTheme,
  type Hue,
} from '../../../theme';
import type { LaneOfCards } from '../lanes';
import { PulseOnMount } from './PulseOnMount';

type Props = {
  lanes: LaneOfCards[];
  current: number;
  onChoose(index: number): void;
};

type StopProps = Pick<Props, 'onChoose'> & {
  stage: Stage;
  hue: Hue;
  count: number;
  index: number;
  isCurrent: boolean;
  width: number;
};

const circle = 32;
const stopsInView = 6;
const narrowestStop = 58;

const Stop = memo(
  ({
    stage,
    hue,
    count,
    index,
    isCurrent,
    width,
    onChoose,
  }: StopProps): ReactElement => {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const styles = useStyles();
    const [last, setLast] = useState({ count, rose: false });
    if (count !== last.count) {
      setLast({ count, rose: count > last.count });
    }
    const Circle = last.rose ? PulseOnMount : View;

    const linkWidth = width - circle - spacing.md;
    return (
      <Touchable
        aria-label={t('pipeline.stageCount', { stage: stage.name, count })}
        {...chosenProps(isCurrent)}
        onPress={() => onChoose(index)}
        style={[styles.stop, { width }]}
      >
        {index > 0 && (
          <View
            style={[styles.link, { width: linkWidth, left: -linkWidth / 2 }]}
          />
        )}
        <Circle
          key={count}
          style={[
            styles.circle,
            { backgroundColor: colors[isCurrent ? inkOf(hue) : washOf(hue)] },
          ]}
        >
          <Text
            variant="strong"
            color={isCurrent ? 'onBrand' : inkOf(hue)}
            maxFontSizeMultiplier={fontScales.large}
          >
            {count}
          </Text>
        </Circle>
        <Text
          variant="micro"
          color={isCurrent ? 'ink' : 'inkSoft'}
          bold={isCurrent}
          numberOfLines={1}
        >
          {stage.name}
        </Text>
      </Touchable>
    );
  },
);

export const StageStrip = ({
  lanes,
  current,
  onChoose,
}: Props): ReactElement => {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const minWidth = narrowestStop * Math.min(useFontScale(), fontScales.large);
  const room = useWindowDimensions().width - 2 * spacing.xs;
  // When they don't all fit, half a stop at the edge shows that the strip scrolls.
  const fitting = Math.min(Math.floor(room / minWidth), stopsInView);
  const scrolls = lanes.length > fitting;
  const width = room / (scrolls ? fitting - 0.5 : lanes.length);

  useEffect(() => {
    if (scrolls) {
      scroller.current?.scrollTo({
        x: Math.max((current + 0.5) * width - room / 2, 0),
      });
    }
  }, [scrolls, current, width, room]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stops}
    >
      {lanes.map(({ stage, hue, cards }, index) => (
        <Stop
          key={stage.id}
          stage={stage}
          hue={hue}
          count={cards.length}
          index={index}
          isCurrent={index === current}
          width={width}
          onChoose={onChoose}
        />
      ))}
    </ScrollView>
  );
};

const useStyles = makeStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  stops: { paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  stop: { alignItems: 'center', gap: spacing.xs, borderRadius: radius.tag },
  link: {
    position: 'absolute',
    top: circle / 2 - 1,
    height: 2,
    backgroundColor: colors.line,
  },
  circle: {
    minWidth: circle,
    height: circle,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radius.round,
  },
}));
