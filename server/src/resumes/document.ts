/** Sizes are in points. */
export type TextStyle = { size: number; bold: boolean; italic: boolean };

/** Text in one style, as a format stores it. A tab ends a cell. */
export type Run = TextStyle & { text: string };

/** Part of a line, set apart by a tab, a wide gap, a table border, an icon or a jump in size. */
export type Cell = Run & {
  /** The opening words, where the weight or slant changes after them. */
  lead?: string;
};

/** One paragraph or table row, in the style of its first cell. */
export type Line = TextStyle & {
  /** The cells, joined by tabs. */
  text: string;
  cells: Cell[];
  bullet: boolean;
  spaceAbove: boolean;
  page: number;
  /** A section continues only within its own flow, so a sidebar never interrupts the body. */
  flow: 'body' | 'sidebar' | 'header' | 'footer';
};

/** What every format is read into. */
export type ResumeDocument = {
  /** In reading order. */
  lines: Line[];
  links: Link[];
  /** The text comes from OCR, ours or a scanner's. */
  scanned: boolean;
  /** Some pages are pictures, or set in a font that maps to no letters. */
  hasUnreadPages?: boolean;
};

/** A hyperlink and the words that it covers. */
export type Link = { target: string; text: string };
