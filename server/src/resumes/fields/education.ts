import type { Education } from '@deskhand/core';
import { findEntries } from '../outline/entries';
import { splitIntoParts } from '../outline/entryParts';
import type { Entry } from '../outline/entryRows';
import type { Outline } from '../outline/outline';
import { findPeriod } from '../phrases/periods';
import { wordsOf } from '../text';
import { qualificationWords, schoolWords } from '../words/organisations';
import { doubtful, foundIn, type Found } from './found';

const toldCourse =
  /\b(?:completed|gained|earned|obtained|received|studied|hold|took|graduated with)(?: my| an?| the)? (.{3,80}?) (?:at|from) (?:the )?(\p{Lu}[^,.\d]{2,80}?)(?= in \d|[,.(]|$)/u;

export function namesQualification(text: string): boolean {
  return (
    wordsOf(text.replace(/\.(?=\p{L})/gu, '')).some(word =>
      qualificationWords.has(word),
    ) &&
    !/\b(?:associate|master|doctor)(?! of| in|['’]?s| degree)\b/i.test(
      text.slice(1),
    )
  );
}

const namesSchool = (text: string): boolean =>
  wordsOf(text).some(word => schoolWords.has(word));

function toEducation({ pieces, period }: Entry): Education[] {
  const parts = splitIntoParts(pieces).filter(
    ({ text }) => !/^(?:gpa|grade|score|marks)\b/i.test(text),
  );
  const schools = parts.filter(({ text }) => namesSchool(text));
  const school =
    parts.find(({ label }) => label === 'institution') ??
    schools.find(({ text }) => !namesQualification(text));
  const award =
    parts.find(({ label }) => label === 'qualification') ??
    parts.find(part => part !== school && namesQualification(part.text));
  const [spare, secondSpare] = parts.filter(
    part => part !== school && part !== award,
  );
  if (!school && !award && !(period && secondSpare)) {
    return [];
  }
  const subject =
    school &&
    award &&
    spare &&
    award.line.text.includes(`${award.text}, ${spare.text}`)
      ? `, ${spare.text}`
      : '';
  return [
    {
      institution: (school ?? (award ? spare : secondSpare))?.text ?? '',
      qualification: ((award ?? spare)?.text ?? '') + subject,
      start: period?.start ?? null,
      end: period?.end ?? null,
    },
  ];
}

function readToldCourse(text: string): Education[] {
  const [, qualification, institution] = toldCourse.exec(text) ?? [];
  const period = institution
    ? findPeriod(
        text.slice(0, text.indexOf(institution) + institution.length + 20),
      )
    : undefined;
  return qualification && institution
    ? [
        {
          institution: institution.trim(),
          qualification,
          start: period?.start ?? null,
          end: period?.end ?? null,
        },
      ]
    : [];
}

export function findEducation(
  outline: Outline,
): Found<Education[]> | undefined {
  const lines = outline.lines.filter(
    line => line.section === 'education' && !line.isHeading,
  );
  const told = lines.flatMap(line => readToldCourse(line.text));
  const listed = findEntries(outline, 'education').flatMap(toEducation);
  const courses = listed.length > told.length ? listed : told;
  const isComplete = courses.every(
    course => course.institution && course.qualification,
  );
  return lines[0] && courses.length > 0
    ? foundIn(lines[0], courses, isComplete ? 0.75 : doubtful)
    : undefined;
}
