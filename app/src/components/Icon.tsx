import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps, type ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useTheme, type ColorToken } from '../theme';

/** Write names out in full: the browser build keeps only the icons it finds as string literals. */
export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

type Props = {
  name: IconName;
  size?: number;
  color?: ColorToken;
  style?: StyleProp<TextStyle>;
};

export const Icon = memo(
  ({ name, size = 20, color = 'inkSoft', style }: Props): ReactElement => {
    const { colors } = useTheme();
    return (
      <MaterialDesignIcons
        aria-hidden
        name={name}
        size={size}
        color={colors[color]}
        style={style}
      />
    );
  },
);
