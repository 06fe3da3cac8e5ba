import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';

export { isSupportedCountry };

function readPhone(
  text: string,
  country: string | null,
  extract: boolean,
): PhoneNumber | undefined {
  const defaultCountry =
    country && isSupportedCountry(country) ? country : undefined;
  // The library takes no bracket before the plus, as in "(+44) 113".
  const phone = parsePhoneNumberFromString(text.replace(/^\(\+/, '+('), {
    defaultCountry,
    extract,
  });
  return phone?.isPossible() ? phone : undefined;
}

/** International form. Whatever that would lose (an extension, a remark, an unknown pattern) stays as typed. */
export function storedPhone(typed: string, country: string | null): string {
  const phone = readPhone(typed, country, false);
  return phone && !phone.ext ? phone.number : typed;
}

/** Equal for two spellings of one number; undefined when there is too little to go by. */
export function phoneKey(
  text: string,
  country: string | null,
): string | undefined {
  const phone = readPhone(text, country, true);
  const digits = (phone ? phone.number + (phone.ext ?? '') : text).replace(
    /\D/g,
    '',
  );
  return digits.length >= 6 ? digits : undefined;
}

/** Returns the `phoneKey` of a `storedPhone` result. Parsing is slow, so it is skipped when `stored` is in E.164 format. */
export function getStoredPhoneKey(
  stored: string,
  country: string | null,
): string | undefined {
  return /^\+\d{6,}$/.test(stored)
    ? stored.slice(1)
    : phoneKey(stored, country);
}

/** The national form at home, the international form abroad. */
export function displayPhone(stored: string, country: string | null): string {
  const phone = readPhone(stored, country, false);
  if (!phone) {
    return stored;
  }
  const national = phone.formatNational();
  const dialsFromHome =
    readPhone(national, country, false)?.number === phone.number;
  return dialsFromHome ? national : phone.formatInternational();
}
