import type { Applicant } from '@deskhand/core';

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
  { applicant: { message }, agreedTo }: Submission,
): string {
  return [
    opening,
    message && `Message: ${message}`,
    `Consent given: “${agreedTo}”`,
  ]
    .filter(Boolean)
    .join('\n');
}
