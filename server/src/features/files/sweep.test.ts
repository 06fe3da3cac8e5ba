import { expect, test } from 'vitest';
import { dayMs } from '../../clock';
import { write } from '../../db/write';
import {
  addCandidate,
  addMail,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

test('an upload that nothing names is removed after 30 days, with its bytes', async () => {
  const maya = await foundAgency(server);
  const upload = name => maya.upload('uploadFile', name, Buffer.from(name));
  const unused = await upload('unused');
  const earlier = await upload('earlier resume');
  const current = await upload('current resume');
  await maya.call('updateCandidate', {
    params: await addCandidate(maya, { resumeFileId: earlier.id }),
    body: { resumeFileId: current.id },
  });
  const waiting = await upload('waiting in New resumes');
  await maya.call('restoreNewResume', { params: waiting, body: {} });
  const attached = await upload('attached to a message');
  const mail = await addMail(server, maya);
  await write(
    server.backend,
    { agencyId: maya.agency.id, memberId: null },
    tx => tx.update('emails', mail, { attachmentIds: [attached.id] }),
  );

  server.clock.advance(16 * dayMs);
  const recent = await upload('recent');
  await server.tasks.settle();
  server.clock.advance(16 * dayMs);
  await server.tasks.settle();

  for (const params of [earlier, current, waiting, attached, recent]) {
    expect(
      (await maya.attempt('downloadFile', { params })).status,
      params.name,
    ).toBe(200);
  }
  expect((await maya.attempt('downloadFile', { params: unused })).status).toBe(
    404,
  );
  await expect(server.backend.files.read(unused.storageKey)).rejects.toThrow();
});
