import { uniqueBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import { isProse } from '../phrases/phraseKinds';
import { foundIn, type Found } from './found';

const webAddress =
  /(?<![\w@./-])(?:https?:\/\/[^\s,;|()<>]+|(?:[a-z\d-]{1,63}\.){1,4}(?:com|net|org|io|me|dev|co\.uk)(?:\/[^\s,;|()<>]*)?(?![\w.-]{0,64}@|\w))/gi;
const profileSite =
  /\b(?:linkedin\.com\/(?:in|pub)|xing\.com\/profile|github\.com|gitlab\.com|behance\.net|dribbble\.com|orcid\.org)\/[^/]+\/?$/i;

const bare = (address: string): string =>
  address
    .toLowerCase()
    .replace(/^(?:https?:\/\/)?(?:www\.)?|\/?(?:\?.*)?$/g, '');

/** The candidate's own profiles and sites, as http(s) addresses. Employers' and courses' sites are left out. */
export function findLinks({
  ownPieces,
  lines,
  links,
}: Outline): Found<string[]> | undefined {
  const contactLines = lines
    .filter(line => isContactLine(line) && !isProse(line.text))
    .slice(0, 100);
  const linked = links.slice(0, 100).flatMap(({ target, text }) => {
    const line = contactLines.find(
      contactLine => text.length > 2 && contactLine.text.includes(text),
    );
    return /^https?:\/\//i.test(target) && (line ?? profileSite.test(target))
      ? [{ address: target, line: line ?? { text: target } }]
      : [];
  });
  const written = ownPieces
    .filter(
      ({ text, line }) =>
        (isContactLine(line) || text.includes('/')) && !/@ /.test(text),
    )
    .flatMap(({ text, line }) =>
      (text.match(webAddress) ?? []).map(address => ({
        address: address.replace(/\.$/, ''),
        line,
      })),
    )
    .filter(
      ({ address, line }) =>
        (isContactLine(line) || profileSite.test(address)) &&
        !/^(?:asp|vb)\.net$/i.test(address),
    )
    // A wrapped address is cut short, while its link is whole.
    .filter(
      ({ address }) =>
        !linked.some(link => bare(link.address).startsWith(bare(address))),
    );
  const all = uniqueBy([...linked, ...written], ({ address }) => bare(address));
  const addresses = all
    .map(({ address }) =>
      /^https?:/i.test(address) ? address : `https://${address}`,
    )
    .filter(address => URL.canParse(address));
  return all[0] && foundIn(all[0].line, addresses, 0.85);
}
