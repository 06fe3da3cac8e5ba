import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { browserAppDir } from '../../../builtFiles';
import { paletteFor, type Scheme } from './palette';

const weights = { Regular: 400, SemiBold: 600, Bold: 700 };

/** The browser app's cut-down fonts, whose file names end in a hash. */
function declareFonts(): string {
  const folder = join(browserAppDir, 'assets');
  const files = existsSync(folder) ? readdirSync(folder) : [];
  return Object.entries(weights)
    .flatMap(([name, weight]) =>
      files
        .filter(file => file.startsWith(`Poppins-${name}-`))
        .map(
          file =>
            `@font-face{font-family:Poppins;font-weight:${weight};font-display:swap;src:url(/app/assets/${file})}`,
        ),
    )
    .join('');
}

const fontFaces = declareFonts();

function declareColors(brand: string, scheme: Scheme): string {
  const variables = Object.entries(paletteFor(brand, scheme)).map(
    ([name, color]) => `--${name}:${color}`,
  );
  return `:root{color-scheme:${scheme};${variables.join(';')}}`;
}

/** Follows the visitor's light or dark setting, unless a scheme is given. */
export function themeCss(brand: string, scheme?: Scheme): string {
  const colors = scheme
    ? declareColors(brand, scheme)
    : `${declareColors(brand, 'light')}@media(prefers-color-scheme:dark){${declareColors(brand, 'dark')}}`;
  return fontFaces + colors;
}
