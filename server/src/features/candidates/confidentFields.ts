import {
  blankCandidate,
  candidatePatchSchema,
  reviewThreshold,
  type CandidateFields,
  type ParsedFieldName,
} from '@deskhand/core';
import type { ResumeDetails } from '../../resumes';

export function isFieldConfident(
  { fields }: ResumeDetails,
  name: ParsedFieldName,
): boolean {
  return (fields[name]?.confidence ?? 0) >= reviewThreshold;
}

/** For a candidate created without review: omits parsed fields that have low confidence or fail validation. */
export function getConfidentFields(resume: ResumeDetails): CandidateFields {
  const names = Object.keys(resume.fields) as ParsedFieldName[];
  const entries = names
    .filter(name => isFieldConfident(resume, name))
    .flatMap(name => {
      const result = candidatePatchSchema.shape[name].safeParse(resume[name]);
      return result.success ? [[name, result.data]] : [];
    });
  return { ...blankCandidate, ...Object.fromEntries(entries) };
}
