import {
  candidatePatchSchema,
  clientPatchSchema,
  line,
  storedPhone,
  validate,
  type ColumnTarget,
} from '@deskhand/core';
import type { z } from 'zod';
import { fold, wordsOf } from '../resumes/text';
import {
  findEmails,
  findPhones,
  hasRemark,
  isRoundedNumber,
} from './addresses';
import { kindOfValue, readJson, splitList } from './cells';
import { createDayReader } from './days';
import { isSurnameFirst } from './headings';
import {
  looksGarbled,
  plainName,
  splitName,
  tidyFirstName,
  tidySurname,
} from './names';
import type { RowFields, SheetOptions } from './types';

type Reading = {
  /** A cell that gives none goes into the note. */
  fields?: RowFields;
  /** So does one that says more than its fields hold. */
  saysMore?: boolean;
  /** Follows the quoted value in a sentence. */
  problem?: string;
};

export type CellReader = (text: string) => Reading;

type Column = {
  target: ColumnTarget;
  heading: string;
  sample(): string[];
  /** The values come from one of our exports, so there is nothing to tidy. */
  verbatim: boolean;
};

const schemas = {
  ...candidatePatchSchema.required().shape,
  ...clientPatchSchema.shape,
  company: line(),
};

function checked<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  toFields: (valid: Value) => RowFields,
): Reading {
  const result = validate(schema, value);
  return result.ok
    ? { fields: toFields(result.value) }
    : {
        problem: `doesn't fit (${Object.values(result.fields)[0]?.toLowerCase()})`,
      };
}

const asField = (field: keyof typeof schemas, value: unknown): Reading =>
  checked<unknown>(schemas[field], value, valid => ({ [field]: valid }));

/** Emails and phones are each taken from either column, since hand-kept lists mix them up. */
function readAddresses(
  text: string,
  target: 'email' | 'phone',
  country: string | null,
): Reading {
  const otherEmails = text.includes('@') ? findEmails(text) : [];
  const besideEmails = text.split(/[\n;,|/]/).map(part => part.trim());
  const otherPhones =
    target === 'phone' && otherEmails.length === 0
      ? findPhones(text, country)
      : besideEmails
          .filter(part => kindOfValue(part) === 'phone')
          .flatMap(part => findPhones(part, country));
  if (otherEmails.length + otherPhones.length > 0) {
    return { fields: { otherEmails, otherPhones }, saysMore: hasRemark(text) };
  }
  return {
    problem: isRoundedNumber(text)
      ? 'lost digits when the spreadsheet rounded it; format the column as text'
      : `isn't a valid ${target === 'email' ? 'email' : 'phone number'}`,
  };
}

function readName(
  text: string,
  toFields: (name: string) => RowFields,
): Reading {
  return {
    problem: looksGarbled(text)
      ? 'looks garbled; save the file as “CSV UTF-8” or XLSX'
      : undefined,
    ...checked(schemas.lastName, text, toFields),
  };
}

function readFullName(text: string, surnameFirst: boolean): Reading {
  const reading = readName(plainName(text), name =>
    splitName(name, surnameFirst),
  );
  const { firstName = '', lastName = '' } = reading.fields ?? {};
  // Splitting drops titles, nicknames and remarks such as "(do not call)".
  const hasDroppedWords =
    wordsOf(`${firstName} ${lastName}`).length < wordsOf(text).length;
  return { ...reading, saysMore: hasDroppedWords };
}

function readYesOrNo(text: string): Reading {
  const doNotContact = /^(y|yes|true|1|x|ja|oui|s[ií])$/i.test(text);
  return doNotContact || /^(n|no|false|0|nein|non|nee)$/i.test(text)
    ? { fields: { doNotContact } }
    : { problem: "isn't yes or no" };
}

function fromDays([availableFrom, other]: string[]): Reading {
  if (other) {
    return {
      problem: `could be ${availableFrom} or ${other}; write it as one of those`,
    };
  }
  return availableFrom
    ? { fields: { availableFrom } }
    : { problem: "isn't a date" };
}

export function createCellReader(
  { target, heading, sample, verbatim }: Column,
  { country, team }: SheetOptions,
): CellReader {
  switch (target) {
    case 'skip':
      return () => ({ fields: {} });
    case 'note':
      return () => ({});
    case 'firstName':
    case 'lastName': {
      if (verbatim) {
        return text => asField(target, text);
      }
      const tidy = target === 'firstName' ? tidyFirstName : tidySurname;
      return text => {
        const plain = plainName(text);
        const reading = readName(plain, name => ({ [target]: tidy(name) }));
        return { ...reading, saysMore: plain !== text };
      };
    }
    case 'fullName': {
      const surnameFirst = isSurnameFirst(heading);
      return text => readFullName(text, surnameFirst);
    }
    case 'email':
    case 'phone':
      if (!verbatim) {
        return text => readAddresses(text, target, country);
      }
      return target === 'email'
        ? text => asField('otherEmails', splitList(text))
        : text =>
            asField(
              'otherPhones',
              splitList(text).map(phone => storedPhone(phone, country)),
            );
    case 'skills':
    case 'tags':
    case 'links':
    case 'languages':
      return text => asField(target, splitList(text));
    case 'employments':
    case 'education':
      return text => ({
        fields: asField(target, readJson(text) ?? text).fields,
      });
    case 'availableFrom': {
      const readDays = createDayReader(sample());
      return text => fromDays(readDays(text));
    }
    case 'doNotContact':
      return readYesOrNo;
    case 'owner': {
      const ids = new Map(
        team.flatMap(({ id, name, email }) => [
          [fold(name), id],
          [fold(email), id],
        ]),
      );
      return text => {
        const ownerId = ids.get(fold(text));
        return ownerId || verbatim ? { fields: { ownerId } } : {};
      };
    }
    default:
      return text => asField(target, text);
  }
}
