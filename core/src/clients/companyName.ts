import { cleanText } from '../search/clean';

const legalFormSuffix =
  / (ltd|limited|plc|llp|llc|inc|corp|gmbh|ag|bv|sa|srl)$/;

/** Returns the words of `text` joined by spaces, without case, accents or punctuation. */
function normalizeWords(text: string): string {
  return cleanText(text)
    .replace(/&/g, ' and ')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Equal for "Hart & Sons Ltd." and "hart and sons". */
export function getCompanyKey(name: string): string {
  const words = normalizeWords(name.replace(/[.'’]/g, ''));
  return words.replace(legalFormSuffix, '') || name;
}

/** Whether `text` contains `companyName` as whole words, with or without its legal form. */
export function mentionsCompany(text: string, companyName: string): boolean {
  const paddedText = ` ${normalizeWords(text)} `;
  const spellings = [
    getCompanyKey(companyName),
    normalizeWords(companyName).replace(legalFormSuffix, ''),
  ];
  return spellings.some(
    spelling => spelling !== '' && paddedText.includes(` ${spelling} `),
  );
}
