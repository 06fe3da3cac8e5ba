import {
  blankCandidate,
  candidateLimits,
  candidatePatchSchema,
  distinct,
  reviewThreshold,
  type Applicant,
  type CandidateFields,
  type ParsedFieldName,
} from '@deskhand/core';
import type { AgencyDb } from '../../../db/agencyDb';
import type { ResumeDetails } from '../../../resumes';
import { withStoredPhones } from '../../records/addresses';

/** An application as the visitor sent it. */
export type Submission = {
  applicant: Applicant;
  agreedTo: string;
  job: { id: string; title: string };
  fileId: string;
};

/** The visitor's own words and their consent, under an opening line. */
export function describeSubmission(
  opening: string,
  { applicant, agreedTo }: Submission,
): string {
  return [opening, applicant.message, `Consent given: “${agreedTo}”`]
    .filter(Boolean)
    .join('\n\n');
}

/** Nobody reviews these, so what the parser doubts is left out. */
function sureFieldsOf(resume: ResumeDetails): Partial<CandidateFields> {
  const names = Object.keys(resume.fields) as ParsedFieldName[];
  const sure = names.filter(
    name =>
      (resume.fields[name]?.confidence ?? 0) >= reviewThreshold &&
      candidatePatchSchema.shape[name].safeParse(resume[name]).success,
  );
  return Object.fromEntries(sure.map(name => [name, resume[name]]));
}

/** What the visitor typed comes before what their resume says. */
export function candidateFrom(
  db: AgencyDb,
  { firstName, lastName, email, phone }: Applicant,
  resume: ResumeDetails,
): CandidateFields {
  const read = { ...blankCandidate, ...sureFieldsOf(resume) };
  const [, ...otherEmails] = distinct([
    email,
    read.email ?? '',
    ...read.otherEmails,
  ]);
  return withStoredPhones(db, {
    ...read,
    firstName,
    lastName,
    email,
    otherEmails: otherEmails.slice(0, candidateLimits.otherEmails),
    phone: phone ?? read.phone,
    source: 'Website',
  });
}
