import type { Reachable } from '../records/addresses';

type Fields = Record<string, unknown> & Reachable;

const isBlank = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : !value;

/** The addresses that the person does not have yet: one for the main field if that is empty, and the rest. */
function splitNewAddresses(
  [main, ...others]: (string | null | undefined)[],
  imported: (string | null | undefined)[],
): [string | undefined, string[]] {
  const fresh = imported.flatMap(address =>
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

/** Returns the `imported` values for the fields that are empty in `existing`. */
export function findMissingFields(
  existing: Fields,
  imported: Reachable,
): object {
  const [email, otherEmails] = splitNewAddresses(
    emailsOf(existing),
    emailsOf(imported),
  );
  const [phone, otherPhones] = splitNewAddresses(
    phonesOf(existing),
    phonesOf(imported),
  );
  return Object.fromEntries(
    Object.entries({
      ...imported,
      email,
      otherEmails,
      phone,
      otherPhones,
    }).filter(
      ([field, value]) =>
        field in existing && isBlank(existing[field]) && !isBlank(value),
    ),
  );
}
