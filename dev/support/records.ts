import type {
  Application,
  Candidate,
  Client,
  Job,
  RequestOf,
} from '@deskhand/core';
import { freshEmail } from './accounts';
import type { ApiClient } from './apiClient';

type CandidateFields = RequestOf<'createCandidate'>['body'];
type JobFields = Partial<RequestOf<'createJob'>['body']>;

export function addCandidate(
  user: ApiClient,
  fields: CandidateFields = {},
): Promise<Candidate> {
  return user.call('createCandidate', {
    body: {
      firstName: 'Amara',
      lastName: 'Osei',
      email: freshEmail(),
      ...fields,
    },
  });
}

export function addClient(
  user: ApiClient,
  name = 'Larkfield Pay',
): Promise<Client> {
  return user.call('createClient', { body: { name } });
}

export async function addOpenJob(
  user: ApiClient,
  fields: JobFields = {},
): Promise<Job> {
  const clientId = fields.clientId ?? (await addClient(user)).id;
  const { id } = await user.call('createJob', {
    body: {
      title: 'Senior Java Developer',
      location: 'Leeds',
      ...fields,
      clientId,
    },
  });
  return user.call('changeJobStatus', {
    params: { id },
    body: { status: 'open' },
  });
}

/** A new candidate in the job's first stage. */
export async function addCard(
  user: ApiClient,
  jobId: string,
  fields?: CandidateFields,
): Promise<Application> {
  const { id: candidateId } = await addCandidate(user, fields);
  return user.call('createApplication', { body: { jobId, candidateId } });
}

export async function stageId(user: ApiClient, name: string): Promise<string> {
  const stage = (await user.call('listStages')).items.find(
    item => item.name === name,
  );
  if (!stage) {
    throw new Error(`No stage is called ${name}`);
  }
  return stage.id;
}
