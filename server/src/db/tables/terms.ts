import { defineTable, type Keyed } from './table';

/** A skill or tag in use. Its id is the field's name, a colon and the term in lower case. */
type TermRow = Keyed & { label: string; uses: number };

export const termTables = { terms: defineTable<TermRow>({ encoded: {} }) };
