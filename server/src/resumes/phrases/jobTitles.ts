import {
  capitalise,
  countWords,
  isUpperCase,
  trimSeparators,
  wordsOf,
} from '../text';
import { postNominals } from '../words/names';
import { isProse, namesRole, scoreAsJobTitle } from './phraseKinds';

const endOfRole =
  / [-–@] |(?:(?<=\w{5})\.|[,:;])(?: |$)| \(| (?:at|with|who|looking|seeking|speciali[sz]ing|based|offering|passionate|having|bei|chez|con|mit|avec) /i;
const praise =
  /^(?:(?:i am|i['’]m|an?|and|highly|very|experienced|dedicated|motivated|reliable|hard-?working|passionate|seasoned|skilled|accomplished|enthusiastic|compassionate|dynamic|\w+-(?:driven|oriented|focused))[, ]+)+/i;
const smallWords = /^(?:of|and|the|in|for|to|de|di|du|en|et|y|und)$/i;

/** Capitals become title case, except in what is probably an abbreviation: "HGV DRIVER" is "HGV Driver". */
export function normalizeTitleCase(text: string): string {
  // Some small-caps fonts extract with a lower-case "i": "ENGiNEER".
  if (!isUpperCase(text.replaceAll('i', ''))) {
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
export function readRole(text: string, partsTried: number): string | undefined {
  return text
    .slice(0, 200)
    .replace(praise, '')
    .split(endOfRole, partsTried)
    .map(trimSeparators)
    .find(
      part =>
        countWords(part) <= 7 &&
        namesRole(part) &&
        scoreAsJobTitle(part) > 0 &&
        !isProse(part) &&
        !notATitle.test(part) &&
        !wordsOf(part).every(word => postNominals.has(word)),
    );
}
