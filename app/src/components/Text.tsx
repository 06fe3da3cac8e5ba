import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import {
  fonts,
  fontScales,
  getScaledFontStyle,
  makeStyles,
  typography,
  type ColorToken,
  type TextVariant,
} from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  bold?: boolean;
  centered?: boolean;
  maxFontSizeMultiplier?: number;
};

type SpanProps = TextProps &
  Pick<Props, 'color' | 'bold'> & { highlighted?: boolean };

export const Text = ({
  variant = 'body',
  color = 'ink',
  bold,
  centered,
  maxFontSizeMultiplier = variant === 'micro'
    ? fontScales.large
    : fontScales.max,
  style,
  ...rest
}: Props): ReactElement => {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        variants[variant],
        getScaledFontStyle(typography[variant], maxFontSizeMultiplier),
        inks[color],
        bold && styles.bold,
        centered && styles.centered,
        style,
      ]}
      {...rest}
    />
  );
};

/** A run of words inside a `Text`, whose size and colour it keeps unless told otherwise. */
export const Span = ({
  color,
  bold,
  highlighted,
  style,
  ...rest
}: SpanProps): ReactElement => {
  const inks = useInks();
  const { match } = useHighlight();
  return (
    <NativeText
      style={[
        color && inks[color],
        bold && styles.bold,
        highlighted && match,
        style,
      ]}
      {...rest}
    />
  );
};

const variants = StyleSheet.create(typography);

const styles = StyleSheet.create({
  bold: fonts.semiBold,
  centered: { textAlign: 'center' },
});

const useInks = makeStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [token, { color }]),
  ),
);

const useHighlight = makeStyles(colors => ({
  match: {
    ...fonts.semiBold,
    color: colors.ink,
    backgroundColor: colors.match,
    borderRadius: 3,
  },
}));
