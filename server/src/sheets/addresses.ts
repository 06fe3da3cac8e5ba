import { emailField, phoneField, phoneKey, storedPhone } from '@deskhand/core';

const fewestDigits = 6;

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

/** A number cell can be written 7700900123.0, 7,700,900,123 or 7.700900123E9. Undefined if it was rounded. */
function withoutNumberFormat(text: string): string | undefined {
  const [, lead, decimals = '', power] =
    /^(\d)(?:[.,](\d+))?E\+?(\d+)$/i.exec(text) ?? [];
  if (power) {
    return decimals.length === Number(power) ? lead + decimals : undefined;
  }
  return /^(\d+|\d{1,3}(,\d{3})+)([.,]00?)?$/.test(text)
    ? text.replace(/[.,]00?$|,/g, '')
    : text;
}

export function isRoundedNumber(text: string): boolean {
  return withoutNumberFormat(text) === undefined;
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

/** The numbers in a cell, in the form in which they are stored. */
export function findPhones(text: string, country: string | null): string[] {
  const typed = withoutNumberFormat(text.replace(/^('|tel:)/i, '')) ?? '';
  const parts = typed.split(/[\n;,|/]|:::| or /);
  const areSeveral = parts.every(part => countDigits(part) > fewestDigits);
  return (areSeveral ? parts : [typed])
    .flatMap(part => phoneField.safeParse(part).data ?? [])
    .filter(phone => countDigits(phone) >= fewestDigits && !phone.includes('@'))
    .map(phone => restorePhone(phone, country));
}

/** Parsing a number is the dearest part of reading a row, so one in international form is not parsed again. */
export function storedPhoneKey(
  stored: string,
  country: string | null,
): string | undefined {
  return /^\+\d{6,}$/.test(stored)
    ? stored.slice(1)
    : phoneKey(stored, country);
}
