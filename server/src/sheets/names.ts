import { readPersonName } from '../resumes/phrases/personName';
import { capitalise, fold } from '../resumes/text';
import { surnameParticles } from '../resumes/words/names';

/** Gives capitals to a name typed all in one case. Initials such as "JP" stay. */
export function tidyName(name: string): string {
  const isShouted = name.length > 2 && name === name.toUpperCase();
  if (!isShouted && name !== name.toLowerCase()) {
    return name;
  }
  return capitalise(name).replace(/(?<=\bMc)\p{L}/gu, letter =>
    letter.toUpperCase(),
  );
}

export function tidySurname(name: string): string {
  const tidied = tidyName(name);
  return tidied === name
    ? name
    : tidied.replace(/\S+(?= )/g, word =>
        surnameParticles.has(fold(word)) ? word.toLowerCase() : word,
      );
}

export function splitName(
  text: string,
  surnameFirst: boolean,
): { firstName: string; lastName: string } {
  const name = readPersonName(text, surnameFirst);
  if (name) {
    return { firstName: name.first, lastName: name.last };
  }
  const [firstName = '', ...rest] = text.split(' ');
  return { firstName, lastName: rest.join(' ') };
}
