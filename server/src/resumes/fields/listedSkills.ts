import type { Cell, Line } from '../document';
import { findHeadingKind } from '../phrases/headings';
import { isKnownSkill, isTool } from '../phrases/skillVocabulary';
import { trimSeparators } from '../text';
import {
  isAboutSomethingElse,
  isProficiencyLevel,
  readSkillItems,
} from './skillItems';

const skillInItself =
  /^(?:communication|leadership|management|organi|interpersonal|computer|IT )/i;

const isList = (text = ''): boolean => /[,|•·]/.test(text);

/** Whether a line's first cell only names the group of skills beside or below it. */
function opensWithCaption(
  { cells: [first, second, third], bullet }: Line,
  next: Line | undefined,
): boolean {
  if (
    !first ||
    isList(first.text) ||
    /:./.test(first.text) ||
    isKnownSkill(first.text) ||
    isProficiencyLevel(second?.text ?? next?.text ?? '')
  ) {
    return false;
  }
  const group = second ?? next;
  const standsOut =
    group !== undefined &&
    ((first.bold && !first.lead && !group.bold) ||
      first.size > group.size + 0.5);
  const headsSkills =
    second !== undefined ||
    next?.bullet ||
    isList(next?.text) ||
    isKnownSkill(next?.cells[0]?.text ?? '');
  const isHeading =
    ['skills', 'languages'].includes(findHeadingKind(first.text) ?? '') &&
    !skillInItself.test(first.text);
  return (
    (standsOut && headsSkills) ||
    (isList(second?.text) && !third && !bullet) ||
    first.text.endsWith(':') ||
    isHeading
  );
}

const dashBeforeSentence = /^([\p{L} ]{3,30}) [-–—] (?=[^:]*\.$)/u;

/** Inserts the colon after a caption that is marked only by bold type or by a dash. */
function insertCaptionColon({ text, lead, bold }: Cell): string {
  const needsColon =
    lead &&
    bold &&
    !/[:,]/.test(text.slice(0, lead.length + 2)) &&
    !isTool(lead);
  return needsColon
    ? `${trimSeparators(lead)}:${text.slice(lead.length)}`
    : text.replace(dashBeforeSentence, '$1: ');
}

/** The skills on one line of a skills section. */
export function readListedSkills(line: Line, next: Line | undefined): string[] {
  if (
    isAboutSomethingElse(line.cells[0]?.text ?? '') ||
    /on request\b/i.test(line.text)
  ) {
    return [];
  }
  return line.cells
    .slice(opensWithCaption(line, next) ? 1 : 0)
    .flatMap(cell => readSkillItems(insertCaptionColon(cell)));
}
