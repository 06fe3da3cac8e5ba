import { isPlace } from '../phrases/address';
import { isGivenName } from '../phrases/nameWords';
import {
  findMentions,
  isKnownSkill,
  type SkillMention,
} from '../phrases/skillVocabulary';
import { countWords, startsLowerCase, trimSeparators } from '../text';

const usedAsTool =
  /\b(?:using|use of|used|(?:proficient|skilled|experienced?|fluent|written|built|developed|programming|coding|expertise|reports?|models?|services|applications|apps) (?:in|with)|(?:knowledge|user) of|familiar with|advanced|intermediate) $/i;
const toolNoun =
  /^ (?:spreadsheets?|macros?|formulas|pivot|reports?|models?|developer|engineer|programming|applications?|apps?|services|microservices|scripts?|code|software|user)\b/i;
const listGlue = /^(?:,? (?:and|or|&) |, | ?\/ ?| \()$/;
const listCue =
  /\b(?:(?:skills|strengths|expertise|competenc\w+|speciali\w+)(?: \w+){0,2}? (?:includes?|are|covers?|spans?)|(?:skilled|proficient|experienced|competent|trained|speciali[sz]\w+|expertise|skills|versed) (?:in|with|at)|good at):? /i;
const wordBeforeList =
  /^.*(?:\b(?:in|with|at|on|of|are|is|using|use|includes?|including|covers?|covering|handle|do|as|involves?)|:) /i;

/** "Excel" is a skill among other tools or where it is used, and not in "Excel Logistics" or "Java, Indonesia". */
function isMeantAsTool(
  text: string,
  mention: SkillMention,
  before?: SkillMention,
  after?: SkillMention,
): boolean {
  const following = text.slice(mention.end, mention.end + 40);
  if (toolNoun.test(following)) {
    return true;
  }
  if (
    /^(?: [\p{Lu}\d]|[-'’])/u.test(following) ||
    (!(after && after.start === mention.end + 2) &&
      isPlace(/^, (\p{L}+)/u.exec(following)?.[1] ?? ''))
  ) {
    return false;
  }
  const isListedWith = (
    other: SkillMention | undefined,
    from = 0,
    to = 0,
  ): boolean =>
    other !== undefined &&
    !(isGivenName(other.name) && isGivenName(mention.name)) &&
    other.name.length > 1 &&
    listGlue.test(text.slice(from, to));
  return (
    usedAsTool.test(
      text.slice(Math.max(0, mention.start - 30), mention.start),
    ) ||
    isListedWith(before, before?.end, mention.start) ||
    isListedWith(after, mention.end, after?.start)
  );
}

/** The known skills that a sentence mentions as skills. */
export function findKnownSkills(text: string): SkillMention[] {
  return findMentions(text).filter(
    (mention, index, all) =>
      mention.kind !== 'lookalike' ||
      isMeantAsTool(text, mention, all[index - 1], all[index + 1]),
  );
}

/** The items of a list within a sentence, where its opening or its other items show it to be a list of skills. */
export function findListedInProse(text: string): string[] {
  return text.split(/[.;](?: |$)/).flatMap(sentence => {
    const cue = listCue.exec(sentence);
    const [opening = '', ...others] = sentence
      .slice(cue ? cue.index + cue[0].length : 0)
      .split(', ');
    const closing = others.pop()?.replace(/^(?:and|or) /, '');
    if (closing === undefined) {
      return [];
    }
    const items = [
      cue ? opening : opening.replace(wordBeforeList, ''),
      ...others,
      ...(isKnownSkill(closing) ? [closing] : closing.split(/ and (.*)/, 2)),
    ].map(trimSeparators);
    const known = items.filter(isKnownSkill).length;
    const isSkillList =
      cue ??
      (known >= 2 &&
        known >= items.length / 3 &&
        findKnownSkills(sentence).length >= 2);
    return isSkillList
      ? items.filter(
          item =>
            countWords(item) <= 3 &&
            (startsLowerCase(item) || isKnownSkill(item) || !isPlace(item)) &&
            !/\b(?:I|my|an?|the|which|who|with|to|for|\w{3,}ed(?= \p{Lu}))\b|[()]/u.test(
              item,
            ) &&
            (cue || item !== opening || isKnownSkill(item)),
        )
      : [];
  });
}
