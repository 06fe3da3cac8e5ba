import { compile, type DomNode } from 'html-to-text';
import type { Email } from 'postal-mime';

const ownLine = { leadingLineBreaks: 1, trailingLineBreaks: 1 };
const hiddenSelectors = [
  'img',
  'title',
  '[hidden]',
  '[style*="display:none" i]',
  '[style*="display: none" i]',
];

const getTextContent = (node: DomNode): string =>
  node.data ?? (node.children ?? []).map(getTextContent).join('');

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 500 },
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
    link(element, walk, builder) {
      walk(element.children, builder);
      const target: string = element.attribs?.href ?? '';
      const label = getTextContent(element).trim();
      const isSpelledOut = label.includes('.') && target.includes(label);
      if (/^https?:/i.test(target) && label && !isSpelledOut) {
        builder.addInline(` <${target}>`);
      }
    },
  },
  selectors: [
    ...hiddenSelectors.map(selector => ({ selector, format: 'skip' })),
    ...[1, 2, 3, 4, 5, 6].map(level => ({
      selector: `h${level}`,
      options: { uppercase: false },
    })),
    { selector: 'a', format: 'link' },
    // Mail is laid out in tables, whose cells would otherwise run together.
    { selector: 'tr', format: 'block', options: ownLine },
    { selector: 'td', format: 'cell' },
    { selector: 'th', format: 'cell' },
    // Outlook makes a paragraph of every line.
    { selector: 'p.MsoNormal', format: 'block', options: ownLine },
  ],
});

/** Empty, or no more than "Your mail program cannot show HTML". */
function isPlaceholder(text: string): boolean {
  return text === '' || (text.length < 300 && /\bhtml\b/i.test(text));
}

function normalizeWhitespace(text: string): string {
  return text
    .split(/\r\n?|\n/)
    .map(line => line.replace(/[^\P{Cc}\t]|[\u200b\ufeff]/gu, '').trimEnd())
    .join('\n')
    .replaceAll('\u00a0', ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export function getBodyText(mail: Email): string {
  const text = normalizeWhitespace(mail.text ?? '');
  return mail.html && isPlaceholder(text)
    ? normalizeWhitespace(htmlToText(mail.html))
    : text;
}
