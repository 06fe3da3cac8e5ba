import { strToU8, zipSync } from 'fflate';
import fc from 'fast-check';
import { PDFDocument, degrees } from 'pdf-lib';
import { afterAll, describe, expect, test } from 'vitest';
import { createResumeReader, detectResumeFormat } from '.';
import { limits } from './limits';
import { plain } from './testing/blocks';
import { flowingLayouts } from './testing/flowingLayouts';
import { people } from './testing/people';
import { writeDocx } from './testing/writeDocx';
import { writePdf } from './testing/writePdf';
import { writeScan } from './testing/writeScan';

const reader = createResumeReader();
afterAll(() => reader.close());

const read = bytes => reader.read(bytes, { country: 'GB' });
const unreadable = { status: 'unreadable' };
const person = people[4];
const pdf = await writePdf(flowingLayouts.classic(person));
const docx = await writeDocx(flowingLayouts.classic(person));

test('knows formats by their content', async () => {
  const spreadsheet = zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') });
  const files = [
    pdf,
    docx,
    spreadsheet,
    strToU8('Plain text'),
    new Uint8Array(),
  ];
  expect(await Promise.all(files.map(detectResumeFormat))).toEqual([
    'pdf',
    'docx',
    null,
    null,
    null,
  ]);
});

describe('bad input', () => {
  test('empty, blank, cut-off and oversized files are unreadable', async () => {
    const files = [
      new Uint8Array(),
      await writePdf({ body: [] }),
      await writeDocx({ body: [] }),
      pdf.subarray(0, pdf.length / 2),
      pdf.subarray(0, -15),
      docx.subarray(0, docx.length / 2),
      Buffer.concat([pdf, Buffer.alloc(limits.fileBytes, ' ')]),
    ];
    expect(await Promise.all(files.map(read))).toEqual(
      files.map(() => unreadable),
    );
  });

  test('a file that unpacks past the limit is unreadable, and the next is read', async () => {
    const xml = `<document><p><r><t>Ann Lee</t></r></p>${' '.repeat(limits.unpackedBytes)}</document>`;
    expect(
      await read(
        zipSync({ 'word/document.xml': Buffer.from(xml) }, { level: 1 }),
      ),
    ).toEqual(unreadable);
    expect((await read(docx)).resume.email).toBe(person.email);
  });

  test('pages past the limit are left unread', async () => {
    const long = await PDFDocument.create();
    for (let page = 1; page <= limits.pages + 5; page++) {
      long.addPage().drawText(`Sheet ${100 + page}`, { x: 50, y: 700 });
    }
    expect((await read(await long.save())).text).toMatch(
      new RegExp(`Sheet ${100 + limits.pages}$`),
    );
  });

  test('damage anywhere in a file gives an answer, never an error', async () => {
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
      minLength: 1,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(pdf, docx),
        damage,
        async (file, changes) => {
          const damaged = Uint8Array.from(file);
          changes.forEach(
            ([position, byte]) => (damaged[position % file.length] = byte),
          );
          expect(['read', 'unreadable']).toContain(
            (await read(damaged)).status,
          );
        },
      ),
      { seed: 4, numRuns: 100 },
    );
  });
});

test('leaves out watermarks and keywords too small to see', async () => {
  const marked = await PDFDocument.load(pdf);
  marked.getPage(0).drawText('Larkspur Copy', {
    x: 100,
    y: 200,
    size: 70,
    rotate: degrees(45),
  });
  marked.getPage(0).drawText('Kubernetes', { x: 50, y: 820, size: 1 });
  expect((await read(await marked.save())).text).toBe((await read(pdf)).text);
});

describe('scans', () => {
  test.each([2, 180, 90])(
    'reads one turned by %i degrees, with every field amber',
    async turn => {
      const { isResume, resume } = await read(await writeScan(pdf, turn));
      const { firstName, lastName, email, title } = person;
      expect({ ...resume, isResume }).toMatchObject({
        isResume: true,
        firstName,
        lastName,
        email,
        title,
      });
      expect(
        Object.values(resume.fields).filter(field => field.confidence >= 0.5),
      ).toEqual([]);
    },
    limits.ocr.timeoutMs,
  );

  test('ordinary files overtake waiting scans', async () => {
    const scan = await writeScan(
      await writePdf({ body: plain('Ann Lee', 'Cleaner at Pellam Hospital') }),
      0,
    );
    const finished = [];
    await Promise.all(
      [scan, scan, docx].map(async file => {
        await read(file);
        finished.push(file === docx ? 'docx' : 'scan');
      }),
    );
    expect(finished).toEqual(['docx', 'scan', 'scan']);
  });
});

test('closing rejects the reads under way, so that no good file is called unreadable', async () => {
  const closing = createResumeReader();
  const reads = Promise.allSettled(
    [pdf, pdf, pdf].map(file => closing.read(file, { country: 'GB' })),
  );
  await new Promise(setImmediate);
  await closing.close();
  expect((await reads).map(({ status }) => status)).toEqual([
    'rejected',
    'rejected',
    'rejected',
  ]);
});
