import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createMailReader } from './mailReader';

const reader = createMailReader();
afterAll(() => reader.close());

const part = (headers, body = '') => `${headers.join('\r\n')}\r\n\r\n${body}`;
const plain = text => part(['Content-Type: text/plain; charset=utf-8'], text);
const html = text => part(['Content-Type: text/html; charset=utf-8'], text);
const file = (name, type = 'application/pdf', ...headers) =>
  part([`Content-Type: ${type}; name="${name}"`, ...headers], '%PDF-1.4');
const attached = message => part(['Content-Type: message/rfc822'], message);

let boundaries = 0;
function multipart(type, ...parts) {
  const boundary = `cut${(boundaries += 1)}x`;
  return part(
    [`Content-Type: multipart/${type}; boundary=${boundary}`],
    `${parts.map(one => `--${boundary}\r\n${one}\r\n`).join('')}--${boundary}--`,
  );
}

function mail(content = plain('Hello'), headers = {}) {
  const all = { From: 'Ida Berg <ida@example.com>', Subject: 'Hi', ...headers };
  const lines = Object.entries(all).map(([name, text]) => `${name}: ${text}`);
  return [...lines, content].join('\r\n');
}

const read = raw => reader.read(Buffer.from(raw));
const textOf = async content => (await read(mail(content))).message.bodyText;
const namesIn = ({ attachments }) => attachments.map(({ name }) => name);

describe('text', () => {
  test.each([
    [
      '<h1>New applicant</h1><p>Fish &amp; chips</p>',
      'New applicant\n\nFish & chips',
    ],
    [
      '<table><tr><td>Name</td><td>Ida</td></tr><tr><td>Town</td><td>York</td></tr></table>',
      'Name Ida\nTown York',
    ],
    [
      '<style>p{}</style><script>go()</script><img src="https://example.com/t.gif" alt="x">Hi',
      'Hi',
    ],
    ['<div style="color:red;DISPLAY: none">Preview</div>Hi', 'Hi'],
    [
      '<a href="https://example.com/ida">My work</a>',
      'My work <https://example.com/ida>',
    ],
    [
      '<a href="https://example.com/ida"><b>https://example.com/ida</b></a>',
      'https://example.com/ida',
    ],
    ['<a href="mailto:ida@example.com">Write</a>', 'Write'],
    ['Yes<blockquote>Can you?</blockquote>', 'Yes\n\n> Can you?'],
  ])('reads the HTML %s', async (source, text) => {
    expect(await textOf(html(source))).toBe(text);
    expect(await textOf(multipart('mixed', html(source), file('a.pdf')))).toBe(
      text,
    );
  });

  test.each([' ', 'Your mail program cannot show HTML.'])(
    'takes the HTML when the plain part says only "%s"',
    async standIn => {
      const both = multipart('alternative', plain(standIn), html('<p>News'));
      expect(await textOf(both)).toBe('News');
    },
  );

  test('keeps an HTML body to which a list added a plain footer', async () => {
    const text = await textOf(
      multipart('mixed', html('<p>News'), plain('Footer')),
    );
    expect(text).toBe('News\nFooter');
  });

  test.each([
    ['UTF-8', Buffer.from('Zoë’s résumé')],
    ['Windows-1252', Buffer.from('Zo\xeb\x92s r\xe9sum\xe9', 'latin1')],
  ])('decodes a body in undeclared %s', async (_charset, body) => {
    const headers = Buffer.from(mail(part(['Content-Type: text/plain'])));
    const { message } = await read(Buffer.concat([headers, body]));
    expect(message.bodyText).toBe('Zoë’s résumé');
  });

  test.each([
    ['quoted-printable', 'r=E9sum=E9'],
    ['quoted-printable', 'r=C3=A9sum=C3=A9'],
    ['base64', 'culzdW3p'],
  ])('decodes the %s body %s without a charset', async (encoding, body) => {
    const content = part([`Content-Transfer-Encoding: ${encoding}`], body);
    expect(await textOf(content)).toBe('résumé');
  });

  test.each([
    ['UTF-8', Buffer.from('Zoë’s résumé')],
    ['Windows-1252', Buffer.from('Zo\xeb\x92s r\xe9sum\xe9', 'latin1')],
  ])('decodes a %s body that is labelled us-ascii', async (_charset, body) => {
    const headers = mail(
      part(['Content-Type: text/plain; charset="US-ASCII"']),
    );
    const { message } = await read(Buffer.concat([Buffer.from(headers), body]));
    expect(message.bodyText).toBe('Zoë’s résumé');
  });

  test('decodes raw Windows-1252 headers', async () => {
    const headers = { From: 'Zoë <zoe@example.com>', Subject: 'Résumé' };
    const { message } = await read(
      Buffer.from(mail(undefined, headers), 'latin1'),
    );
    expect(message).toMatchObject({ fromName: 'Zoë', subject: 'Résumé' });
  });

  test('keeps a message that has nothing but a body', async () => {
    const { message } = await read(part(['To: jobs@example.com'], 'Call me'));
    expect(message).toMatchObject({ from: '', bodyText: 'Call me' });
  });
});

