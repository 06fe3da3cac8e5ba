// Inputs that badInput.test.ts does not generate: headers, multipart bodies and public paths.
import { routes, writeHeaders } from '@deskhand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleResume } from '../../../dev/support/wordFile';
import {
  addCandidate,
  addOpenJob,
  fileForm,
  foundAgency,
  serverForFile,
} from '../testing';
import { asBrowser, visit } from '../testing/feeds';

const server = await serverForFile();
const user = await foundAgency(server);
const resume = await sampleResume('rosa@example.com');

const edgeCaseStrings = [
  '',
  'a\u0000b',
  '\u202e',
  '%00',
  '../..',
  '"\r\n',
  '__proto__',
  '𠮷'.repeat(1_000),
];
const arbitraryString = fc.oneof(
  fc.constantFrom(...edgeCaseStrings),
  fc.string({ unit: 'binary' }),
);

/** Calls `sendRequest` with each of `examples`, then with generated values. */
function assertNoServerError(arbitrary, examples, sendRequest) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async value => {
      expect((await sendRequest(value)).status).toBeLessThan(500);
    }),
    {
      seed: 7,
      examples: examples.map(value => [value]),
      numRuns: examples.length + 8,
    },
  );
}

test.each(Object.values(writeHeaders))(
  'no value of the %s header causes a 500',
  async headerName => {
    const request = {
      params: await addCandidate(user),
      body: { title: 'Nurse' },
    };
    const examples = [
      '-1',
      '0.5',
      '1e308',
      'Infinity',
      'NaN',
      'ÿ',
      '__proto__',
      'x'.repeat(8_000),
    ];
    await assertNoServerError(fc.string(), examples, value =>
      user.attempt('updateCandidate', request, { [headerName]: value }),
    );
  },
);

test('no file name causes a 500 on upload or download', async () => {
  await assertNoServerError(
    arbitraryString,
    edgeCaseStrings,
    async fileName => {
      const upload = await user.attempt('uploadFile', {
        body: fileForm(fileName, 'text'),
      });
      return upload.status === 201
        ? user.attempt('downloadFile', { params: upload.body })
        : upload;
    },
  );
});

test('no truncated multipart body causes a 500', async () => {
  const body =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\ntext\r\n--b--\r\n';
  const prefixes = Array.from(body, (_, length) => body.slice(0, length));
  await assertNoServerError(arbitraryString, prefixes, prefix =>
    fetch(`${server.url}/files`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'multipart/form-data; boundary=b',
      },
      body: prefix,
    }),
  );
});

test.each(Object.keys(routes.applyForJob.form.shape))(
  'no value of the application form field %s causes a 500',
  async fieldName => {
    // A new agency has its own rate limit for forms.
    const manager = await foundAgency(server);
    const job = await addOpenJob(manager, { publishToWebsite: true });
    await assertNoServerError(arbitraryString, edgeCaseStrings, value => {
      const body = fileForm('resume.docx', resume);
      body.set('firstName', 'Rosa');
      body.set('lastName', 'Delgado');
      body.set('email', 'rosa@example.com');
      body.set('consent', 'yes');
      body.set(fieldName, value);
      return visit(manager, 'applyForJob', { params: job, body }, asBrowser);
    });
  },
);

test.each(
  Object.keys(routes).filter(name => /:feedToken.*:id/.test(routes[name].path)),
)('no id under a valid feed token causes a 500 in %s', async name => {
  await assertNoServerError(arbitraryString, edgeCaseStrings, id =>
    visit(user, name, { params: { id } }),
  );
});
