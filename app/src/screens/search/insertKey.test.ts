import { insertKey } from './insertKey';

test.each([
  ['|', 'NOT', 'NOT |'],
  ['tax|', 'AND', 'tax AND |'],
  ['tax| vat', 'OR', 'tax OR |vat'],
  ['tax|', '""', 'tax "|"'],
  ['title:|', '""', 'title:"|"'],
  ['|tax lead| hull', '""', '"tax lead"| hull'],
  ['"tax lead|"', 'OR', '"tax lead" OR |'],
  ['|"tax"', 'NOT', 'NOT |"tax"'],
  ['tax|', '(', 'tax (|'],
  ['(tax OR vat |', ')', '(tax OR vat)|'],
])('%s and the key %s make %s', (marked, key, expected) => {
  const start = marked.indexOf('|');
  const end = Math.max(start, marked.lastIndexOf('|') - 1);
  const { text, caret } = insertKey(
    marked.replaceAll('|', ''),
    { start, end },
    key,
  );
  expect(`${text.slice(0, caret)}|${text.slice(caret)}`).toBe(expected);
});
