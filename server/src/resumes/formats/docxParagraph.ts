import type { Line, Link, Run } from '../document';
import { buildLine, icon } from '../layout/buildLine';
import type { Formatting, Styles } from './docxStyles';
import { findChild, type XmlElement } from './xml';

export type DocxPart = {
  styles: Styles;
  /** Hyperlink targets by relationship id. */
  targets: Map<string, string>;
  /** Collects the links met while reading. */
  links: Link[];
};

/** Its position is in points. */
export type TextBox = { content: XmlElement; x: number; y: number };

const emusPerPoint = 12_700;

/** Tracked deletions, properties, and the copy of each text box kept for old versions of Word. */
export const unreadElements = new Set([
  'del',
  'moveFrom',
  'Fallback',
  'pPr',
  'rPr',
  'sdtPr',
]);

const characters = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['noBreakHyphen', '-'],
  ['sym', icon],
]);

/** A paragraph's lines, null for each blank one, and the text boxes anchored in it. */
export function readParagraph(
  paragraph: XmlElement,
  part: DocxPart,
): { lines: (Line | null)[]; boxes: TextBox[] } {
  const base = part.styles.ofParagraph(paragraph);
  const boxes: TextBox[] = [];
  let anchor: XmlElement | undefined;
  let runs: Run[] = [];
  const runsByLine = [runs];

  function visit(element: XmlElement, inherited: Formatting): void {
    const { name, attributes, children } = element;
    const formatting =
      name === 'r' ? part.styles.ofRun(element, base) : inherited;
    if (unreadElements.has(name) || formatting.hidden) {
      return;
    }
    const text = name === 't' ? element.text : characters.get(name);
    if (text) {
      runs.push({
        text,
        size: formatting.size,
        bold: formatting.bold,
        italic: formatting.italic,
      });
    } else if (name === 'br' || name === 'cr') {
      runs = [];
      runsByLine.push(runs);
    } else if (name === 'txbxContent') {
      const offset = (axis: string): number =>
        Number(findChild(anchor, axis, 'posOffset')?.text) / emusPerPoint || 0;
      boxes.push({
        content: element,
        x: offset('positionH'),
        y: offset('positionV'),
      });
    } else {
      anchor = name === 'anchor' ? element : anchor;
      const firstRun = runs.length;
      children.forEach(child => visit(child, formatting));
      const fieldCode = name === 'instrText' ? element.text : attributes.instr;
      const target =
        fieldCode?.match(/HYPERLINK\s+"([^"]+)"/)?.[1] ??
        part.targets.get(attributes.id ?? '');
      if (target) {
        part.links.push({
          target,
          text: runs
            .slice(firstRun)
            .map(run => run.text)
            .join('')
            .trim(),
        });
      }
    }
  }

  visit(paragraph, base);
  const lines = runsByLine.map(buildLine);
  if (base.listed && lines[0]) {
    lines[0].bullet = true;
  }
  return { lines, boxes };
}
