export { cleanText } from './clean';
export type { Condition, Test, WordsTest } from './condition';
export * from './criteria';
export * from './document';
export { SHORT_FIELDS, type WordField } from './fields';
export { markMatches, splitAtSpans, type TextPart } from './highlight';
export { matchTier } from './matcher';
export { packWords } from './packedWords';
export * from './query';
export * from './routes';
export * from './savedSearch';
export * from './searchRow';
export { wordsCondition } from './terms';
export { SEARCH_TIERS, type SearchTier } from './tiers';
export {
  tokenizeDocument,
  type TokenizedDocument,
  type TokenizedValue,
} from './tokenize';
export { splitWords } from './words';
