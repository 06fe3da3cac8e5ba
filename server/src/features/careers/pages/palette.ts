type Rgb = number[];

export type Scheme = 'light' | 'dark';

const black = '#000000';
const white = '#FFFFFF';
const readableContrast = 4.5;

/** The app's own greys. */
const neutrals = {
  light: {
    canvas: '#F9FAFB',
    card: '#FFFFFF',
    well: '#F3F4F6',
    line: '#E5E7EB',
    edge: '#868E9C',
    ink: '#111827',
    inkSoft: '#5B6472',
    badInk: '#B91C1C',
    badWash: '#FEE2E2',
  },
  dark: {
    canvas: '#111827',
    card: '#1F2937',
    well: '#2B3646',
    line: '#374151',
    edge: '#7C8798',
    ink: '#F9FAFB',
    inkSoft: '#AEB6C2',
    badInk: '#FCA5A5',
    badWash: '#4C1D1D',
  },
};

const toRgb = (color: string): Rgb => [...Buffer.from(color.slice(1), 'hex')];

function mix(color: string, other: string, share: number): string {
  const target = toRgb(other);
  const mixed = toRgb(color).map((channel, index) =>
    Math.round(channel + ((target[index] ?? 0) - channel) * share),
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}

function luminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = toRgb(color)
    .map(channel => channel / 255)
    .map(level =>
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The ratio that WCAG 2 defines. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** One of the two is readable on any colour. */
const textOn = (ground: string): string =>
  contrast(white, ground) >= readableContrast ? white : black;

/** The colour, made just enough darker or lighter to be read on the ground. */
function readable(color: string, ground: string, share = 0): string {
  const shade = mix(color, textOn(ground), share);
  return contrast(shade, ground) >= readableContrast
    ? shade
    : readable(color, ground, share + 1 / 32);
}

/** Every colour of the public pages, from whatever colour the agency chose. */
export function paletteFor(
  brand: string,
  scheme: Scheme,
): Record<string, string> {
  const greys = neutrals[scheme];
  const isLight = scheme === 'light';
  const wash = mix(greys.card, brand, isLight ? 0.1 : 0.2);
  const accent = readable(
    readable(brand, isLight ? greys.well : greys.line),
    wash,
  );
  const fill = isLight ? brand : accent;
  const hero = isLight ? brand : mix(greys.canvas, brand, 0.3);
  const onHero = textOn(hero);
  return {
    ...greys,
    wash,
    accent,
    fill,
    onFill: textOn(fill),
    hero,
    onHero,
    // Away from the text's colour, so the decoration can only add contrast.
    heroDisc: mix(hero, onHero === white ? black : white, 0.14),
  };
}
