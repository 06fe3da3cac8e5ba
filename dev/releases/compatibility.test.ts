import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  createEmptyStorage,
  newDataDir,
  runCli,
} from '../../server/src/testing/commands';
import { Phone } from '../simulation/phone';
import {
  ApiClient,
  createMovableClock,
  fetchResponses,
  stageId,
  startTestServer,
} from '../support';
import { fixturesDirectory, pendingChanges } from './releaseFixture';

describe.each(readdirSync(fixturesDirectory))('data of version %s', version => {
  const getFixturePath = name => join(fixturesDirectory, version, name);
  const release = JSON.parse(
    readFileSync(getFixturePath('release.json'), 'utf8'),
  );
  const { responses, candidateId, jobId } = release;

  async function startServer(storage) {
    // The fixture's session is valid only near its creation time.
    const clock = createMovableClock();
    clock.advance(Date.parse(release.createdAt) - Date.now());
    const server = { ...(await startTestServer(storage, { clock })), clock };
    onTestFinished(server.stop);
    const manager = Object.assign(
      new ApiClient(server.url, release.token),
      release.membership,
    );
    return { server, manager };
  }

  function startServerOnFixtureDatabase() {
    const DATA_DIR = newDataDir();
    cpSync(getFixturePath('files'), join(DATA_DIR, 'files'), {
      recursive: true,
    });
    writeFileSync(
      join(DATA_DIR, 'deskhand.sqlite'),
      gunzipSync(readFileSync(getFixturePath('deskhand.sqlite.gz'))),
    );
    return startServer({ DATA_DIR, DATABASE_URL: '' });
  }

  async function startOfflinePhone() {
    const { server, manager } = await startServerOnFixtureDatabase();
    const phone = new Phone(server, manager);
    for (const [key, value] of Object.entries(release.phoneStorage)) {
      phone.storage.rows.set(key.replace(release.serverUrl, server.url), value);
    }
    phone.network.signal = 'none';
    await phone.start();
    onTestFinished(() => phone.syncEngine.close('nothing'));
    return { phone, manager };
  }

  test('the database returns the recorded responses', async () => {
    const { manager } = await startServerOnFixtureDatabase();
    expect(await fetchResponses(manager, Object.keys(responses))).toMatchObject(
      responses,
    );
  });

  test('the restored backup returns the recorded responses', async () => {
    const storage = await createEmptyStorage();
    await runCli(['restore', getFixturePath('backup.tar')], storage);
    const { manager } = await startServer(storage);
    expect(await fetchResponses(manager, Object.keys(responses))).toMatchObject(
      responses,
    );
  });

  test('the phone cache is readable offline', async () => {
    const { phone } = await startOfflinePhone();
    expect(phone.view.candidate[candidateId]).toMatchObject({
      firstName: 'Zoë',
      title: pendingChanges.title,
    });
  });

  test("the phone's outbox is sent on reconnection", async () => {
    const { phone, manager } = await startOfflinePhone();
    await phone.drain();

    const candidate = await manager.call('getCandidate', {
      params: { id: candidateId },
    });
    expect(candidate.title).toBe(pendingChanges.title);
    const notes = await manager.call('listNotes', {
      query: { recordType: 'candidate', recordId: candidateId },
    });
    expect(notes.items.map(note => note.body)).toContain(
      pendingChanges.noteBody,
    );
    const pipeline = await manager.call('getPipeline', {
      params: { id: jobId },
    });
    expect(pipeline.items[0].stageId).toBe(
      await stageId(manager, pendingChanges.stageName),
    );
  });
});
