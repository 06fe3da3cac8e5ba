import { isPlace } from '../phrases/address';
import { isRoleWord, scoreAsJobTitle } from '../phrases/phraseKinds';
import { keyOf, trimSeparators } from '../text';
import { legalForm } from '../words/organisations';
import { regionCodes } from '../words/regions';
import { contractTerms } from '../words/roles';
import type { Piece } from './pieces';

/** The last alternative matches a hyphen, or a letter typed as a bar, before a town: "Acme-Dayton, OH". */
const dividers =
  / [-–—@] | ?: |—| (?:at|as(?: an?)?|bei|bij|chez|presso|hos) (?=\p{Lu})|(?<=[\p{L}.])(?:-| [Il] )(?=\p{Lu}[\p{L} .]{2,25}, [A-Z]{2}$)/u;
const commaOutsideBrackets = /, (?![^()]{0,80}\))/;

const duration = /^(?:\d+ (?:years?|yrs?|months?|mos?) ?)+$/i;

const isAside = (text: string): boolean =>
  contractTerms.has(keyOf(text)) ||
  /^\W?\d.* \p{L}/u.test(text) ||
  isPlace(text);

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
      const endsPartnership =
        /^\S+ (?:&|and) \p{Lu}/u.test(part) &&
        /^\S+$/.test(parts.at(-1) ?? '') &&
        scoreAsJobTitle(parts.at(-1) ?? '') === 0;
      parts.push(
        isSuffix || endsPartnership ? `${parts.pop()}, ${part}` : part,
      );
    }
  }
  return parts;
}

/** A change of weight divides "Welder Acme Ltd" where no punctuation does. */
function splitAtLead({ text, line }: Piece): string[] {
  const lead = line.cells.find(
    cell => cell.lead && text.startsWith(`${cell.lead} `),
  )?.lead;
  return lead ? [lead, text.slice(lead.length)] : [text];
}

/** Brackets hold a place, a size, terms of contract, or the role after an employer's name. */
function openBrackets(text: string): string {
  return text.replace(/ ?\(([^()]*)\)/g, (whole, inside: string) =>
    isAside(inside)
      ? ''
      : scoreAsJobTitle(inside) > 2 && scoreAsJobTitle(text) <= 0
        ? ` - ${inside} - `
        : whole,
  );
}

/** Splits "Acme Ltd Site Manager" into employer and role. */
function splitAfterLegalForm(text: string): string[] {
  const [, employer, role] =
    /^(.* (?:ltd|limited|llc|plc|inc|gmbh)\.?) (.*)/i.exec(text) ?? [];
  return employer && role && scoreAsJobTitle(role) > 2
    ? [employer, role]
    : [text];
}

/** Splits `text` that has no separator: "Chef in Hotel Sol" at the preposition, "Site Manager Acme Ltd" after the role. */
function splitAfterRole(text: string): string[] {
  const [, role, employer] =
    /^(.*) (?:for|with|in|en|em|n[ao]|à|w) (\p{Lu}.*)/u.exec(text) ?? [];
  if (
    role &&
    employer &&
    scoreAsJobTitle(role) > 0 &&
    scoreAsJobTitle(employer) < 0
  ) {
    return [role, employer];
  }
  const words = text.split(' ');
  const end = words.findLastIndex(word => isRoleWord(keyOf(word))) + 1;
  return end > 0 && words.length - end > 1 && legalForm.test(text)
    ? [words.slice(0, end).join(' '), words.slice(end).join(' ')]
    : [text];
}

const listNumberOrPreposition =
  /^(?:\d{1,2}[.)] |(?:at|with|for|as(?: an?)?|bei|chez) (?=\p{Lu}))/u;
const finalFullStop = /(?<=\p{Ll}{4})\.$/u;
const unclosedBracket = /^\((?=[^)]*$)| ?\([^)]*$/g;

function cleanPart(text: string): string {
  return trimSeparators(text)
    .replace(listNumberOrPreposition, '')
    .replace(finalFullStop, '')
    .replace(unclosedBracket, '')
    .replace(/^\(([^()]*)\)$/, '$1');
}

/** Cuts an entry's header into the names that it holds, leaving out places and terms of contract. */
export function splitIntoParts(pieces: Piece[]): Piece[] {
  const parts = pieces.flatMap(piece =>
    splitAtLead(piece)
      .flatMap(text => openBrackets(text).split(dividers))
      .flatMap(text => splitAtCommas(trimSeparators(text)))
      .flatMap(splitAfterLegalForm)
      .map(text => ({ ...piece, text: cleanPart(text) }))
      .filter(
        ({ text }) =>
          /\p{L}.|.\p{L}/u.test(text) &&
          !contractTerms.has(keyOf(text)) &&
          !duration.test(text),
      ),
  );
  const names = parts.filter(
    ({ text }) => scoreAsJobTitle(text) > 0 || !isPlace(text),
  );
  const [only, second] = names;
  if (!only || second) {
    return names;
  }
  const halves = splitAfterRole(only.text).map(text => ({ ...only, text }));
  // Many employers are named after a town. Accept one that opens the entry or follows "at".
  const employer = parts.find(
    (part, index) =>
      part !== only &&
      (index === 0 || part.line.text.includes(` at ${part.text}`)),
  );
  return halves.length === 1 && employer
    ? parts.filter(part => part === only || part === employer)
    : halves;
}
