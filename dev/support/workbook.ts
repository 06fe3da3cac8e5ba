import { strToU8, zipSync } from 'fflate';
import { create } from 'xmlbuilder2';

type Cell = string | number | { text: string; link?: string; formula?: string };

const main = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const related =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const namespaces = { '@xmlns': main, '@xmlns:r': related };

const part = (content: object): Uint8Array => strToU8(create(content).end());

function relationships(targets: string[]): Uint8Array {
  const Relationship = targets.map((target, index) => ({
    '@Id': `r${index}`,
    '@Type': `${related}/${/^(\w+sheet)s\//.exec(target)?.[1] ?? 'hyperlink'}`,
    '@Target': target,
  }));
  return part({ Relationships: { Relationship } });
}

function contentOf(cell: Cell): object {
  if (typeof cell === 'number') {
    return { v: cell };
  }
  const { text, formula } =
    typeof cell === 'string' ? { text: cell, formula: '' } : cell;
  return formula
    ? { '@t': 'str', f: formula, v: text }
    : { '@t': 'inlineStr', is: { t: text } };
}

/** An XLSX file with these sheets, of up to 26 columns each. */
export function workbook(
  sheets: Record<string, Cell[][] | 'chart'>,
): Uint8Array {
  const parts: Record<string, Uint8Array> = {};
  const paths = Object.values(sheets).map((rows, number) => {
    if (rows === 'chart') {
      return `chartsheets/${number}.xml`;
    }
    const links: string[] = [];
    const hyperlink: object[] = [];
    const row = rows.map((cells, index) => ({
      '@r': index + 1,
      c: cells.map((cell, column) => {
        const reference = `${String.fromCharCode(65 + column)}${index + 1}`;
        if (typeof cell === 'object' && cell.link) {
          hyperlink.push({
            '@ref': reference,
            '@r:id': `r${links.push(cell.link) - 1}`,
          });
        }
        return { '@r': reference, ...contentOf(cell) };
      }),
    }));
    parts[`xl/worksheets/${number}.xml`] = part({
      worksheet: {
        ...namespaces,
        sheetData: { row: row.filter(({ c }) => c.length > 0) },
        ...(links.length > 0 && { hyperlinks: { hyperlink } }),
      },
    });
    parts[`xl/worksheets/_rels/${number}.xml.rels`] = relationships(links);
    return `worksheets/${number}.xml`;
  });
  const sheet = Object.keys(sheets).map((name, index) => ({
    '@name': name,
    '@sheetId': index + 1,
    '@r:id': `r${index}`,
  }));
  return zipSync({
    ...parts,
    'xl/workbook.xml': part({ workbook: { ...namespaces, sheets: { sheet } } }),
    'xl/_rels/workbook.xml.rels': relationships(paths),
  });
}
