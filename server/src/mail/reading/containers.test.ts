import { burn } from '@kenjiuno/msgreader/lib/Burner';
import { TypeEnum } from '@kenjiuno/msgreader/lib/Reader';
import { zipSync } from 'fflate';
import MailComposer from 'nodemailer/lib/mail-composer';
import { afterAll, describe, expect, test } from 'vitest';
import { detectResumeFormat } from '../../resumes';
import { limits } from './limits';
import { createMailReader } from './mailReader';

const reader = createMailReader();
afterAll(() => reader.close());

const pdf = Buffer.from('%PDF-1.4 resume');

async function readMailWith(contentByName) {
  const attachments = Object.entries(contentByName).map(
    ([filename, content]) => ({ filename, content: Buffer.from(content) }),
  );
  const composer = new MailComposer({
    from: 'tom@example.com',
    text: 'FYI',
    attachments,
  });
  return reader.read(await composer.compile().build());
}

const listNames = mail => mail.attachments.map(({ name }) => name);

describe('a ZIP archive', () => {
  test('yields its resume, attributed to the sender', async () => {
    const { attachments } = await readMailWith({
      'cv.ZIP': zipSync({ 'cv.pdf': pdf }),
    });
    expect(Buffer.from(attachments[1].bytes)).toEqual(pdf);
    expect(attachments[1].authors).toMatchObject([
      { email: 'tom@example.com' },
    ]);
  });

  test('has the directories removed from entry names', async () => {
    const mail = await readMailWith({
      'cv.zip': zipSync({ '../Bewerbung/Müller.pdf': pdf }),
    });
    expect(listNames(mail)).toEqual(['cv.zip', 'Müller.pdf']);
  });

  test.each([
    ['macOS metadata', zipSync({ '__MACOSX/._cv.pdf': pdf })],
    ['a program named as a PDF', zipSync({ 'cv.pdf': Buffer.from('MZ') })],
    ['a nested archive', zipSync({ 'inner.zip': zipSync({ 'cv.pdf': pdf }) })],
    ['truncated data', zipSync({ 'cv.pdf': pdf }).subarray(0, 50)],
  ])(
    'with %s stays attached and yields nothing',
    async (_description, archive) => {
      expect(listNames(await readMailWith({ 'cv.zip': archive }))).toEqual([
        'cv.zip',
      ]);
    },
  );

  test('shares one size limit with the other archives of its message', async () => {
    const archive = zipSync(
      { 'cv.pdf': Buffer.concat([pdf], limits.unzippedBytes / 2 + 1) },
      { level: 1 },
    );
    const mail = await readMailWith({ 'a.zip': archive, 'b.zip': archive });
    expect(listNames(mail)).toEqual([
      'a.zip',
      'b.zip',
      'cv.pdf',
      'original.eml',
    ]);
    expect(mail.message.decoded).toBe('partly');
  });
});

describe('an Outlook .msg file', () => {
  function createProperty(tag, value) {
    const bytes = Buffer.from(value, 'utf16le');
    return {
      name: `__substg1.0_${tag}`,
      type: TypeEnum.DOCUMENT,
      length: bytes.length,
      binaryProvider: () => [...bytes],
    };
  }

  const propertyTags = {
    senderEmail: '0C1F001F',
    body: '1000001F',
    fileName: '3707001F',
    fileContent: '37010102',
  };
  const msgFile = burn([
    { name: 'Root Entry', type: TypeEnum.ROOT, length: 0, children: [1, 2, 3] },
    createProperty(propertyTags.senderEmail, 'ida@example.com'),
    createProperty(propertyTags.body, 'My résumé is attached'),
    {
      name: '__attach_version1.0_#00000000',
      type: TypeEnum.DIRECTORY,
      length: 0,
      children: [4, 5],
    },
    createProperty(propertyTags.fileName, 'cv.pdf'),
    createProperty(propertyTags.fileContent, pdf),
  ]);

  test('yields its resume, attributed to the original sender', async () => {
    const { attachments } = await readMailWith({ 'Application.msg': msgFile });
    expect(attachments[1]).toMatchObject({
      name: 'cv.pdf',
      authors: [{ email: 'ida@example.com', relayed: true }],
    });
    expect(Buffer.from(attachments[1].bytes)).toEqual(pdf);
  });

  test('is not detected as the Word file that it contains', () => {
    const wordStreamName = Buffer.from('WordDocument', 'utf16le');
    expect(
      detectResumeFormat(Buffer.concat([msgFile, wordStreamName])),
    ).toBeNull();
  });

  test('has its text appended to the body', async () => {
    const { message } = await readMailWith({ 'Application.msg': msgFile });
    expect(message.bodyText).toContain('My résumé is attached');
  });

  test('marks the message as partly decoded when it is corrupt', async () => {
    const { message } = await readMailWith({ 'Application.msg': 'corrupt' });
    expect(message).toMatchObject({ decoded: 'partly', bodyText: 'FYI' });
  });
});

describe("Outlook's winmail.dat", () => {
  const fromHex = hex => Buffer.from(hex, 'hex');

  function encodeUInt32(value) {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32LE(value);
    return bytes;
  }

  function createAttribute(id, data) {
    const [attachmentLevel, checksum] = [fromHex('02'), fromHex('0000')];
    return Buffer.concat([
      attachmentLevel,
      encodeUInt32(id),
      encodeUInt32(data.length),
      data,
      checksum,
    ]);
  }

  function createTnef({ properties = Buffer.alloc(0) } = {}) {
    return Buffer.concat([
      fromHex('789f3e220100'),
      createAttribute(0x00069002, Buffer.alloc(14)),
      createAttribute(0x00018010, Buffer.from('RESUME~1.PDF\0')),
      createAttribute(0x0006800f, pdf),
      createAttribute(0x00069005, properties),
    ]);
  }

  test('yields its resume, attributed to the sender', async () => {
    const { attachments } = await readMailWith({ 'winmail.dat': createTnef() });
    expect(attachments[1]).toMatchObject({
      name: 'RESUME~1.PDF',
      authors: [{ email: 'tom@example.com', relayed: false }],
    });
    expect(Buffer.from(attachments[1].bytes)).toEqual(pdf);
  });

  test('yields the long file name where there is one', async () => {
    const name = Buffer.from('Résumé de Zoë.pdf\0', 'utf16le');
    const properties = Buffer.concat([
      ...[1, 0x3707001f, 1, name.length].map(encodeUInt32),
      name,
    ]);
    const mail = await readMailWith({
      'winmail.dat': createTnef({ properties }),
    });
    expect(listNames(mail)).toEqual(['winmail.dat', 'Résumé de Zoë.pdf']);
  });

  test('does not yield a hidden attachment', async () => {
    const properties = Buffer.concat([1, 0x7ffe000b, 1].map(encodeUInt32));
    const mail = await readMailWith({
      'winmail.dat': createTnef({ properties }),
    });
    expect(listNames(mail)).toEqual(['winmail.dat']);
  });

  test('marks the message as partly decoded when an attachment is truncated', async () => {
    const mail = await readMailWith({
      'winmail.dat': createTnef().subarray(0, -20),
    });
    expect(mail.message.decoded).toBe('partly');
  });

  test('is not detected as the PDF that it contains', () => {
    expect(detectResumeFormat(createTnef())).toBeNull();
  });
});
