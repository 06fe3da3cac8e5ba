import type { Line } from '../document';
import { isSameStyle } from '../layout/buildLine';
import { maxBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import { isPlace } from '../phrases/address';
import { isProse, namesRole, roleLeaning } from '../phrases/wording';
import {
  capitalise,
  countWords,
  isUpperCase,
  keyOf,
  trimSeparators,
  wordsOf,
} from '../text';
import { postNominals } from '../words/names';
import type { Job } from './employments';
import { doubtful, foundIn, type Found } from './found';
import type { FoundName } from './name';

const endOfRole =
  / [-–@] |(?:(?<=\w{5})\.|[,:;])(?: |$)| \(| (?:at|with|who|looking|seeking|speciali[sz]ing|based|offering|passionate|having|bei|chez|con|mit|avec) /i;
const praise =
  /^(?:(?:i am|i['’]m|an?|and|highly|very|experienced|dedicated|motivated|reliable|hard-?working|passionate|seasoned|skilled|accomplished|enthusiastic|compassionate|dynamic|\w+-(?:driven|oriented|focused))[, ]+)+/i;
const smallWords = /^(?:of|and|the|in|for|to|de|di|du|en|et|y|und)$/i;

/** Capitals become title case, except in what is probably an abbreviation: "HGV DRIVER" is "HGV Driver". */
function tidyTitle(text: string): string {
  if (!isUpperCase(text)) {
    return text.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
  }
  return text.replace(/\p{L}+/gu, word => {
    const isAbbreviation =
      (word.length <= 3 &&
        !/^(?:BAR|BUS|VAN|GAS|TAX|WEB|ART|CAR|LAW|DAY)$/.test(word)) ||
      /^(?:[B-DF-HJ-NP-TV-XZ]+|HVAC|HSEQ|[NP]ICU)$/.test(word);
    return smallWords.test(word)
      ? word.toLowerCase()
      : isAbbreviation
        ? word
        : capitalise(word);
  });
}

/** Wishes, memberships, addresses and the like, which only happen to hold a role's name. */
const notATitle =
  /@|\d{4}|\.(?!net|js)\p{L}{2,3}\b|^\d+ .* (?:road|street|lane|way|close|drive|avenue|court)$|\b(?:licen[cs]e|aspiring|seeking|looking|application for|applying|(?:member|fellow) of|car (?:owner|driver))\b/iu;

/** The role within a headline or a summary's opening: "Reliable welder with ten years…" gives "welder". */
function readRole(text: string, partsTried: number): string | undefined {
  return text
    .slice(0, 200)
    .replace(praise, '')
    .split(endOfRole, partsTried)
    .map(trimSeparators)
    .find(
      part =>
        countWords(part) <= 7 &&
        namesRole(part) &&
        roleLeaning(part) > 0 &&
        !isProse(part) &&
        !notATitle.test(part) &&
        !wordsOf(part).every(word => postNominals.has(word)),
    );
}

/** A narrow column breaks "Senior Payroll Administrator" before its last word. */
function withWrappedStart(
  { text, line }: Piece,
  above: Line | undefined,
): string {
  const isWrapped =
    above &&
    !line.spaceAbove &&
    isSameStyle(above, line) &&
    /^[\p{L} &/-]+$/u.test(above.text) &&
    countWords(text) <= 2 &&
    !isPlace(above.text) &&
    roleLeaning(above.text) >= 0;
  return isWrapped ? `${above.text} ${text}` : text;
}

/** The role written beside, under or just above the name. */
function findHeadline(
  { ownPieces, lines }: Outline,
  name: FoundName,
): Found | undefined {
  const last = name.pieces.at(-1);
  const offset = (piece: Piece): number =>
    piece.lineIndex - (last?.lineIndex ?? 0);
  const nearby = ownPieces.filter(
    piece =>
      !piece.label &&
      offset(piece) >= -1 &&
      offset(piece) <= 5 &&
      piece.line.section === last?.line.section &&
      !lines
        .slice(last.lineIndex, piece.lineIndex)
        .some(line => line.isHeading),
  );
  for (const piece of [
    ...nearby.filter(near => offset(near) >= 0),
    ...nearby.filter(near => offset(near) < 0),
  ]) {
    const text = name.pieces.includes(piece)
      ? piece.text.replace(/^.*?(?: [-–] |, |$)/, '')
      : withWrappedStart(
          piece,
          offset(piece) === 2 ? lines[piece.lineIndex - 1] : undefined,
        );
    const role = !isProse(text) && readRole(text, 2);
    if (role) {
      // A role cut out of a slogan is worth less than the latest job's title.
      const isWhole =
        text.startsWith(role) &&
        /^(?:$| at | [-–@] |, \p{Lu})/u.test(text.slice(role.length));
      return foundIn(
        piece.line,
        role,
        isWhole && offset(piece) <= 2 ? 0.9 : 0.6,
      );
    }
  }
  return undefined;
}

function findLabelled(
  { ownPieces }: Outline,
  label: Piece['label'],
  confidence: number,
): Found | undefined {
  const piece = ownPieces.find(
    own =>
      own.label === label &&
      (isContactLine(own.line) || own.line.section === 'summary') &&
      !/^(?:mrs?|ms|miss|dr)\.?$/i.test(own.text),
  );
  return (
    piece &&
    foundIn(
      piece.line,
      readRole(piece.text, 1) ?? piece.text,
      roleLeaning(piece.text) > 0 ? confidence : doubtful,
    )
  );
}

function findInSummary({ lines }: Outline): Found | undefined {
  const line = lines.find(
    ({ section, text }) =>
      (section === 'summary' || section === 'top') && isProse(text),
  );
  const role = line && readRole(line.text, 1);
  return role ? foundIn(line, role, 0.4) : undefined;
}

/** What the candidate calls themselves, or else their latest job's title. */
export function findTitle(
  outline: Outline,
  name: FoundName | undefined,
  latest: Job | undefined,
): Found | undefined {
  const { title, employer, start } = latest ?? {};
  const isRepeated =
    title &&
    outline.ownPieces.some(
      piece =>
        isContactLine(piece.line) &&
        piece.line !== title.line &&
        keyOf(piece.text) === keyOf(title.text),
    );
  const isClear =
    title &&
    (isRepeated || (roleLeaning(title.text) > 0 && (start ?? employer)));
  const candidates = [
    findLabelled(outline, 'title', 0.9),
    name && findHeadline(outline, name),
    title && foundIn(title.line, title.text, isClear ? 0.8 : doubtful),
    findLabelled(outline, 'wantedTitle', doubtful),
    findInSummary(outline),
  ].filter(found => found !== undefined);
  const best = maxBy(candidates, found => found.confidence);
  return best && { ...best, value: tidyTitle(best.value) };
}
