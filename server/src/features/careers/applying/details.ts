import {
  blankCandidate,
  distinct,
  parsedResumeSchema,
  type Applicant,
} from '@deskhand/core';
import type { ResumeDetails } from '../../../resumes';
import { isFieldConfident } from '../../candidates/confidentFields';

const typedFields = ['firstName', 'lastName', 'email', 'phone'] as const;
const furtherFields = [
  ['email', 'otherEmails'],
  ['phone', 'otherPhones'],
] as const;

const nothingRead: ResumeDetails = parsedResumeSchema
  .omit({ fileId: true })
  .parse({ ...blankCandidate, confidence: 0, fields: {} });

/** What the visitor typed comes before what their resume says, whose own email and phone become further ones. */
export function withTypedDetails(
  applicant: Applicant,
  resume = nothingRead,
): ResumeDetails {
  const details = structuredClone(resume);
  for (const name of typedFields.filter(field => applicant[field])) {
    details[name] = applicant[name];
    details.fields[name] = { confidence: 1, source: 'Typed by the applicant' };
  }
  for (const [main, further] of furtherFields) {
    if (isFieldConfident(resume, main)) {
      const all = [details[main] ?? '', resume[main] ?? '', ...resume[further]];
      details[further] = distinct(all).slice(1);
      details.fields[further] ??= resume.fields[main];
    }
  }
  return details;
}
