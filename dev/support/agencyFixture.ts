import type { Application, Candidate } from '@deskhand/core';
import { addRecruiter, foundAgency, type User } from './accounts';
import type { ApiClient } from './apiClient';
import { addMail, resumeAttachment } from './inboundMail';
import { addCandidate, addOpenJob, stageId } from './records';
import type { TestServer } from './testServer';
import { addTrigger } from './triggers';

/** Response bodies by request path. Binary bodies are base64. */
export type Responses = Record<string, unknown>;

export type AgencyFixture = {
  manager: User;
  candidate: Candidate;
  application: Application;
  responses: Responses;
};

export async function fetchResponses(
  user: ApiClient,
  paths: string[],
): Promise<Responses> {
  const responses: Responses = {};
  for (const path of paths) {
    const { status, body } = await user.send('GET', path);
    if (status !== 200) {
      throw new Error(`GET ${path} returned status ${status}, expected 200.`);
    }
    responses[path] = Buffer.isBuffer(body) ? body.toString('base64') : body;
  }
  return responses;
}

/** Creates one record of most types, for round-trip tests of stored data. */
export async function createAgencyFixture(
  server: TestServer,
): Promise<AgencyFixture> {
  const manager = await foundAgency(server);
  const recruiter = await addRecruiter(server, manager);
  const resume = await resumeAttachment('Zoë Nowak', ['zoe@example.com']);
  const file = await recruiter.upload(
    'uploadFile',
    resume.filename,
    resume.content,
  );
  const candidate = await addCandidate(recruiter, {
    firstName: 'Zoë',
    lastName: 'Nowak',
    email: 'zoe@example.com',
    skills: ['C++', '看護'],
    resumeFileId: file.id,
  });
  const job = await addOpenJob(manager, { publishToWebsite: true });
  const application = await recruiter.call('createApplication', {
    body: { jobId: job.id, candidateId: candidate.id },
  });
  const interviewStageId = await stageId(manager, 'Interview');
  await addTrigger(manager, 'stage_entered', interviewStageId);
  await recruiter.call('moveApplication', {
    params: application,
    body: { stageId: interviewStageId },
  });
  await recruiter.call('createNote', {
    body: {
      recordType: 'candidate',
      recordId: candidate.id,
      body: 'Said "yes" 🎉\nC:\\new?',
    },
  });
  await manager.call('deleteCandidate', {
    params: await addCandidate(recruiter),
  });
  // Advance past the trigger mail's Undo delay.
  server.clock.advance(60_000);
  await server.tasks.settle();
  const mail = await addMail(server, manager, {
    from: 'zoe@example.com',
    attachments: [{ filename: 'empty.txt', content: '' }, resume],
  });

  const responses = await fetchResponses(manager, [
    '/members',
    '/stages',
    '/triggers',
    '/activity',
    '/search',
    '/search?q=phlebotomy',
    '/search?q=skills:c%2B%2B',
    `/candidates/${candidate.id}`,
    `/clients/${job.clientId}`,
    `/jobs/${job.id}/pipeline`,
    `/notes?recordType=candidate&recordId=${candidate.id}`,
    '/inbox/threads',
    `/inbox/threads/${mail.threadId}`,
    `/files/${file.id}`,
  ]);
  return { manager, candidate, application, responses };
}
