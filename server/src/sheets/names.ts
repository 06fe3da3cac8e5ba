import {
  isGivenName,
  isPostNominal,
  isShouted,
} from '../resumes/phrases/nameWords';
import { readPersonName } from '../resumes/phrases/personName';
import { capitalise, fold } from '../resumes/text';
import { honorifics, surnameParticles } from '../resumes/words/names';

const ornaments =
  /\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\ufe0f|(?<![\p{L}\p{M}])\u200d|\((s?he|they)\/[a-z/]+\)/giu;

/** Signs that no name holds, but that letters turn into when read in the wrong character set. */
export const looksGarbled = (name: string): boolean =>
  /[¡-¨¯±-³¹¼-¿\ufffd]/.test(name);

/** Gives capitals to a name typed all in one case. */
function tidyCase(name: string): string {
  if (name !== name.toUpperCase() && name !== name.toLowerCase()) {
    return name;
  }
  return capitalise(name).replace(/(?<=\bMc)\p{L}/gu, letter =>
    letter.toUpperCase(),
  );
}

/** Leaves out what people add to their name in a profile: a title, letters after it, pronouns and emoji. */
export function plainName(typed: string): string {
  const name = typed
    .replace(ornaments, '')
    .replace(/^(\p{L}+)\. /u, (title, word: string) =>
      honorifics.has(fold(word)) ? '' : title,
    )
    .replace(
      /, *(?![js]n?r\b|i[iv]+\b)([^\s,]+).*/i,
      (letters, first: string) => (isPostNominal(first) ? '' : letters),
    );
  return name.trim() || typed;
}

/** Initials such as "JP" stay. */
export function tidyFirstName(name: string): string {
  return /^\p{Lu}{2}$/u.test(name) && !(isShouted(name) && isGivenName(name))
    ? name
    : tidyCase(name);
}

export function tidySurname(name: string): string {
  const tidied = tidyCase(name);
  return tidied === name
    ? name
    : tidied.replace(/\S+(?= )/g, word =>
        surnameParticles.has(fold(word)) && !/^(S|Ma?c|Ó|Ní)/.test(word)
          ? word.toLowerCase()
          : word,
      );
}

export function splitName(
  text: string,
  surnameFirst: boolean,
): { firstName: string; lastName: string } {
  const name = readPersonName(text, { isReversed: surnameFirst });
  if (name) {
    return { firstName: name.first, lastName: name.last };
  }
  const [firstName = '', ...rest] = text.split(' ');
  return { firstName, lastName: rest.join(' ') };
}
