import type { TextStyle } from '../document';
import { findChild, type XmlElement } from './xml';

export type Formatting = TextStyle & { hidden: boolean; listed: boolean };

export type Styles = {
  ofParagraph(paragraph: XmlElement): Formatting;
  ofRun(run: XmlElement, paragraph: Formatting): Formatting;
};

const switches = { b: 'bold', i: 'italic', vanish: 'hidden' } as const;
const longestStyleChain = 10;

/** What a style, paragraph or run sets directly. */
function readFormatting(owner: XmlElement | undefined): Partial<Formatting> {
  const formatting: Partial<Formatting> = {};
  for (const { name, attributes } of findChild(owner, 'rPr')?.children ?? []) {
    if (name === 'sz' && Number(attributes.val) > 0) {
      formatting.size = Number(attributes.val) / 2;
    } else if (name === 'b' || name === 'i' || name === 'vanish') {
      formatting[switches[name]] = !['0', 'false', 'off'].includes(
        attributes.val ?? '',
      );
    }
  }
  const list = findChild(owner, 'pPr', 'numPr', 'numId');
  if (list) {
    formatting.listed = list.attributes.val !== '0';
  }
  return formatting;
}

/** Resolves formatting as Word does: defaults, then named styles, then what is set directly. */
export function readStyles(root: XmlElement | undefined): Styles {
  const styles = root?.children.filter(child => child.name === 'style') ?? [];
  const byId = new Map(styles.map(style => [style.attributes.styleId, style]));
  const normalId = styles.find(
    ({ attributes }) =>
      attributes.type === 'paragraph' && attributes.default === '1',
  )?.attributes.styleId;
  const defaults: Formatting = {
    size: 10,
    bold: false,
    italic: false,
    hidden: false,
    listed: false,
    ...readFormatting(findChild(root, 'docDefaults', 'rPrDefault')),
  };

  function resolve(id: string | undefined, depth = 0): Partial<Formatting> {
    const style = id && depth < longestStyleChain && byId.get(id);
    return style
      ? {
          ...resolve(findChild(style, 'basedOn')?.attributes.val, depth + 1),
          ...readFormatting(style),
        }
      : {};
  }

  return {
    ofParagraph: paragraph => ({
      ...defaults,
      ...resolve(
        findChild(paragraph, 'pPr', 'pStyle')?.attributes.val ?? normalId,
      ),
      ...readFormatting(paragraph),
    }),
    ofRun: (run, paragraph) => ({
      ...paragraph,
      ...resolve(findChild(run, 'rPr', 'rStyle')?.attributes.val),
      ...readFormatting(run),
    }),
  };
}
