import { posix } from 'node:path';
import { SaxesParser } from 'saxes';
import { findChild, parseXml, type XmlElement } from '../resumes/formats/xml';
import { unpackEntry } from './archive';
import type { Grid } from './types';

type Links = Grid['links'];

const workbookPath = 'xl/workbook.xml';

function readPart(zip: Uint8Array, path: string): XmlElement | undefined {
  const bytes = unpackEntry(zip, path);
  return bytes && parseXml(bytes);
}

/** What each of a part's relationship ids points at. */
function readTargets(zip: Uint8Array, path: string): Map<unknown, string> {
  const { dir, base } = posix.parse(path);
  return new Map(
    readPart(zip, `${dir}/_rels/${base}.rels`)?.children.map(
      ({ attributes }) => [attributes.Id, attributes.Target ?? ''],
    ),
  );
}

function addLink(links: Links, reference = '', address?: string): void {
  const [, letters, row] = /^([A-Z]+)(\d+)/.exec(reference) ?? [];
  if (letters && address) {
    const column =
      [...letters].reduce(
        (sum, letter) => sum * 26 + parseInt(letter, 36) - 9,
        0,
      ) - 1;
    const ofColumn = links.get(column) ?? new Map<number, string>();
    links.set(column, ofColumn.set(Number(row) - 1, address));
  }
}

function readSheetLinks(zip: Uint8Array, path: string): Links {
  const links: Links = new Map();
  const xml = new TextDecoder().decode(unpackEntry(zip, path));
  if (!/hyperlink/i.test(xml)) {
    return links;
  }
  const targets = readTargets(zip, path);
  const parser = new SaxesParser({ position: false, xmlns: false });
  let cell: string | undefined;
  parser.on('opentag', ({ name, attributes }) => {
    const tag = name.slice(name.indexOf(':') + 1);
    if (tag === 'c') {
      cell = attributes.r;
    } else if (tag === 'hyperlink') {
      addLink(links, attributes.ref, targets.get(attributes['r:id']));
    }
  });
  parser.on('text', text => {
    if (text.startsWith('HYPERLINK(')) {
      addLink(links, cell, /^HYPERLINK\("([^"]+)"[,)]/.exec(text)?.[1]);
    }
  });
  parser.write(xml).close();
  return links;
}

/** The addresses behind cells, by sheet name. The workbook library gives only the text that a cell shows. */
export function readWorkbookLinks(zip: Uint8Array): Map<unknown, Links> {
  const targets = readTargets(zip, workbookPath);
  const sheets = findChild(readPart(zip, workbookPath), 'sheets');
  return new Map(
    sheets?.children.map(({ attributes: { name, id } }) => [
      name,
      readSheetLinks(zip, posix.resolve('/xl', targets.get(id) ?? '').slice(1)),
    ]),
  );
}
