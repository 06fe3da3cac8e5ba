import type { Outline } from '../outline/outline';
import { findHeadingKind } from '../phrases/headings';
import { countWords, wordsOf } from '../text';
import { spokenLanguages } from '../words/spokenLanguages';
import { foundIn, type Found } from './found';

const speaks =
  /\b(?:fluent|bilingual|native speaker|mother tongue|speaks?|spoken|conversational)\b[^.]{0,80}/gi;

/** The languages that the candidate speaks, by their English names. */
export function findLanguages({ lines }: Outline): Found<string[]> | undefined {
  const mentions = lines.flatMap(line => {
    const { section, text } = line;
    const isAboutLanguages =
      section === 'languages' ||
      findHeadingKind(/^[^:\t]*(?=[:\t])/.exec(text)?.[0] ?? '') ===
        'languages';
    const listed =
      section === 'skills'
        ? text.split(/[,|•·\t(:]/).filter(item => countWords(item) === 1)
        : [];
    const about = isAboutLanguages
      ? text
      : [...listed, ...(text.match(speaks) ?? [])].join(' ');
    return wordsOf(about)
      .flatMap(word => spokenLanguages.get(word) ?? [])
      .map(language => ({ language, line }));
  });
  return (
    mentions[0] &&
    foundIn(
      mentions[0].line,
      [...new Set(mentions.map(({ language }) => language))],
      0.85,
    )
  );
}
