import { findHeadingKind } from '../phrases/headings';
import { findLabelKind } from '../phrases/labels';
import { findMentions, isKnownSkill, isTool } from '../phrases/skillVocabulary';
import { opensWithVerb } from '../phrases/phraseKinds';
import { countWords, trimSeparators, wordsOf } from '../text';
import { spokenLanguages } from '../words/spokenLanguages';
import { findKnownSkills, findListedInProse } from './proseSkills';

const levels = [
  'level|years|beginner|basic|elementary|intermediate|advanced|expert|proficient|competent|skil+ful|experienced|familiar',
  'fluent|native(?: speaker)?|\\w+ proficiency|(?:very )?good|excellent',
  '(?:sehr )?gut|grundkenntnisse|avanzado|intermedio|básico|avancé',
  '(?:less than )?\\d+\\+? ?(?:years?|yrs?)|\\d+ ?%|\\d+ ?/ ?\\d+',
].join('|');
const levelMark = new RegExp(
  `\\((?:${levels})\\)|(?:^|: | [-–] )(?:${levels})$| \\d+ ?%$| \\d/\\d+$`,
  'gi',
);
const levelOnly = new RegExp(`^(?:${levels})$`, 'i');
const leadIn =
  /^(?:also )?(?:(?:highly|very|fully|strong|good|excellent|solid|sound|working|basic|advanced|extensive|in-depth|hands-on) )*(?:(?:proficien(?:t|cy)|experienced?|skilled|competent|familiar(?:ity)?|knowledge(?:able)?|understanding|expert(?:ise)?|trained|confident|use) (?:in|with|of|at|using)|beherrschung von|kenntnisse in|maîtrise de|manejo de|dominio de) /i;
const sentenceWords =
  /\b(?:I|my|am|is|are|was|have|has|able|ability|can|when|while|that|which|who|both|their)\b|^(?:Able|Ability|An?|Can|Have|Works?|Always|Willing) \p{Ll}|\bexcel (?:at|in)\b/u;
const separators = /[;|•·∙⋅()]|,(?!\d{3})| [/–—*+-] |\. (?=\p{Lu})/u;

/** "Word and Excel" is two skills; "Health and safety" and "CI/CD" are one each. */
function splitPair(item: string): string[] {
  const halves = item.split(/ (?:and|&|und|et|y) | ?\/ ?/);
  const isPair =
    !isKnownSkill(item) &&
    (halves.every(isKnownSkill) ||
      (halves.some(isTool) &&
        halves.every(half => /^\P{Ll}(?!.* \p{Ll})/u.test(half))));
  return isPair ? halves : [item];
}

/** Replaces the final "and" of `list` with a comma, unless it joins one skill such as "Tube and fitting". */
function splitFinalPair(list: string): string {
  return list.replace(
    /(?<=, )([^,()]{1,40}) and ([^,()]{1,40})$/,
    (pair, left: string, right: string) => {
      const isTwoSkills =
        right.includes(' ') &&
        (left.includes(' ') || isKnownSkill(left)) &&
        !isKnownSkill(pair);
      return isTwoSkills ? `${left}, ${right}` : pair;
    },
  );
}

/** Whether `text` is one clause that ends with a full stop. */
function isShortSentence(text: string): boolean {
  return !/[,;]/.test(text) && countWords(text) >= 3 && /\p{Ll}\.$/u.test(text);
}

function readItem(text: string): string[] {
  const item = trimSeparators(
    trimSeparators(text)
      .replace(levelMark, '')
      .replace(
        /^(?:and|or|including|incl\.|e\.g\.|such as) |(?: etc)?\.$/gi,
        '',
      )
      .replace(leadIn, ''),
  );
  const words = wordsOf(item);
  const isLanguage =
    words.length <= 3 &&
    words.some(word => spokenLanguages.has(word)) &&
    (words.length === 1 ||
      /fluent|native|basic|spoken|speak|[ABC][12]/i.test(item));
  if (
    words.length === 0 ||
    isLanguage ||
    /@|https?:|www\.|^etc$|^versions? /i.test(item)
  ) {
    return [];
  }
  // Tags set too close to tell apart read as one run of tool names.
  const isRunOfTools =
    words.length > 3 &&
    !/ (?:and|&) |\//.test(item) &&
    findMentions(item).filter(({ kind }) => kind !== 'practice').length > 1;
  if (isRunOfTools) {
    return findMentions(item).map(({ name }) => name);
  }
  return countWords(item) > 6 || sentenceWords.test(item)
    ? findKnownSkills(item).map(({ name }) => name)
    : splitPair(item);
}

/** The skills in a list such as "Software: Xero (expert), Sage", without its caption and levels. */
export function readSkillItems(text: string): string[] {
  const [, caption = '', list = ''] =
    /^(?:([^:,]{1,45}):(?!\/))?(.*)/.exec(text.replace(levelMark, '')) ?? [];
  if (isAboutSomethingElse(caption)) {
    return [];
  }
  const maxItemWordCount = Math.max(
    ...list
      .split(separators)
      .slice(0, 100)
      .map(item => countWords(item.trim().replace(leadIn, ''))),
  );
  if (
    maxItemWordCount > (opensWithVerb.test(list.trim()) ? 4 : 7) ||
    sentenceWords.test(list) ||
    (caption && isShortSentence(list))
  ) {
    // In "Budgeting: ran a budget of…" the caption is the skill.
    return [
      ...readItem(caption),
      ...findListedInProse(list),
      ...findKnownSkills(list).map(({ name }) => name),
    ];
  }
  return [
    ...(isKnownSkill(caption) ? [caption] : []),
    ...splitFinalPair(list).split(separators).flatMap(readItem),
  ];
}

export function isAboutSomethingElse(caption: string): boolean {
  return (
    ['interests', 'references'].includes(findHeadingKind(caption) ?? '') ||
    ['detail', 'email', 'phone', 'location'].includes(
      (caption.length > 1 && findLabelKind(caption)) || '',
    )
  );
}

export function isProficiencyLevel(text: string): boolean {
  return levelOnly.test(text);
}