describe('attachments', () => {
  test('leaves out a logo that the HTML shows, and no other picture', async () => {
    const content = multipart(
      'related',
      html('<img src="cid:logo10">'),
      file('logo.png', 'image/png', 'Content-ID: <logo10>'),
      file('licence.png', 'image/png', 'Content-ID: <logo1>'),
      file('cv.pdf', undefined, 'Content-Disposition: inline'),
    );
    expect(namesIn(await read(mail(content)))).toEqual([
      'licence.png',
      'cv.pdf',
    ]);
  });

  test('names a nameless PDF, and makes other names safe to show', async () => {
    const content = multipart(
      'mixed',
      part(['Content-Type: application/octet-stream'], '%PDF-1.4'),
      part(['Content-Type: application/pgp-signature'], 'signed'),
      file('../../cv.pdf'),
      file('cv\u202efdp.exe'),
    );
    expect(namesIn(await read(mail(content)))).toEqual([
      'attachment.pdf',
      'cv.pdf',
      'cvfdp.exe',
    ]);
  });

  test('finds files and their author inside a forward of a forward', async () => {
    const forward = inner =>
      mail(multipart('mixed', plain('FYI'), attached(inner)), {
        From: 'tom@example.com',
      });
    const original = mail(multipart('mixed', plain('I apply'), file('cv.pdf')));
    const { attachments, message } = await read(forward(forward(original)));
    expect(attachments).toMatchObject([
      {
        name: 'cv.pdf',
        authors: [{ email: 'ida@example.com', relayed: true }],
      },
    ]);
    expect(message.bodyText).toContain('I apply');
  });

  test('puts the author of an inline forward before the forwarder', async () => {
    const text = plain(
      'See this\n\n---------- Forwarded message ---------\nFrom: Ida Berg <ida@example.com>\nDate: Mon, 4 Jan 2027 at 09:00\nSubject: Work\nTo: <tom@example.com>\n\nI apply',
    );
    const { attachments } = await read(
      mail(multipart('mixed', text, file('cv.pdf')), {
        From: 'tom@example.com',
        Subject: 'Fwd: Work',
      }),
    );
    expect(attachments[0].authors).toMatchObject([
      { name: 'Ida Berg', email: 'ida@example.com', relayed: true },
      { email: 'tom@example.com', relayed: false },
    ]);
  });
});

