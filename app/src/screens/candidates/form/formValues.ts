import {
  blankCandidate,
  candidatePatchSchema,
  checkPerson,
  displayPhone,
  errorsIn,
  type CandidateFields,
  type FieldErrors,
} from '@deskhand/core';

type Given = { [Name in keyof CandidateFields]?: CandidateFields[Name] | null };

const fieldNames = Object.keys(blankCandidate) as (keyof CandidateFields)[];

export const isBlank = (value: string | unknown[] | null): boolean =>
  typeof value === 'string' ? value.trim() === '' : !value?.length;

/** Every field of a candidate and nothing else, with phones as people here write them. */
export function toFormValues(
  given: Given,
  country: string | null,
): CandidateFields {
  const values = Object.fromEntries(
    fieldNames.map(name => [name, given[name] ?? blankCandidate[name]]),
  ) as CandidateFields;
  return {
    ...values,
    phone: values.phone && displayPhone(values.phone, country),
    otherPhones: values.otherPhones.map(phone => displayPhone(phone, country)),
  };
}

export function checkCandidate(values: CandidateFields): FieldErrors {
  return { ...errorsIn(candidatePatchSchema, values), ...checkPerson(values) };
}
