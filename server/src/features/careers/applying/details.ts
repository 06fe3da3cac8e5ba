import {
  blankCandidate,
  candidatePatchSchema,
  distinct,
  parsedResumeSchema,
  reviewThreshold,
  type Applicant,
  type CandidateFields,
  type ParsedFieldName,
} from '@deskhand/core';
import type { ResumeDetails } from '../../../resumes';

const typedFields = ['firstName', 'lastName', 'email', 'phone'] as const;
const furtherFields = [
  ['email', 'otherEmails'],
  ['phone', 'otherPhones'],
] as const;

const nothingRead: ResumeDetails = parsedResumeSchema
  .omit({ fileId: true })
  .parse({ ...blankCandidate, confidence: 0, fields: {} });

function isSure({ fields }: ResumeDetails, name: ParsedFieldName): boolean {
  return (fields[name]?.confidence ?? 0) >= reviewThreshold;
}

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
    if (isSure(resume, main)) {
      const all = [details[main] ?? '', resume[main] ?? '', ...resume[further]];
      details[further] = distinct(all).slice(1);
      details.fields[further] ??= resume.fields[main];
    }
  }
  return details;
}

/** Nobody reviews this candidate, so what the parser doubts is left out. */
export function candidateFrom(details: ResumeDetails): CandidateFields {
  const sure = (Object.keys(details.fields) as ParsedFieldName[]).filter(
    name =>
      isSure(details, name) &&
      candidatePatchSchema.shape[name].safeParse(details[name]).success,
  );
  return {
    ...blankCandidate,
    ...Object.fromEntries(sure.map(name => [name, details[name]])),
    source: 'Website',
  };
}