describe('automatic mail', () => {
  test.each([
    [{ 'Auto-Submitted': 'auto-replied (vacation)' }, 'auto_reply'],
    [{ 'X-Autoreply': 'yes' }, 'auto_reply'],
    [{ 'Return-Path': '<>' }, 'auto_reply'],
    [{ Subject: 'Automatische Antwort: Hi' }, 'auto_reply'],
    [{ 'Auto-Submitted': 'auto-generated' }, 'notice'],
    [{ From: 'do_not_reply@example.com' }, 'notice'],
    [{ From: 'MAILER-DAEMON' }, 'bounce'],
    [
      { From: 'mailer-daemon@example.com', Subject: 'Warning: delayed' },
      'delay',
    ],
    [{ 'Auto-Submitted': 'no' }, null],
    [{ 'X-Auto-Response-Suppress': 'OOF, AutoReply' }, null],
    [{ Precedence: 'list', 'List-Id': '<jobs.example.com>' }, null],
    [{ From: 'postmaster@example.com', Subject: 'A vacancy' }, null],
    [{ Subject: 'Re: Automatic reply: Hi' }, null],
  ])('%j is %s', async (headers, kind) => {
    const { message } = await read(mail(undefined, headers));
    expect(message.automaticKind).toBe(kind);
  });

  test.each([
    [
      'failed',
      { originalId: '<ours@example.com>', reason: '550 No such user' },
    ],
    ['delayed', undefined],
  ])('a report with "Action: %s"', async (action, bounce) => {
    const report = multipart(
      'report; report-type=delivery-status',
      plain('Sorry'),
      part(
        ['Content-Type: message/delivery-status'],
        `Action: ${action}\r\nDiagnostic-Code: smtp; 550 No\r\n such user`,
      ),
      attached(
        mail(file('cv.pdf'), { 'Message-ID': '\r\n <ours@example.com>' }),
      ),
    );
    expect(await read(mail(report))).toMatchObject({
      bounce,
      attachments: [],
      message: { references: ['<ours@example.com>'] },
    });
  });
});

describe('mail that cannot all be shown', () => {
  const nest = (inner, depth) =>
    depth === 0 ? inner : nest(mail(attached(inner)), depth - 1);

  test.each([
    ['no headers', Buffer.from([0, 255, 254, 1, 2]), 'not', ''],
    [
      'a boundary that never comes',
      mail(part(['Content-Type: multipart/mixed; boundary=x'], 'Hello')),
      'partly',
    ],
    ['bare CR line ends', mail().replaceAll('\n', ''), 'not', ''],
    ['too much text', mail(plain('word '.repeat(50_000))), 'partly'],
    [
      'too many files',
      mail(multipart('mixed', ...Array(101).fill(file('a.pdf')))),
      'partly',
    ],
    [
      'too many parts',
      mail(multipart('mixed', ...Array(5_000).fill(plain('a')))),
      'not',
    ],
    ['too many forwards', nest(mail(), 8), 'partly'],
  ])(
    'with %s keeps its original',
    async (_what, raw, decoded, from = 'ida@example.com') => {
      const { message, attachments } = await read(raw);
      expect(message).toMatchObject({ decoded, from });
      expect(Buffer.from(raw).equals(attachments.at(-1).bytes)).toBe(true);
    },
  );

  test('any damage gives clean text, or the original', async () => {
    const whole = Buffer.from(
      mail(multipart('mixed', html('<p>Hé'), attached(mail(file('cv.pdf')))), {
        Subject: '=?utf-8?Q?H=C3=A9?=',
        References: '<a@example.com>',
      }),
    );
    const cut = fc.tuple(fc.nat(whole.length), fc.nat(60), fc.uint8Array());
    await fc.assert(
      fc.asyncProperty(fc.array(cut), async cuts => {
        const raw = cuts.reduce(
          (bytes, [at, length, junk]) =>
            Buffer.concat([
              bytes.subarray(0, at),
              junk,
              bytes.subarray(at + length),
            ]),
          whole,
        );
        const result = await reader.read(raw);
        const {
          from,
          fromName,
          subject,
          bodyText,
          decoded,
          providerId,
          references,
        } = result.message;
        expect(
          [
            from,
            fromName,
            subject,
            providerId,
            references,
            namesIn(result),
          ].join(),
        ).not.toMatch(/\p{Cc}/u);
        expect(bodyText).not.toMatch(/[^\P{Cc}\n\t]/u);
        expect(namesIn(result).includes('original.eml')).toBe(
          decoded !== 'fully',
        );
      }),
      { seed: 4, numRuns: 300 },
    );
  });
});
