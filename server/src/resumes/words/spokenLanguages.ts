import { keyOf } from '../text';

const codes =
  'af am ar az be bg bn bs ca ceb cs cy da de el en es et eu fa fi fil fr ga gl gu ha he hi hr hu hy id ig is it ja ka kk km kn ko ku lt lv mk ml mn mr ms mt my ne nl no or pa pl ps pt ro ru si sk sl sn so sq sr sv sw ta te th ti tr uk ur uz vi xh yo zh zu'.split(
    ' ',
  );
const otherNames =
  'Mandarin Cantonese Tagalog Farsi Dari Flemish Gaelic Twi Sesotho Setswana isiZulu isiXhosa Creole'.split(
    ' ',
  );

const nameIn = (language: string): Intl.DisplayNames =>
  new Intl.DisplayNames(language, { type: 'language' });
const english = nameIn('en');

/** From a language's name, as resumes in several languages write it, to its English name. */
export const spokenLanguages = new Map([
  ...['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'pl', 'tr']
    .map(nameIn)
    .flatMap(namer =>
      codes.map(
        code =>
          [keyOf(namer.of(code) ?? code), english.of(code) ?? code] as const,
      ),
    ),
  ...otherNames.map(name => [keyOf(name), name] as const),
]);
