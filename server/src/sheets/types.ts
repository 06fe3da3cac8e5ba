import type {
  CandidateFields,
  Client,
  ColumnTarget,
  Member,
  SheetPreview,
  SheetType,
} from '@deskhand/core';

/** One sheet as text; that of a text file has no name. `links` holds the addresses behind cells, by column and then by row. */
export type Grid = {
  name: string;
  rows: string[][];
  links: Map<number, Map<number, string>>;
};

/** `number` is the row's number as a spreadsheet shows it. */
export type SheetRow = { number: number; cells: string[] };

export type Table = {
  headings: string[];
  rows: SheetRow[];
  /** A row with more than this holds a separator that was not quoted. */
  mostCells: number;
};

export type SheetOptions = {
  type: SheetType;
  country: string | null;
  team: Pick<Member, 'id' | 'name' | 'email'>[];
  sheet?: number;
  mapping?: ColumnTarget[];
};

export type SheetOutline = Pick<
  SheetPreview,
  'sheet' | 'sheetNames' | 'columns' | 'mapping'
> & { rowCount: number };

export type RowFields = Partial<
  Omit<CandidateFields, 'employer' | 'resumeFileId'> &
    Pick<Client, 'website' | 'industry' | 'ownerId'> & { company: string }
>;

export type AcceptedRow = {
  number: number;
  name: string;
  fields: RowFields;
  /** Its emails and phones, in the form that look-ups compare. */
  addresses: string[];
  note: string;
  warnings: string[];
};

export type RejectedRow = SheetRow & { name: string; reason: string };

export type ReadRow = AcceptedRow | RejectedRow;
