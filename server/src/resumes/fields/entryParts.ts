import { keyOf, trimSeparators } from '../text';
import { legalForm } from '../words/organisations';
import { regionCodes } from '../words/regions';
import { contractTerms } from '../words/roles';
import { isPlace } from './address';
import type { Piece } from './pieces';
import { roleLeaning } from './wording';

const dividers = / [-–—@] | ?: |—| (?:at|bei|chez|presso) (?=\p{Lu})/u;
const commaOutsideBrackets = /, (?![^()]{0,80}\))/;

const isAside = (text: string): boolean =>
  contractTerms.has(keyOf(text)) || isPlace(text);

/** "Acme, Inc." stays whole, and a town before its state goes with the state. */
function splitAtCommas(text: string): string[] {
  const parts: string[] = [];
  for (const part of text.split(commaOutsideBrackets)) {
    if (regionCodes.has(part) && (parts.length > 1 || isPlace(text))) {
      parts.pop();
    } else {
      const isSuffix =
        parts.length > 0 &&
        part.length < 9 &&
        legalForm.exec(part)?.index === 0 &&
        !regionCodes.has(part);
      parts.push(isSuffix ? `${parts.pop()}, ${part}` : part);
    }
  }
  return parts;
}

/** A change of weight divides "Welder Acme Ltd" where no punctuation does. */
function splitAtLead({ text, line }: Piece): string[] {
  const lead = line.cells.find(
    cell => cell.lead && text.startsWith(`${cell.lead} `),
  )?.lead;
  return lead
    ? [lead, text.slice(lead.length).replace(/^ (?:at|with|for) /, '')]
    : [text];
}

/** Cuts an entry's header into the names that it holds, leaving out places and terms of contract. */
export function splitIntoParts(pieces: Piece[]): Piece[] {
  const parts = pieces.flatMap(piece =>
    splitAtLead(piece)
      .flatMap(text =>
        text
          .replace(/ ?\(([^()]*)\)/g, (whole, inside: string) =>
            isAside(inside) ? '' : whole,
          )
          .split(dividers),
      )
      .flatMap(text => splitAtCommas(trimSeparators(text)))
      .map(text => ({
        ...piece,
        text: trimSeparators(text).replace(
          /(?<=\p{Ll}{4})\.$|^\((?=[^)]*$)| ?\([^)]*$/u,
          '',
        ),
      }))
      .filter(
        ({ text }) =>
          /\p{L}.|.\p{L}/u.test(text) && !contractTerms.has(keyOf(text)),
      ),
  );
  const names = parts.filter(
    ({ text }) => roleLeaning(text) > 0 || !isPlace(text),
  );
  // Many firms are named after a place, so one that opens its line stays when nothing else could be the employer.
  return names.length > 1
    ? names
    : parts.filter(
        part => names.includes(part) || (part === parts[0] && parts.length > 2),
      );
}
