import type { Reachable } from '../records/addresses';

type Fields = Record<string, unknown> & Reachable;

const isBlank = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : !value;

/** The addresses that the person does not have yet: one for the main field if that is empty, and the rest. */
function shareOut(
  [main, ...others]: (string | null | undefined)[],
  offered: (string | null | undefined)[],
): [string | undefined, string[]] {
  const fresh = offered.flatMap(address =>
    address &&
    ![main, ...others].some(
      held => held?.toLowerCase() === address.toLowerCase(),
    )
      ? address
      : [],
  );
  return [main ? undefined : fresh.shift(), fresh];
}

const emailsOf = ({
  email,
  otherEmails = [],
}: Reachable): Reachable['email'][] => [email, ...otherEmails];
const phonesOf = ({
  phone,
  otherPhones = [],
}: Reachable): Reachable['phone'][] => [phone, ...otherPhones];

/** What a row offers for the fields that a record has empty. */
export function findGaps(known: Fields, offered: Reachable): object {
  const [email, otherEmails] = shareOut(emailsOf(known), emailsOf(offered));
  const [phone, otherPhones] = shareOut(phonesOf(known), phonesOf(offered));
  return Object.fromEntries(
    Object.entries({
      ...offered,
      email,
      otherEmails,
      phone,
      otherPhones,
    }).filter(
      ([field, value]) =>
        field in known && isBlank(known[field]) && !isBlank(value),
    ),
  );
}
