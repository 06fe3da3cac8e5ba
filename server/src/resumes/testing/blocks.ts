/** A page described once and written as both PDF and DOCX. Text after a tab is set against the right margin. */
export type Paragraph = {
  text: string;
  size?: number;
  bold?: boolean;
  bullet?: boolean;
  centred?: boolean;
  spaceAbove?: number;
  /** Letter-spacing in points. */
  tracking?: number;
  link?: string;
};

/** `widths` are shares of the space. */
export type Table = { widths: number[]; rows: Block[][][] };

export type Block = Paragraph | Table;

export type Sheet = {
  body: Block[];
  /** Floats at the top right of the first page. */
  box?: Paragraph[];
  header?: Paragraph[];
  footer?: Paragraph[];
};

export const bodySize = 10;

export const p = (
  text: string,
  style: Omit<Paragraph, 'text'> = {},
): Paragraph => ({ text, ...style });
export const plain = (...texts: string[]): Paragraph[] =>
  texts.map(text => p(text));
export const bullets = (texts: string[]): Paragraph[] =>
  texts.map(text => p(text, { bullet: true }));
export const strong = (text: string): Paragraph =>
  p(text, { bold: true, spaceAbove: 6 });
export const heading = (text: string): Paragraph =>
  p(text, { size: 13, bold: true, spaceAbove: 12 });
export const banner = (text: string): Paragraph =>
  p(text, { size: 22, bold: true });
export const table = (widths: number[], ...rows: Block[][][]): Table => ({
  widths,
  rows,
});

/** A table with one plain paragraph in each cell. */
export const grid = (widths: number[], ...rows: string[][]): Table =>
  table(widths, ...rows.map(row => row.map(text => plain(text))));
