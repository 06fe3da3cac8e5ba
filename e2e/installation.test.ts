import { execFile, spawn } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addCard,
  addOpenJob,
  deliverMail,
  foundAgency,
  resumeAttachment,
  stageId,
  untilServing,
} from '../dev/support';
import { dependencies, version } from '../package.json';
import { withTerminal } from '../server/src/testing/commands';

const installTimeoutMs = 1_200_000;
const tempDirectory = mkdtempSync(join(tmpdir(), 'deskhand-install-'));
afterAll(() => rmSync(tempDirectory, { recursive: true }), installTimeoutMs);

async function runProgram([program, ...args], cwd, variables = {}) {
  const env = { ...process.env, NODE_ENV: undefined, ...variables };
  const { stdout } = await promisify(execFile)(program, args, { cwd, env });
  return stdout;
}

/** Packs this checkout's SQLite addon for prebuild-install, so that npm does not compile it again. */
async function packSqlitePrebuild() {
  const { versions, platform, arch } = process;
  const name = `better-sqlite3-v${dependencies['better-sqlite3']}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  await runProgram(
    [
      'tar',
      'czf',
      join(tempDirectory, name),
      'build/Release/better_sqlite3.node',
    ],
    'node_modules/better-sqlite3',
  );
  return { npm_config_better_sqlite3_local_prebuilds: tempDirectory };
}

async function packTarball() {
  // DESKHAND_INSTALLING skips the rebuild of dist/, which concurrent tests are using.
  await runProgram(
    ['npm', 'pack', '--ignore-scripts', '--pack-destination', tempDirectory],
    '.',
    {
      DESKHAND_INSTALLING: '1',
    },
  );
  return join(tempDirectory, `deskhand-${version}.tgz`);
}

/** npm clones HEAD, so uncommitted changes are not installed. */
const getGitUrl = () => `git+${pathToFileURL('.')}`;

/** Follows the installation steps of docs/operating.md. */
async function installPackage(packageSpec, directory) {
  mkdirSync(directory);
  await runProgram(['npm', 'init', '--yes'], directory);
  await runProgram(
    ['npm', 'pkg', 'set', '--json', 'allowScripts.better-sqlite3=true'],
    directory,
  );
  await runProgram(
    ['npm', 'install', '--prefer-offline', '--no-audit', packageSpec],
    directory,
    await packSqlitePrebuild(),
  );
}

describe.each([
  ['tarball', packTarball],
  ['git', getGitUrl],
])('the package installed from %s', (sourceName, getPackageSpec) => {
  const directory = join(tempDirectory, sourceName);
  const runNpx = (...args) =>
    runProgram(['npx', '--no', '--', 'deskhand', ...args], directory);
  let server;
  let manager;

  beforeAll(async () => {
    await installPackage(await getPackageSpec(), directory);
    const env = { PATH: process.env.PATH, PORT: '0', INBOUND_SMTP_PORT: '0' };
    server = await untilServing(
      spawn('node_modules/.bin/deskhand', { cwd: directory, env }),
    );
    manager = await foundAgency(withTerminal(server));
  }, installTimeoutMs);
  afterAll(() => server?.stop());

  test('does not depend on React or React Native', () => {
    const { packages } = JSON.parse(
      readFileSync(join(directory, 'package-lock.json'), 'utf8'),
    );
    expect(packages).toHaveProperty(['node_modules/fastify']);
    expect(
      Object.keys(packages).filter(path => /\/@?react/.test(path)),
    ).toEqual([]);
  });

  test('prints its version', async () => {
    expect(await runNpx('--version')).toBe(`${version}\n`);
  });

  test('serves the browser app', async () => {
    const page = await (await fetch(server.url)).text();
    const script = await fetch(server.url + page.match(/src="(\S+\.js)"/)[1]);
    expect(script.headers.get('content-type')).toContain('javascript');
    expect(await script.text()).not.toBe('');
  });

  test('moves a candidate', async () => {
    const job = await addOpenJob(manager);
    const application = await addCard(manager, job.id);
    const body = { stageId: await stageId(manager, 'Interview') };
    await manager.call('moveApplication', { params: application, body });
    const pipeline = await manager.call('getPipeline', { params: job });
    expect(pipeline.items).toMatchObject([body]);
  });

  test('runs the search worker', async () => {
    await manager.call('createClient', { body: { name: 'Zephyr' } });
    const results = await manager.call('search', { query: { q: 'zephyr' } });
    expect(results.total).toBe(1);
  });

  test('runs the resume worker', async () => {
    const resume = await resumeAttachment('Ida Berg', ['ida@example.com']);
    const file = await manager.upload(
      'uploadFile',
      resume.filename,
      resume.content,
    );
    expect(await manager.call('parseResume', { params: file })).toMatchObject({
      firstName: 'Ida',
    });
  });

  test('runs the inbound mail worker', async () => {
    await deliverMail(server, manager.agency.inboundAddress, {
      from: 'ida@example.com',
    });
    const threads = await manager.call('listThreads', { query: {} });
    expect(threads.items).toHaveLength(1);
  });

  test('writes a backup', async () => {
    expect(await runNpx('backup', 'backup.tar')).toContain('Saved 1 agency');
  });
});
