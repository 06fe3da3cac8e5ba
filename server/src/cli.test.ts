import { statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { version } from '../../package.json';
import { addCandidate, ApiClient, foundAgency, runCommand } from './testing';
import { newDataDir, serve } from './testing/commands';

test('with no settings it prints sign-in codes, and keeps what it acknowledged through a kill', async () => {
  const dir = newDataDir();
  const first = await serve(dir);
  const maya = await foundAgency(first);
  const candidate = await addCandidate(maya);
  await first.stop('SIGKILL');

  const second = new ApiClient((await serve(dir)).url, maya.token);
  expect(await second.call('getCandidate', { params: candidate })).toEqual(
    candidate,
  );
  expect(first.output()).not.toMatch(
    new RegExp(`${candidate.lastName}|${maya.token}`),
  );
  expect(statSync(join(dir, 'deskhand.sqlite')).mode.toString(8)).toMatch(
    /600$/,
  );
});

test('on SIGTERM it answers waiting polls and exits cleanly', async () => {
  const server = await serve(newDataDir());
  const maya = await foundAgency(server);
  const { cursor } = await maya.call('getChanges');
  const poll = maya.call('getChanges', { query: { since: cursor } });
  // Two round trips later, the poll is sure to have arrived.
  await maya.call('getMe');
  await maya.call('getMe');

  expect(await server.stop()).toBe(0);
  expect(await poll).toEqual({ cursor, changes: [] });
});

test.each([
  ['--version', 0, version],
  ['--help', 0, 'DATA_DIR'],
  ['sevre', 1, 'Did you mean serve?'],
])('answers %s whatever the settings', async (word, exitCode, said) => {
  expect(
    await runCommand([word], { DATA_DIR: newDataDir(), PORT: 'eighty' }),
  ).toEqual({ exitCode, output: expect.stringContaining(said) });
});

async function refusalOf(settings) {
  const { exitCode, output } = await runCommand([], {
    DATA_DIR: newDataDir(),
    ...settings,
  });
  expect(exitCode).toBe(1);
  expect(output.trim()).not.toContain('\n');
  return output;
}

test('names a wrong setting in one line, and exits', async () => {
  expect(await refusalOf({ PORT: 'eighty' })).toContain('PORT is wrong');
  expect(
    await refusalOf({ INBOUND_TLS_CERT_FILE: 'a', INBOUND_TLS_KEY_FILE: 'b' }),
  ).toMatch(/INBOUND_TLS_CERT_FILE.*no such file/);

  const DATA_DIR = newDataDir();
  writeFileSync(join(DATA_DIR, 'files'), '');
  expect(await refusalOf({ DATA_DIR })).toContain("can't write to DATA_DIR");
});

test('refuses the ports and the data folder of a running server', async () => {
  const DATA_DIR = newDataDir();
  const first = await serve(DATA_DIR);
  const [http, mail, folder] = await Promise.all(
    [
      { PORT: new URL(first.url).port },
      { INBOUND_SMTP_PORT: String(first.inboundPort) },
      { DATA_DIR },
    ].map(refusalOf),
  );
  expect(http).toContain("can't listen where PORT");
  expect(mail).toContain("can't listen where INBOUND_SMTP_PORT");
  expect(folder).toContain('Another Deskhand is using this DATA_DIR');
  expect((await foundAgency(first)).agency.name).toBe('North Staffing');
});

test.each(['utf8', 'utf16le'])(
  'reads a .env file in %s, under the environment',
  async encoding => {
    const dir = newDataDir();
    writeFileSync(
      join(dir, '.env'),
      '\ufeffPORT=eighty\r\n \r\n\tINBOUND_DOMAIN="in.example.com"\r\n',
      encoding,
    );
    const maya = await foundAgency(await serve(dir));
    expect(maya.agency.inboundAddress).toMatch(/@in\.example\.com$/);
  },
);
