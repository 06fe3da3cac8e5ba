import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import subsetFont from 'subset-font';
import { normalizePath, type Plugin } from 'vite';

type GlyphMap = Record<string, number>;
type Options = { sourceDir: string; cacheDir: string };

const ICON_FONT = 'MaterialDesignIcons';
const GLYPH_MAP_FILE = createRequire(import.meta.url).resolve(
  `@react-native-vector-icons/material-design-icons/glyphmaps/${ICON_FONT}.json`,
);
const QUOTED_WORD = /(?<=['"`])[a-z0-9-]+(?=['"`])/g;
const TTF_ADDRESS = /(?<=url\(')[^']+\.ttf/g;

const charactersBetween = (first: number, last: number): string =>
  String.fromCodePoint(
    ...Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );

// Latin letters, then punctuation and symbols. Other scripts use the system's font.
const TEXT_CHARACTERS =
  charactersBetween(0x20, 0x36f) + charactersBetween(0x1e00, 0x22ff);

async function findUsedGlyphs(sourceDir: string): Promise<GlyphMap> {
  const files = await readdir(sourceDir, { recursive: true });
  const sources = await Promise.all(
    files
      .filter(file => /\.tsx?$/.test(file))
      .map(file => readFile(path.join(sourceDir, file), 'utf8')),
  );
  const words = new Set(
    sources.flatMap(source => source.match(QUOTED_WORD) ?? []),
  );
  const glyphs: GlyphMap = JSON.parse(await readFile(GLYPH_MAP_FILE, 'utf8'));
  return Object.fromEntries(
    Object.entries(glyphs).filter(([name]) => words.has(name)),
  );
}

/**
 * Swaps the stylesheet's TTFs for small WOFF2 files. The icon font and its glyph
 * map keep only the icons whose names are string literals under `sourceDir`.
 */
export function subsetFonts({ sourceDir, cacheDir }: Options): Plugin {
  let usedGlyphs: GlyphMap = {};

  async function writeSubset(fontFile: string): Promise<string> {
    const { name } = path.parse(fontFile);
    const characters =
      name === ICON_FONT
        ? String.fromCodePoint(...Object.values(usedGlyphs))
        : TEXT_CHARACTERS;
    const subset = await subsetFont(await readFile(fontFile), characters, {
      targetFormat: 'woff2',
    });
    const subsetFile = path.join(cacheDir, `${name}.woff2`);
    await writeFile(subsetFile, subset);
    return subsetFile;
  }

  return {
    name: 'deskhand:subset-fonts',
    apply: 'build',
    enforce: 'pre',
    async buildStart() {
      usedGlyphs = await findUsedGlyphs(sourceDir);
      await mkdir(cacheDir, { recursive: true });
    },
    load: {
      filter: { id: new RegExp(`/glyphmaps/${ICON_FONT}\\.json$`) },
      handler: () => JSON.stringify(usedGlyphs),
    },
    transform: {
      filter: { id: /\.css$/ },
      async handler(source, stylesheet) {
        let css = source;
        for (const address of source.match(TTF_ADDRESS) ?? []) {
          const subsetFile = await writeSubset(
            createRequire(stylesheet).resolve(address),
          );
          css = css.replace(
            address,
            normalizePath(path.relative(path.dirname(stylesheet), subsetFile)),
          );
        }
        return { code: css, map: null };
      },
    },
  };
}
