import { fold } from '../text';
import { lookalikeTools, practices, tools } from '../words/skills';

type KnownSkill = { name: string; kind: 'tool' | 'lookalike' | 'practice' };

/** A known skill and where a text mentions it. */
export type SkillMention = KnownSkill & { start: number; end: number };

const token = /\.?[\p{L}\d]+(?:[.&][\p{L}\d]+)*[+#]*/gu;
const longestSkillWords = 4;

/** Equal for spellings of one skill, and different for "C", "C++" and "C#". */
export function skillKey(text: string): string {
  return fold(text).match(token)?.join(' ') ?? '';
}

const vocabulary = new Map(
  Object.entries({
    practice: practices,
    lookalike: lookalikeTools,
    tool: tools,
  }).flatMap(([kind, names]) =>
    names.map(name => [skillKey(name), { name, kind } as KnownSkill] as const),
  ),
);
const openingWords = new Set(
  [...vocabulary.keys()].map(key => key.split(' ')[0]),
);

export function isKnownSkill(text: string): boolean {
  return vocabulary.has(skillKey(text));
}

export function isTool(text: string): boolean {
  return (vocabulary.get(skillKey(text))?.kind ?? 'practice') !== 'practice';
}

/** Every known skill in a text, taking the longest where several start at one word. */
export function findMentions(text: string): SkillMention[] {
  const words = [...text.matchAll(token)];
  const mentions: SkillMention[] = [];
  words.forEach(({ 0: word, index: start }, position) => {
    if (
      !openingWords.has(word.toLowerCase()) ||
      start < (mentions.at(-1)?.end ?? 0)
    ) {
      return;
    }
    for (const last of words
      .slice(position, position + longestSkillWords)
      .reverse()) {
      const end = last.index + last[0].length;
      const written = text.slice(start, end);
      const skill =
        !/[,;(]|\. /.test(written) && vocabulary.get(skillKey(written));
      // "SAP" is a product and "sap" is not.
      if (
        skill &&
        (written === skill.name ||
          (skill.kind !== 'lookalike' && /\p{Ll}/u.test(skill.name)))
      ) {
        mentions.push({ ...skill, start, end });
        return;
      }
    }
  });
  return mentions;
}
