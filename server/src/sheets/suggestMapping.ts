import { isTargetOf, type ColumnTarget, type SheetType } from '@deskhand/core';
import { wordsOf } from '../resumes/text';
import { givenNames, honorifics } from '../resumes/words/names';
import { isPlaceholder, kindOfValue } from './cells';
import { rejectionHeadings } from './exportColumns';
import { namesOtherParty, readHeading } from './headings';
import { sampleColumn } from './table';
import type { Table } from './types';

type Column = { heading: string; values: string[]; target?: ColumnTarget };

function mostly({ values }: Column, test: (value: string) => unknown): boolean {
  const given = values.filter(value => !isPlaceholder(value));
  return given.filter(test).length > given.length / 2;
}

const holds = (column: Column, kind: ReturnType<typeof kindOfValue>): boolean =>
  mostly(column, value => kindOfValue(value) === kind);

const withTarget = (
  columns: Column[],
  ...targets: ColumnTarget[]
): Column | undefined =>
  columns.find(({ target }) => target && targets.includes(target));

const isHonorific = (value: string): boolean =>
  wordsOf(value).every(word => honorifics.has(word));

/** A heading's target, unless the values say otherwise: "Title" can be Mr or Ms, and "Contact" a number. */
function targetOf(column: Column, type: SheetType): ColumnTarget | undefined {
  const { target, lesser } = readHeading(column.heading) ?? {};
  if (lesser || (target === 'title' && mostly(column, isHonorific))) {
    return undefined;
  }
  if (target === 'fullName' && mostly(column, kindOfValue)) {
    return holds(column, 'phone') ? 'phone' : 'email';
  }
  return target === 'website' && type === 'candidates' ? 'links' : target;
}

function matchAddressesByValue(columns: Column[], type: SheetType): void {
  const link = type === 'clients' ? 'website' : 'links';
  for (const kind of ['email', 'phone', 'link'] as const) {
    const target = kind === 'link' ? link : kind;
    const column = columns.find(
      other =>
        !other.target && holds(other, kind) && !namesOtherParty(other.heading),
    );
    if (column && !withTarget(columns, target)) {
      column.target = target;
    }
  }
}

function matchLesserHeadings(columns: Column[]): void {
  const offers = columns.flatMap(column => {
    const meaning = readHeading(column.heading);
    return meaning?.lesser && !column.target ? { column, ...meaning } : [];
  });
  for (const { column, target } of offers.sort((a, b) => a.rank - b.rank)) {
    if (!withTarget(columns, target)) {
      column.target = target;
    }
  }
}

function matchNamesByValue(columns: Column[], type: SheetType): void {
  const index = columns.findIndex(
    column =>
      !column.target &&
      (namesOtherParty(column.heading)
        ? type === 'contacts' &&
          /^hiring manager( name)?$/i.test(column.heading)
        : mostly(column, value => givenNames.has(wordsOf(value)[0] ?? ''))),
  );
  const [column, next] = [columns[index], columns[index + 1]];
  if (column) {
    column.target = 'fullName';
    if (next && !mostly(column, value => value.includes(' '))) {
      next.target ??= 'lastName';
    }
  }
}

/** "Name" is the first name beside "Surname", and the last name beside "Vorname". */
function settleNames(columns: Column[]): void {
  const full = withTarget(columns, 'fullName');
  const first = withTarget(columns, 'firstName');
  const last = withTarget(columns, 'lastName');
  const part = first ?? last;
  if (!full || !part || (first && last)) {
    return;
  }
  const repeatsPart = mostly(
    full,
    name =>
      name.includes(' ') && part.values.some(value => name.includes(value)),
  );
  if (!repeatsPart) {
    full.target = first ? 'lastName' : 'firstName';
  }
}

function standIn(
  columns: Column[],
  spare: ColumnTarget,
  missing: ColumnTarget,
): void {
  const column = withTarget(columns, spare);
  if (column && !withTarget(columns, missing)) {
    column.target = missing;
  }
}

export function suggestMapping(table: Table, type: SheetType): ColumnTarget[] {
  const all = table.headings.map((heading, index): Column => {
    const column = { heading, values: sampleColumn(table, index) };
    return { ...column, target: targetOf(column, type) };
  });
  // A tracker with no field for skills keeps them as tags.
  standIn(all, 'tags', 'skills');

  const columns = all.filter(
    ({ heading, values }) =>
      values.length > 0 && !rejectionHeadings.includes(heading),
  );
  matchAddressesByValue(columns, type);
  matchLesserHeadings(columns);
  if (type === 'clients') {
    standIn(columns, 'fullName', 'company');
  } else if (!withTarget(columns, 'firstName', 'lastName', 'fullName')) {
    matchNamesByValue(columns, type);
  }
  settleNames(columns);

  return all.map(column => {
    if (!columns.includes(column)) {
      return 'skip';
    }
    return column.target && isTargetOf(type, column.target)
      ? column.target
      : 'note';
  });
}
