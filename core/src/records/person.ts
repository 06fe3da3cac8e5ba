import type { FieldErrors } from '../api/errors';

type Named = { firstName: string; lastName: string };
type Person = Named & { email: string | null; phone: string | null };

/** Kana, Han and Hangul. */
const cjkText = /^[\u3005\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]+$/;

/** A name in Chinese, Japanese or Korean script is written surname first, without a space. */
export function fullName({ firstName, lastName }: Named): string {
  return cjkText.test(lastName + firstName)
    ? lastName + firstName
    : `${firstName} ${lastName}`.trim();
}

/** What a candidate, contact, client or job is called. */
export function recordName(
  record: Named | { name: string } | { title: string },
): string {
  if ('firstName' in record) {
    return fullName(record);
  }
  return 'name' in record ? record.name : record.title;
}

/** The rules across a candidate's or contact's fields. */
export function checkPerson(person: Person): FieldErrors {
  const errors: FieldErrors = {};
  if (!fullName(person)) {
    errors.firstName = 'First or last name required';
  }
  if (!person.email?.trim() && !person.phone?.trim()) {
    errors.email = 'Email or phone required';
  }
  return errors;
}
