import type { XMLBuilder } from 'xmlbuilder2/lib/interfaces';
import {
  mimes,
  createPublicResponse,
  type PublicResponse,
} from '../../../http/publicResponses';

/** A list repeats its element, and null leaves it out. */
export type XmlTree = {
  [name: string]: string | number | null | XmlTree | XmlTree[];
};

function addText(element: XMLBuilder, text: string): void {
  // "]]>" would end the section, so it is split across two.
  for (const piece of text.split(/(?<=\]\])(?=>)/)) {
    element.dat(piece);
  }
}

function addTree(parent: XMLBuilder, tree: XmlTree): void {
  for (const [name, value] of Object.entries(tree)) {
    for (const item of [value ?? []].flat()) {
      if (typeof item === 'object') {
        addTree(parent.ele(name), item);
      } else {
        addText(parent.ele(name), String(item));
      }
    }
  }
}

/** Boards want every value as CDATA. */
export async function showXml(tree: XmlTree): Promise<PublicResponse> {
  const { create } = await import('xmlbuilder2');
  const document = create({ encoding: 'UTF-8', invalidCharReplacement: ' ' });
  addTree(document, tree);
  return createPublicResponse(mimes.xml, document.end());
}
