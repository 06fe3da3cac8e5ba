import { SaxesParser } from 'saxes';

/** Element and attribute names have no prefix, since writers choose their own. */
export type XmlElement = {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
};

const withoutPrefix = (name: string): string =>
  name.slice(name.indexOf(':') + 1);

/** Gives the root element. Throws on malformed XML; declared entities are never expanded. */
export function parseXml(bytes: Uint8Array): XmlElement | undefined {
  const top: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const open = [top];
  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', tag => {
    const element: XmlElement = {
      name: withoutPrefix(tag.name),
      attributes: {},
      children: [],
      text: '',
    };
    for (const name in tag.attributes) {
      element.attributes[withoutPrefix(name)] = tag.attributes[name] ?? '';
    }
    open.at(-1)?.children.push(element);
    open.push(element);
  });
  parser.on('text', text => {
    (open.at(-1) ?? top).text += text;
  });
  parser.on('closetag', () => open.pop());
  parser.write(new TextDecoder().decode(bytes)).close();
  return top.children[0];
}

/** Follows a path of child names. */
export function findChild(
  element: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  return path.reduce(
    (parent, name) => parent?.children.find(child => child.name === name),
    element,
  );
}
