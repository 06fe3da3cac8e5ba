/** When an edit was made, on the server's clock, and by which outbox. */
export type Edit = { at: string; source: string | null };

/** The last edit to each field of a row. */
export type Stamps = Record<string, Edit>;

export type SettledEdit<Row> = {
  /** The fields whose value changes. */
  changes: Partial<Row>;
  stamps: Stamps;
  /** The fields where a later edit holds another value. */
  overwritten: string[];
};

export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

function wins(edit: Edit, stamp: Edit | undefined): boolean {
  // An outbox sends in order, so its own earlier edit never beats it, however slowly that one travelled.
  return (
    !stamp ||
    edit.at >= stamp.at ||
    (edit.source !== null && edit.source === stamp.source)
  );
}

/** The last edit wins, field by field. */
export function settleEdit<Row extends { stamps: Stamps }>(
  row: Row,
  patch: Partial<Row>,
  edit: Edit,
): SettledEdit<Row> {
  const settled: SettledEdit<Row> = {
    changes: {},
    stamps: { ...row.stamps },
    overwritten: [],
  };
  for (const field of Object.keys(patch) as (keyof Row & string)[]) {
    const value = patch[field];
    if (value === undefined) {
      continue;
    }
    const stamp = row.stamps[field];
    const differs = !sameValue(value, row[field]);
    if (wins(edit, stamp)) {
      const at = stamp && stamp.at > edit.at ? stamp.at : edit.at;
      settled.stamps[field] = { at, source: edit.source };
      if (differs) {
        settled.changes[field] = value;
      }
    } else if (differs) {
      settled.overwritten.push(field);
    }
  }
  return settled;
}
