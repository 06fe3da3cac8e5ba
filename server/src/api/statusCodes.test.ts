// Black-box tests of the built command. Paths are literals, so that renaming a route fails a test.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  ApiClient,
  createTestDatabase,
  fileForm,
  foundAgency,
  freshEmail,
  stageId,
  startServerProcess,
} from '../testing';
import { withTerminal } from '../testing/commands';

const megabyte = 1024 * 1024;
const DATA_DIR = mkdtempSync(join(tmpdir(), 'deskhand-'));
const server = withTerminal(
  await startServerProcess({
    DATA_DIR,
    DATABASE_URL: await createTestDatabase(),
  }),
);
afterAll(async () => {
  await server.stop();
  rmSync(DATA_DIR, { recursive: true });
});
const manager = await foundAgency(server);

const uploadFile = content =>
  manager.send('POST', '/files', fileForm('file.bin', content));

async function moveApplication(id, stageName) {
  const { body } = await manager.send('POST', `/applications/${id}/move`, {
    stageId: await stageId(manager, stageName),
  });
  return body.application;
}

test("another agency's record is 404", async () => {
  const { id } = await addCandidate(await foundAgency(server));
  expect((await manager.send('GET', `/candidates/${id}`)).status).toBe(404);
});

test('a file of 50 MB is 201', async () => {
  expect((await uploadFile(Buffer.alloc(50 * megabyte))).status).toBe(201);
});

test('a file over 50 MB is 413', async () => {
  expect((await uploadFile(Buffer.alloc(50 * megabyte + 1))).status).toBe(413);
});

test('an invalid field is 422 with an entry in fields', async () => {
  expect(
    await manager.send('POST', '/candidates', { email: 'invalid' }),
  ).toMatchObject({
    status: 422,
    body: { error: { fields: { email: expect.any(String) } } },
  });
});

test("a national phone number is 409 if it duplicates one with the agency's country prefix", async () => {
  await addCandidate(manager, { phone: '+441614960555' });
  const { status } = await manager.send('POST', '/candidates', {
    firstName: 'Ada',
    phone: '0161 496 0555',
  });
  expect(status).toBe(409);
});

test("undoing another member's move is 409", async () => {
  const { id } = await addCard(manager, (await addOpenJob(manager)).id);
  await moveApplication(id, 'Interview');
  const recruiter = await addRecruiter(server, manager);
  expect(
    (await recruiter.send('POST', `/applications/${id}/undo-move`, {})).status,
  ).toBe(409);
});

test('undoing a move other than the latest is 409', async () => {
  const { id } = await addCard(manager, (await addOpenJob(manager)).id);
  const { moveId } = await moveApplication(id, 'Interview');
  await moveApplication(id, 'Offer');
  expect(
    (await manager.send('POST', `/applications/${id}/undo-move`, { moveId }))
      .status,
  ).toBe(409);
});

test('the sixth sign-in code in an hour is 429', async () => {
  const email = freshEmail();
  const statuses = [];
  for (let attempt = 0; attempt < 6; attempt += 1) {
    statuses.push(
      (await new ApiClient(server.url).send('POST', '/auth/code', { email }))
        .status,
    );
  }
  expect(statuses).toEqual([202, 202, 202, 202, 202, 429]);
});
