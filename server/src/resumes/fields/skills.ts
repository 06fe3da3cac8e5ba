import { isSameStyle } from '../layout/buildLine';
import { shareOf, uniqueBy } from '../lists';
import type { Outline } from '../outline/outline';
import type { SectionLine } from '../outline/sections';
import { isKnownSkill, skillKey } from '../phrases/skillVocabulary';
import { isProse } from '../phrases/phraseKinds';
import { countWords } from '../text';
import { doubtful, foundIn, type Found } from './found';
import { readListedSkills } from './listedSkills';
import { findKnownSkills, findListedInProse } from './proseSkills';

type Skill = { name: string; line: SectionLine };

const skillsCaption =
  /^(?:[\p{L}&]+ ){0,2}(?:skills|competenc\w+|expertise|strengths|technologies|tools|stack|keywords|software|kenntnisse|habilidades)(?: used)?(?: ?:|\t| [-–] )/iu;
const enoughListed = 5;

/** In a list whose items are separated by vertical space, a short line without space above is a wrapped item. */
function joinWrappedItems(lines: SectionLine[]): SectionLine[] {
  const isSpacedList =
    lines.length > 3 && shareOf(lines.slice(1), line => line.spaceAbove) > 0.6;
  if (!isSpacedList) {
    return lines;
  }
  const maxLength = Math.max(...lines.map(line => line.text.length));
  const items: SectionLine[] = [];
  for (const line of lines) {
    const previous = items.at(-1);
    const text = `${previous?.text} ${line.text}`;
    const isContinuation =
      !line.spaceAbove &&
      !line.bullet &&
      countWords(line.text) <= 2 &&
      text.length > maxLength &&
      !text.includes('\t');
    if (previous && isContinuation && isSameStyle(previous, line)) {
      const cells = line.cells.map(cell => ({ ...cell, text }));
      items[items.length - 1] = { ...previous, text, cells };
    } else {
      items.push(line);
    }
  }
  return items;
}

function readLists(sectionLines: SectionLine[]): Skill[] {
  const lines = joinWrappedItems(sectionLines);
  return lines.flatMap((line, index) =>
    readListedSkills(line, lines[index + 1]).map(name => ({ name, line })),
  );
}

/** Headings that introduce skills in some resumes, and education or a summary in others. */
const ambiguousHeading = /qualifications|highlights/i;

/** Reads sections under an unknown or ambiguous heading in which at least 20% of the items are known skills. */
function readUnheadedLists(lines: SectionLine[]): Skill[] {
  const sections: SectionLine[][] = [];
  let currentSection: SectionLine[] = [];
  for (const line of lines) {
    if (!line.isHeading) {
      currentSection.push(line);
      continue;
    }
    currentSection = [];
    if (line.section === 'unknown' || ambiguousHeading.test(line.text)) {
      sections.push(currentSection);
    }
  }
  return sections
    .filter(
      section => !section.some(line => /\. |\b(?:19|20)\d\d\b/.test(line.text)),
    )
    .map(readLists)
    .filter(skills => shareOf(skills, ({ name }) => isKnownSkill(name)) >= 0.2)
    .flat();
}

/** With a list of the candidate's own at hand, sentences add only the tools that it left out. */
function readMentions(lines: SectionLine[], toolsOnly: boolean): Skill[] {
  return lines
    .filter(({ section, bullet, text }) =>
      ['top', 'summary', 'experience', 'projects', 'unknown'].includes(section)
        ? (bullet && section !== 'top') || isProse(text)
        : section === 'certificates' || section === 'languages',
    )
    .flatMap(line => {
      const known = findKnownSkills(line.text).filter(
        ({ kind }) => !toolsOnly || kind !== 'practice',
      );
      return [
        ...(toolsOnly ? [] : findListedInProse(line.text)),
        ...known.map(({ name }) => name),
      ].map(name => ({ name, line }));
    });
}

/** Skills as the candidate lists them, in any trade, then known ones that the text mentions. */
export function findSkills({ lines }: Outline): Found<string[]> | undefined {
  const listed = [
    ...readLists(
      lines.filter(
        line =>
          !line.isHeading &&
          (line.section === 'skills' || skillsCaption.test(line.text)),
      ),
    ),
    ...readUnheadedLists(lines),
  ];
  const skills = uniqueBy(
    [...listed, ...readMentions(lines, listed.length >= enoughListed)],
    ({ name }) => skillKey(name),
  );
  const names = skills.map(({ name }) =>
    !/[aeiouy]/.test(name)
      ? name
      : name.replace(/^\p{Ll}(?=[\p{Ll}-]*(?: |$))/u, letter =>
          letter.toUpperCase(),
        ),
  );
  return (
    skills[0] &&
    foundIn(skills[0].line, names, listed.length > 0 ? 0.85 : doubtful)
  );
}
