import { unzipSync } from 'fflate';
import type { Line, Link, ResumeDocument } from '../document';
import { withMargins } from '../layout/flows';
import { limits } from '../limits';
import { readBlocks } from './docxBlocks';
import { readStyles } from './docxStyles';
import { parseXml, type XmlElement } from './xml';

const textPart =
  /^word\/(?:_rels\/)?(?:document|styles|header|footer)\d*\.xml(?:\.rels)?$/;

/** Pictures are never unpacked, and no part grows past the size that it declares. */
function unpack(bytes: Uint8Array): Map<string, XmlElement | undefined> {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!textPart.test(name)) {
        return false;
      }
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > limits.unpackedBytes) {
        throw new Error('The DOCX unpacks to more than the limit.');
      }
      return true;
    },
  });
  return new Map(
    Object.entries(parts).map(([name, part]) => [
      name.slice('word/'.length),
      parseXml(part),
    ]),
  );
}

function readTargets(
  relationships: XmlElement | undefined,
): Map<string, string> {
  return new Map(
    relationships?.children
      .filter(({ attributes }) => attributes.Type?.endsWith('/hyperlink'))
      .map(({ attributes }) => [attributes.Id ?? '', attributes.Target ?? '']),
  );
}

export function readDocx(bytes: Uint8Array): ResumeDocument {
  const parts = unpack(bytes);
  const styles = readStyles(
    [...parts.values()].find(root => root?.name === 'styles'),
  );
  const links: Link[] = [];
  const read = (kind: string): Line[] =>
    [...parts].flatMap(([name, root]) =>
      root && name.startsWith(kind)
        ? readBlocks(root, {
            styles,
            links,
            targets: readTargets(parts.get(`_rels/${name}.rels`)),
          })
        : [],
    );
  return {
    lines: withMargins(read('header'), read('document'), read('footer')),
    links,
    scanned: false,
  };
}
