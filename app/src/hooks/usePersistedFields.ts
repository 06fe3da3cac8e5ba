import type { FieldErrors } from '@deskhand/core';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDraft } from './useDraft';
import { useFields, type Fields } from './useFields';

/** `useFields` with edits persisted under `draftKey` until unmount, so they survive an app restart. */
export function usePersistedFields<Values extends FieldValues>(
  draftKey: string,
  initialValues: Values,
  validate: (values: Values) => FieldErrors,
): Fields<Values> {
  const [draft, setDraft] = useDraft<Partial<Values>>(draftKey);
  const [restoredValues] = useState(draft);
  const form = useFields<Values>(
    { ...initialValues, ...restoredValues },
    validate,
  );
  const changes = { ...restoredValues, ...form.changes };
  // Serialized so that the effect runs only when the content changes.
  const serializedChanges = JSON.stringify(changes);
  useEffect(
    () => setDraft(JSON.parse(serializedChanges)),
    [setDraft, serializedChanges],
  );
  useEffect(() => () => setDraft(undefined), [setDraft]);
  return { ...form, changes };
}
