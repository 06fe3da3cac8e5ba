import {
  candidateLimits,
  checkPerson,
  distinct,
  fullName,
  getStoredPhoneKey,
  type ColumnTarget,
  type SheetType,
} from '@deskhand/core';
import { createCellReader, type CellReader } from './cellReaders';
import { isPlaceholder } from './cells';
import { exportColumns } from './exportColumns';
import { readHeading } from './headings';
import { sampleColumn } from './table';
import type {
  ReadRow,
  RowFields,
  SheetOptions,
  SheetRow,
  Table,
} from './types';

type Column = {
  index: number;
  heading: string;
  target: ColumnTarget;
  read: CellReader;
};

const quotedLength = 40;
const lastRank = 1_000;

/** A mobile comes before a landline, and separate names before a full name. */
function rankOf({ heading, target }: Column): number {
  const meaning = readHeading(heading);
  if (target === 'fullName' || target === 'note') {
    return lastRank + (meaning?.target === target ? meaning.rank : 0);
  }
  return meaning?.target === target ? meaning.rank : 0;
}

/** Lists grow, and any other field keeps its first value. Says whether everything found a place. */
function absorb(fields: Record<string, unknown>, found: RowFields): boolean {
  let placed = true;
  for (const [field, value] of Object.entries(found)) {
    const held = fields[field];
    if (Array.isArray(value) && value.every(item => typeof item === 'string')) {
      const items = distinct([...((held ?? []) as string[]), ...value]);
      const room = candidateLimits[field as keyof typeof candidateLimits];
      fields[field] = items.slice(0, room);
      placed &&= items.length <= room;
    } else if (value !== undefined) {
      fields[field] ??= value;
      placed &&= fields[field] === value;
    }
  }
  return placed;
}

function findMissingFields(type: SheetType, fields: RowFields): string[] {
  const { firstName = '', lastName = '', email = null, phone = null } = fields;
  const gaps =
    type === 'clients'
      ? []
      : Object.values(checkPerson({ firstName, lastName, email, phone }));
  return type === 'candidates' || fields.company
    ? gaps
    : [...gaps, 'Company required'];
}

export function createRowReader(
  table: Table,
  mapping: ColumnTarget[],
  options: SheetOptions,
): (row: SheetRow) => ReadRow {
  const { type, country } = options;
  const verbatim =
    table.headings.join() === Object.values(exportColumns[type]).join();
  const columns = table.headings
    .map((heading, index): Column => {
      const target = mapping[index] ?? 'note';
      const sample = (): string[] => sampleColumn(table, index);
      const read = createCellReader(
        { target, heading, sample, verbatim },
        options,
      );
      return { index, heading, target, read };
    })
    .sort((a, b) => rankOf(a) - rankOf(b));

  return ({ number, cells }) => {
    const fields: RowFields = {};
    const noted: string[] = [];
    const warnings: string[] = [];
    for (const { index, heading, read } of columns) {
      const text = cells[index];
      if (!text || (!verbatim && isPlaceholder(text))) {
        continue;
      }
      const { fields: found, saysMore, problem } = read(text);
      if (!found || !absorb(fields, found) || saysMore) {
        noted[index] = `${heading}: ${text}`;
      }
      if (problem) {
        warnings.push(`${heading} “${text.slice(0, quotedLength)}” ${problem}`);
      }
    }
    if (cells.length > table.mostCells) {
      warnings.push(
        'This row has more cells than there are headings, so its values may have shifted',
      );
    }
    const addresses = [
      ...(fields.otherEmails ?? []).map(email => email.toLowerCase()),
      ...(fields.otherPhones ?? []).flatMap(
        phone => getStoredPhoneKey(phone, country) ?? [],
      ),
    ];
    fields.email = fields.otherEmails?.shift() ?? null;
    fields.phone = fields.otherPhones?.shift() ?? null;

    const { firstName = '', lastName = '', company = '' } = fields;
    const name =
      type === 'clients' ? company : fullName({ firstName, lastName });
    const gaps = findMissingFields(type, fields);
    return gaps.length > 0
      ? { number, name, cells, reason: [...gaps, ...warnings].join('. ') }
      : {
          number,
          name,
          fields,
          addresses,
          warnings,
          note: noted.filter(Boolean).join('\n'),
        };
  };
}
