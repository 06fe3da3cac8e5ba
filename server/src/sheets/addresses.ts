import { emailField, phoneField, storedPhone } from '@deskhand/core';
import { isDate } from './cells';

const fewestDigits = 6;
const mostDigits = 17;

const numberWithExtension =
  /(\(?\+ ?)?\(?\p{Nd}([ ()./\p{Pd}]{0,3}\p{Nd})*(,? ?(x|ext\.?|extension|#) ?\d{1,5}\b)?/giu;

const countDigits = (text: string): number =>
  text.replace(/\P{Nd}/gu, '').length;

/** The addresses in a cell, whatever stands around them: "Ann <ann@example.com>; mailto:a@example.org". */
export function findEmails(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s<>()[\],;:"|/?]+/)
    .map(word => word.replace(/^'|['.]$/g, ''))
    .filter(word => word.includes('@') && emailField.safeParse(word).success);
}

/** Returns the digits of 7700900123.0, 7,700,900,123, 7.700.900.123 or 7.700900123E9, or undefined if `text` was rounded. */
function stripNumberFormat(text: string): string | undefined {
  const [, lead, decimals = '', power] =
    /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i.exec(text) ?? [];
  if (power) {
    return decimals.length === Number(power) ? lead + decimals : undefined;
  }
  if (/^[1-9]\d{0,2}([. ]\d{3}){3,4}$/.test(text)) {
    return text.replace(/[. ]/g, '');
  }
  return /^(\d+|\d{1,3}(,\d{3})+)([.,]00?)?$/.test(text)
    ? text.replace(/[.,]00?$|,/g, '')
    : text;
}

export function isRoundedNumber(text: string): boolean {
  return stripNumberFormat(text) === undefined;
}

/** A number cell drops the plus, so digits too long for a number at home are tried as one abroad. */
function restorePhone(typed: string, country: string | null): string {
  const stored = storedPhone(typed, country);
  if (!/^[1-9]\d{10,14}$/.test(stored)) {
    return stored;
  }
  const abroad = storedPhone(`+ ${stored}`, null);
  return abroad.includes(' ') ? stored : abroad;
}

/** Two numbers with only a space between them are too long to be one. */
function partAtSpaces(run: string): string[] {
  if (countDigits(run) <= mostDigits) {
    return [run];
  }
  const numbers = [''];
  for (const group of run.split(' ')) {
    const last = numbers.pop() ?? '';
    const startsAnother =
      countDigits(last) >= 9 && /^(\(?[+0]\d{2}|\(|[\d.-]{9})/.test(group);
    numbers.push(...(startsAnother ? [last, group] : [`${last} ${group}`]));
  }
  return numbers.every(number => countDigits(number) >= 9) ? numbers : [run];
}

/** The numbers in a cell, in the form in which they are stored, without labels such as "M:" or "(home)". */
export function findPhones(text: string, country: string | null): string[] {
  const typed =
    stripNumberFormat(text.normalize('NFKC').replace(/^'/, '')) ?? '';
  if (isDate(typed)) {
    return [];
  }
  return (typed.match(numberWithExtension) ?? [])
    .flatMap(run => {
      // A slash also stands after an area code.
      const parts = run.split('/');
      return parts.every(part => countDigits(part) > fewestDigits + 2)
        ? parts
        : run;
    })
    .flatMap(partAtSpaces)
    .filter(phone => countDigits(phone) >= fewestDigits)
    .flatMap(phone => phoneField.safeParse(phone).data ?? [])
    .map(phone => restorePhone(phone, country));
}

/** Whether words stand beside the addresses: "07700 900123 (after five)". */
export function hasRemark(text: string): boolean {
  return text
    .split(/\s/)
    .some(word => /^(?!tel:|ext)[^@]*$/i.test(word) && /\p{L}{3}/u.test(word));
}
