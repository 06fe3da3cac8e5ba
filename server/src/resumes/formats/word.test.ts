import { readFileSync } from 'node:fs';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { parseDocument } from '../parseDocument';
import { detectResumeFormat } from './detectResumeFormat';
import { readDoc } from './doc';
import { readDocx } from './docx';

const run = (text, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
const paragraph = (...content) => `<w:p>${content.join('')}</w:p>`;
const box = (text, y) =>
  `<wp:anchor><wp:positionV><wp:posOffset>${y}</wp:posOffset></wp:positionV><w:txbxContent>${paragraph(run(text))}</w:txbxContent></wp:anchor>`;

function read(body, styles = '') {
  return readDocx(
    zipSync({
      'word/document.xml': strToU8(
        `<w:document><w:body>${body}</w:body></w:document>`,
      ),
      'word/styles2.xml': strToU8(`<w:styles>${styles}</w:styles>`),
    }),
  );
}

const texts = body => read(body).lines.map(line => line.text);

test('joins a word that is stored in several runs', () => {
  expect(
    texts(paragraph(run('ann.'), run('lee@exa', '<w:b/>'), run('mple.com'))),
  ).toEqual(['ann.lee@example.com']);
});

test('shows tracked changes as accepted, and leaves out hidden text', () => {
  expect(
    texts(
      paragraph(
        `<w:del>${run('Porter')}</w:del><w:ins>${run('Nurse')}</w:ins>`,
        run(' Java', '<w:vanish/>'),
      ),
    ),
  ).toEqual(['Nurse']);
});

test('reads each text box once, from the top of the page down', () => {
  const boxes = box('Lower', 900_000) + box('Upper', 100_000);
  expect(
    texts(
      paragraph(
        `<mc:Choice>${boxes}</mc:Choice><mc:Fallback>${boxes}</mc:Fallback>`,
      ),
    ),
  ).toEqual(['Upper', 'Lower']);
});

test('follows styles that are based on one another, even in a circle', () => {
  const styles =
    '<w:style w:styleId="A"><w:basedOn w:val="B"/><w:rPr><w:b/></w:rPr></w:style><w:style w:styleId="B"><w:basedOn w:val="A"/><w:rPr><w:sz w:val="48"/></w:rPr></w:style>';
  expect(
    read(
      paragraph('<w:pPr><w:pStyle w:val="A"/></w:pPr>', run('Ann Lee')),
      styles,
    ).lines,
  ).toMatchObject([{ size: 24, bold: true }]);
});

test('finds a link that is written as a field', () => {
  expect(
    read(
      paragraph(
        '<w:r><w:instrText> HYPERLINK "mailto:ann@example.com" </w:instrText></w:r>',
      ),
    ).links,
  ).toMatchObject([{ target: 'mailto:ann@example.com' }]);
});

test('reads a Word 97 file, page header included', async () => {
  const bytes = readFileSync(new URL('../testing/word97.doc', import.meta.url));
  expect(detectResumeFormat(bytes)).toBe('doc');
  expect(parseDocument(await readDoc(bytes), { country: 'GB' })).toMatchObject({
    isResume: true,
    resume: {
      firstName: 'Marelize',
      lastName: 'van den Heever',
      email: 'mvdheever@example.org',
      title: 'Head of Mathematics',
    },
  });
});
