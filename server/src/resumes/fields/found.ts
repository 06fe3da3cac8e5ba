import type { Line } from '../document';

/** A field's value, how sure the parser is of it from 0 to 1, and the text that it came from. */
export type Found<Value = string> = {
  value: Value;
  confidence: number;
  source: string;
};

/** The highest confidence that the app still shows in amber. */
export const doubtful = 0.45;

const longestSource = 200;

export function foundIn<Value>(
  line: Pick<Line, 'text'>,
  value: Value,
  confidence: number,
): Found<Value> {
  const start = Math.max(
    0,
    line.text.indexOf(String(value)) - longestSource / 2,
  );
  return {
    value,
    confidence,
    source: line.text
      .slice(start, start + longestSource)
      .replaceAll('\t', '  '),
  };
}

/** Several finds as one list, which is as sure as the first of them. */
export function collect(finds: Found[]): Found<string[]> | undefined {
  return finds[0] && { ...finds[0], value: finds.map(found => found.value) };
}
