import {
  blankCandidate,
  reviewThreshold,
  sameValue,
  type CandidateFields,
  type ParsedFieldName,
  type ParsedResume,
} from '@deskhand/core';
import { useMemo, useState } from 'react';
import { useAppSelector, type Fields } from '../../../hooks';
import { selectAgency } from '../../../redux/selectors';
import { isBlank, toFormValues } from './formValues';

export type ResumeReview = {
  /** The values that the resume put into the form. */
  filled: Partial<CandidateFields>;
  /** The resume's line behind a value that is still in doubt. Editing or confirming it ends the doubt. */
  doubtAbout(field: ParsedFieldName): { source: string } | undefined;
  confirm(field: ParsedFieldName): void;
  /** Fills the empty fields only. */
  fillFrom(parsed: ParsedResume): void;
  /** Takes back what the resume filled in and the user left alone. */
  takeBack(): void;
};

type State = {
  parsed?: ParsedResume;
  used: ParsedFieldName[];
  confirmed: ParsedFieldName[];
};

const foundIn = (parsed?: ParsedResume): ParsedFieldName[] =>
  Object.keys(parsed?.fields ?? {}) as ParsedFieldName[];

export function doubtIn(
  parsed: ParsedResume,
  field: ParsedFieldName,
): { source: string } | undefined {
  const evidence = parsed.fields[field];
  return evidence && evidence.confidence < reviewThreshold
    ? evidence
    : undefined;
}

/** Tracks which of a form's values came from a resume, starting with the one it was opened with. */
export function useResumeReview(
  form: Fields<CandidateFields>,
  openedWith: ParsedResume | undefined,
): ResumeReview {
  const { country } = useAppSelector(selectAgency);
  const [{ parsed, used, confirmed }, setState] = useState<State>({
    parsed: openedWith,
    used: foundIn(openedWith),
    confirmed: [],
  });
  const read = useMemo(
    () => toFormValues(parsed ?? {}, country),
    [parsed, country],
  );
  const untouched = used.filter(field =>
    sameValue(form.values[field], read[field]),
  );

  return {
    filled: Object.fromEntries(used.map(field => [field, read[field]])),
    doubtAbout(field) {
      const open = untouched.includes(field) && !confirmed.includes(field);
      return parsed && open ? doubtIn(parsed, field) : undefined;
    },
    confirm: field =>
      setState({ parsed, used, confirmed: [...confirmed, field] }),
    fillFrom(next) {
      const values = toFormValues(next, country);
      const empty = foundIn(next).filter(field => isBlank(form.values[field]));
      empty.forEach(field => form.set(field, values[field]));
      setState({ parsed: next, used: empty, confirmed: [] });
    },
    takeBack() {
      untouched.forEach(field => form.set(field, blankCandidate[field]));
      setState({ used: [], confirmed: [] });
    },
  };
}
