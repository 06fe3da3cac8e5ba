import { addSampleAgency, type SampleAgency } from '../sample/sampleAgency';
import { pick } from '../sample/sampleCandidate';
import { sampleCsv } from '../sample/sampleMaintenanceData';
import { foundAgency, stageId, type TestServer, type User } from '../support';

export type SceneFixtures = {
  sample: SampleAgency;
  emptyAgencyManager: User;
  pathParams: Record<string, string | null | undefined>;
};

async function createFailedThread(
  server: TestServer,
  author: User,
): Promise<string> {
  const to = 'accounts@oakmere.example.com';
  server.mailbox.faults.set(to, '550 5.1.1 No such user');
  const { threadId } = await author.call('sendEmail', {
    body: {
      to,
      subject: 'Terms of business',
      bodyText: 'Hello,\n\nCould you confirm our terms for the spring roles?',
    },
  });
  return threadId;
}

/** Seeds `server` with the sample agency and an empty one, and collects the ids that scene paths use. */
export async function createSceneFixtures(
  server: TestServer,
): Promise<SceneFixtures> {
  const sample = await addSampleAgency(server);
  const { manager, team, jobs, candidates } = sample;
  // Sent by a recruiter, because its author sees a failure toast on every screen.
  const failedThreadId = await createFailedThread(server, pick(team, 1));
  await server.tasks.settle();

  const params = { id: jobs[0]?.id ?? '' };
  const candidate = candidates.find(({ firstName }) => firstName === 'Amara');
  const placedStageId = await stageId(manager, 'Placed');
  const { items: cards } = await manager.call('getPipeline', { params });
  const { contacts } = await manager.call('getClientActivity', { params });
  const { items: threads } = await manager.call('listThreads');
  const { items: imports } = await manager.call('listImports');
  const { items: newResumes } = await manager.call('listNewResumes');
  const { items: duplicates } = await manager.call('listDuplicates');
  const { items: triggers } = await manager.call('listTriggers');
  const csvFile = await manager.upload('uploadFile', 'list.csv', sampleCsv);

  return {
    sample,
    emptyAgencyManager: await foundAgency(server, { name: 'Harbour Talent' }),
    pathParams: {
      jobId: params.id,
      singleOpeningJobId: jobs[1]?.id,
      draftJobId: jobs.at(-1)?.id,
      clientId: jobs[0]?.clientId,
      contactId: contacts[0]?.id,
      candidateId: candidate?.id,
      conflictCandidateId: candidates.find(
        ({ firstName }) => firstName === 'Paula',
      )?.id,
      resumeFileId: candidate?.resumeFileId,
      cardId: cards.find(card => card.candidateId === candidate?.id)?.id,
      placedCardId: cards.find(card => card.stageId === placedStageId)?.id,
      appliedStageId: await stageId(manager, 'Applied'),
      resumeThreadId: threads.find(({ subject }) =>
        /^Applying.*Java/.test(subject),
      )?.id,
      contactThreadId: threads.find(({ subject }) =>
        /^Interview slots/.test(subject),
      )?.id,
      failedThreadId,
      newResumeFileId: newResumes[0]?.id,
      resumeEmailId: newResumes[0]?.emailId,
      originalId: duplicates[0]?.candidate.id,
      duplicateId: duplicates[0]?.other.id,
      triggerId: triggers[0]?.id,
      templateId: triggers[0]?.templateId,
      importId: imports[0]?.id,
      csvFileId: csvFile.id,
      feedToken: manager.agency.feedToken,
    },
  };
}
