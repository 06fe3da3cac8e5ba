import {
  candidateLimits,
  candidatePatchSchema,
  type ParsedFieldName,
} from '@deskhand/core';
import type { Found } from './fields/found';
import { sumBy } from './lists';
import type { ResumeDetails } from './types';

type Findings = {
  [Name in ParsedFieldName]:
    Found<NonNullable<ResumeDetails[Name]>> | undefined;
};
type ListName = ParsedFieldName & keyof typeof candidateLimits;

const mainFields: ParsedFieldName[] = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'title',
];

const canBeSaved = (name: ParsedFieldName, value: unknown): boolean =>
  candidatePatchSchema.shape[name].safeParse(value).success;

/** Keeps only what a candidate's record accepts, so that a parse can always be saved. */
export function toResumeDetails(
  findings: Findings,
  highestConfidence: number,
): ResumeDetails {
  const fields: ResumeDetails['fields'] = {};
  const rounded = (confidence: number): number =>
    Math.round(Math.min(confidence, highestConfidence) * 100) / 100;

  function text(name: Exclude<ParsedFieldName, ListName>): string | null {
    const found = findings[name];
    if (!found?.value || !canBeSaved(name, found.value)) {
      return null;
    }
    fields[name] = {
      confidence: rounded(found.confidence),
      source: found.source,
    };
    return found.value;
  }

  function list<Item>(
    name: ListName,
    found: Found<Item[]> | undefined,
  ): Item[] {
    const all = found?.value.slice(0, candidateLimits[name]) ?? [];
    const items = canBeSaved(name, all)
      ? all
      : all.filter(item => canBeSaved(name, [item]));
    if (found && items.length > 0) {
      fields[name] = {
        confidence: rounded(found.confidence),
        source: found.source,
      };
    }
    return items;
  }

  const values = {
    firstName: text('firstName'),
    lastName: text('lastName'),
    email: text('email'),
    phone: text('phone'),
    title: text('title'),
    location: text('location'),
    employer: text('employer'),
    otherEmails: list('otherEmails', findings.otherEmails),
    otherPhones: list('otherPhones', findings.otherPhones),
    links: list('links', findings.links),
    skills: list('skills', findings.skills),
    languages: list('languages', findings.languages),
    employments: list('employments', findings.employments),
    education: list('education', findings.education),
  };
  const confidence =
    sumBy(mainFields, name => fields[name]?.confidence ?? 0) /
    mainFields.length;
  return { ...values, confidence: rounded(confidence), fields };
}
