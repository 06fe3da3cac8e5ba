import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { lightColors } from '../theme/colors';

type Props = { size?: number };

const FINGER_COLOR = '#BFDBFE';
const FINGERS = [
  { x: 334, y: 244, height: 284 },
  { x: 454, y: 184, height: 344 },
  { x: 574, y: 224, height: 304 },
  { x: 694, y: 320, height: 208 },
];
const PALM =
  'M372 556h394a24 24 0 0 1 24 24v32a228 228 0 0 1-228 228h-16c-78 0-138-34-184-96L196 524a50 50 0 0 1 77-63l58 75q16 20 41 20z';

/** The mark keeps its colours in both themes. */
export const Logo = ({ size = 32 }: Props): ReactElement => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={228} fill={lightColors.brand} />
      {FINGERS.map(finger => (
        <Rect
          key={finger.x}
          {...finger}
          width={96}
          rx={48}
          fill={FINGER_COLOR}
        />
      ))}
      <Path d={PALM} fill={lightColors.onBrand} />
    </Svg>
  </View>
);
