import * as z from 'zod';

export const sheetTypes = ['candidates', 'contacts', 'clients'] as const;
export type SheetType = (typeof sheetTypes)[number];

export const importLimits = {
  megabytes: 50,
  rows: 200_000,
  columns: 500,
  resumes: 5_000,
};

const personTargets = [
  'firstName',
  'lastName',
  'fullName',
  'email',
  'phone',
  'title',
  'company',
] as const;

const lastTargets = ['owner', 'note', 'skip'] as const;

/** Where a column's values can go. */
export const columnTargets = {
  candidates: [
    ...personTargets,
    'location',
    'skills',
    'tags',
    'links',
    'languages',
    'payNow',
    'payWanted',
    'noticePeriod',
    'availableFrom',
    'rightToWork',
    'source',
    'doNotContact',
    'employments',
    'education',
    ...lastTargets,
  ],
  contacts: [...personTargets, ...lastTargets],
  clients: ['company', 'website', 'industry', ...lastTargets],
} as const;

const targetSchema = z.enum(Object.values(columnTargets).flat());
export type ColumnTarget = z.infer<typeof targetSchema>;

/** A target for each column of the sheet, in order. */
export const mappingSchema = z.array(targetSchema).max(importLimits.columns);

export function isTargetOf(type: SheetType, target: ColumnTarget): boolean {
  return columnTargets[type].some(known => known === target);
}

/** Why no row could be imported with this mapping, if that is so. */
export function findMappingGap(
  type: SheetType,
  mapping: ColumnTarget[],
): string | undefined {
  const lacks = (...targets: ColumnTarget[]): boolean =>
    !targets.some(target => mapping.includes(target));
  if (type !== 'clients' && lacks('firstName', 'lastName', 'fullName')) {
    return 'Choose the column that holds the name.';
  }
  if (type !== 'clients' && lacks('email', 'phone')) {
    return 'Choose the column that holds the email or phone.';
  }
  if (type !== 'candidates' && lacks('company')) {
    return 'Choose the column that holds the company.';
  }
  return undefined;
}
