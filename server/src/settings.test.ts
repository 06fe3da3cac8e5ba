import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parse } from 'dotenv';
import { expect, onTestFinished, test } from 'vitest';
import { environmentSchema } from './environmentSchema';
import { readSettings } from './settings';
import { startTestServer } from './testing';

const PUBLIC_URL = 'https://desk.example.com';

test.each([
  ['PORT', '70000'],
  ['SMTP_URL', 'mail.example.com'],
  ['PUBLIC_URL', 'desk.example.com'],
  ['PUBLIC_URL', `${PUBLIC_URL}/app/`],
  ['TRUSTED_PROXIES', 'localhost'],
  ['TRUSTED_PROXIES', '10.0.0.1, 0.0.0.0/0'],
  ['AGENCY_CREATORS', 'example.com'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['S3_BUCKET_URL', 's3://resumes'],
  ['S3_BUCKET_URL', 'https://id:secret@s3.example.com/resumes'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(
    `The setting ${name} is wrong`,
  );
});

test.each([
  [{ PUBLIC_URL }, 'set SMTP_URL and AGENCY_CREATORS'],
  [{ BIND_ADDRESS: '0.0.0.0', AGENCY_CREATORS: '*' }, 'set SMTP_URL.'],
  [{ INBOUND_TLS_KEY_FILE: 'key.pem' }, 'set INBOUND_TLS_CERT_FILE too'],
  [{ S3_ACCESS_KEY_ID: 'a' }, 'set S3_BUCKET_URL and S3_SECRET_ACCESS_KEY'],
])('says what %o lacks', (environment, advice) => {
  expect(() => readSettings(environment)).toThrow(advice);
});

test.each([
  [undefined, '10.0.0.7'],
  ['loopback, 10.0.0.0/8 fd00::/8', '203.0.113.9'],
  ['10.0.0.0/8', '127.0.0.1'],
])('with TRUSTED_PROXIES=%s the visitor is %s', async (TRUSTED_PROXIES, ip) => {
  const server = await startTestServer(
    { PUBLIC_URL, AGENCY_CREATORS: '*', TRUSTED_PROXIES },
    { extend: async app => void app.get('/ip', request => request.ip) },
  );
  onTestFinished(server.stop);
  const answer = await fetch(`${server.url}/ip`, {
    headers: { 'x-forwarded-for': '198.51.100.1, 203.0.113.9, 10.0.0.7' },
  });
  expect(await answer.text()).toBe(ip);
});

test('an empty environment gives the documented defaults', () => {
  expect(readSettings({})).toMatchObject({
    port: 4280,
    bindAddress: '127.0.0.1',
    dataDir: resolve('deskhand-data'),
    inboundPort: 2525,
    inboundBindAddress: '127.0.0.1',
    inboundDomain: 'deskhand.localhost',
    agencyCreators: ['*'],
    requestsPerMinute: 1200,
  });
});

/** Maps each setting in the tables of docs/settings.md to its Default cell. */
function readDocumentedDefaults() {
  const page = readFileSync('docs/settings.md', 'utf8');
  const rows = [...page.matchAll(/^\| `(\w+)` +\| (.+?) +\|/gm)];
  return Object.fromEntries(rows.map(([, name, value]) => [name, value]));
}

test('docs/settings.md lists exactly the settings that exist', () => {
  expect(Object.keys(readDocumentedDefaults()).sort()).toEqual(
    Object.keys(environmentSchema.shape).sort(),
  );
});

test.each(Object.entries(environmentSchema.parse({})))(
  'docs/settings.md gives the default of %s',
  (name, value) => {
    expect(readDocumentedDefaults()[name]).toBe(`\`${value}\``);
  },
);

test('deploy/example.env is valid for a public server', () => {
  const settings = readSettings(parse(readFileSync('deploy/example.env')));
  expect(settings.exposed).toBe(true);
});
