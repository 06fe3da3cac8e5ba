import type { CandidateFields } from '@deskhand/core';
import { isBlank } from './form/formValues';

/** The parts of a profile, each of which is edited on its own. */
export const sectionFields = {
  contact: ['email', 'phone', 'otherEmails', 'otherPhones', 'links'],
  skills: ['skills', 'languages'],
  availability: [
    'payNow',
    'payWanted',
    'noticePeriod',
    'availableFrom',
    'rightToWork',
  ],
  work: ['employer', 'employments'],
  education: ['education'],
  source: ['source', 'tags'],
} as const;

export type SectionName = keyof typeof sectionFields;

export const sectionNames = Object.keys(sectionFields) as SectionName[];

export function isEmptySection(
  candidate: CandidateFields,
  section: SectionName,
): boolean {
  return sectionFields[section].every(field => isBlank(candidate[field]));
}

/** The section whose editor shows everything in this edit, if one does. */
export function sectionHolding(edit: object): SectionName | undefined {
  const edited = Object.keys(edit);
  return sectionNames.find(section => {
    const shown: readonly string[] = sectionFields[section];
    return edited.every(field => shown.includes(field));
  });
}
