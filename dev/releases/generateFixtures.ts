import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { recordViewed } from '../../app/src/redux/slice/cacheSlice';
import { version } from '../../package.json';
import { printProgress } from '../../server/src/backup/progress';
import { writeBackup } from '../../server/src/backup/writeBackup';
import { Phone, waitUntil } from '../simulation/phone';
import {
  createAgencyFixture,
  stageId,
  startTestServer,
  type AgencyFixture,
  type TestServer,
} from '../support';
import {
  fixturesDirectory,
  pendingChanges,
  type ReleaseFixture,
} from './releaseFixture';

async function createPhoneStorage(
  server: TestServer,
  { manager, candidate, application }: AgencyFixture,
): Promise<ReleaseFixture['phoneStorage']> {
  const phone = new Phone(server, manager);
  await phone.start();
  await waitUntil(() => phone.state.cache.cursor !== null);
  const params = { id: candidate.id };
  await phone.syncEngine.call('getCandidate', { params });
  await phone.syncEngine.call('getPipeline', {
    params: { id: application.jobId },
  });
  phone.syncEngine.store.dispatch(
    recordViewed({ type: 'candidate', id: candidate.id }),
  );

  phone.network.signal = 'none';
  const { outbox } = phone.syncEngine;
  await outbox.queue('updateCandidate', {
    params,
    body: { title: pendingChanges.title },
  });
  await outbox.queue('createNote', {
    body: {
      id: randomUUID(),
      recordType: 'candidate',
      recordId: candidate.id,
      body: pendingChanges.noteBody,
    },
  });
  await outbox.queue('moveApplication', {
    params: { id: application.id },
    body: {
      stageId: await stageId(manager, pendingChanges.stageName),
      moveId: randomUUID(),
    },
  });
  await phone.syncEngine.close('nothing');
  return Object.fromEntries(phone.storage.rows);
}

const server = await startTestServer({ DATABASE_URL: '' });
const { database, files } = server.backend;
const agencyFixture = await createAgencyFixture(server);
const { manager, candidate, application, responses } = agencyFixture;
const release: ReleaseFixture = {
  phoneStorage: await createPhoneStorage(server, agencyFixture),
  createdAt: server.clock.now().toISOString(),
  serverUrl: server.url,
  token: manager.token,
  membership: { member: manager.member, agency: manager.agency },
  candidateId: candidate.id,
  jobId: application.jobId,
  responses,
};

const outputDirectory = join(fixturesDirectory, version);
rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(join(outputDirectory, 'release.json'), JSON.stringify(release));
cpSync(files.location, join(outputDirectory, 'files'), { recursive: true });
const connection = new Sqlite(database.file, { readonly: true });
writeFileSync(
  join(outputDirectory, 'deskhand.sqlite.gz'),
  gzipSync(connection.serialize()),
);
connection.close();
await writeBackup(
  { database, files, startProgress: printProgress },
  join(outputDirectory, 'backup.tar'),
);
await server.stop();
console.log(`Wrote the fixtures of version ${version} to ${outputDirectory}`);
