import {
  blankCandidate,
  blankClient,
  blankContact,
  blankJob,
  recordName,
  type Agency,
  type Entities,
  type RecordType,
} from '@deskhand/core';
import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import type { CommandRule, CommandRules } from './rule';

type AnyRecord = Entities[RecordType];

type RecordRules = {
  create: CommandRule<`create${Capitalize<RecordType>}`>;
  update: CommandRule<`update${Capitalize<RecordType>}`>;
  delete: CommandRule<`delete${Capitalize<RecordType>}`>;
};

function withClientName(view: Records, fields: object): object {
  const client = 'clientId' in fields && view.client[String(fields.clientId)];
  return client ? { ...fields, clientName: client.name } : fields;
}

function rulesFor(
  type: RecordType,
  blank: (agency: Agency) => object,
): RecordRules {
  const nameIn = (view: Records, id = ''): string => {
    const record = view[type][id];
    return record ? recordName(record) : i18n.t(`sync.unnamed.${type}`);
  };
  return {
    create: {
      replay(view, { body: { id = '', ...fields }, at, memberId, agency }) {
        const held: Record<string, AnyRecord> = view[type];
        held[id] ??= {
          ...blank(agency),
          entity: type,
          id,
          agencyId: agency.id,
          version: 0,
          ownerId: memberId,
          createdAt: at,
          updatedAt: at,
          deletedAt: null,
          ...withClientName(view, fields),
        } as AnyRecord;
      },
      describe: (view, { body }) =>
        i18n.t('sync.commands.add', { name: nameIn(view, body.id) }),
    },
    update: {
      replay(view, { params, body, at }) {
        Object.assign(view[type][params.id] ?? {}, withClientName(view, body), {
          updatedAt: at,
        });
      },
      describe: (view, { params }) =>
        i18n.t('sync.commands.edit', { name: nameIn(view, params.id) }),
    },
    delete: {
      replay(view, { params }) {
        delete view[type][params.id];
      },
      describe: (view, { params }) =>
        i18n.t('sync.commands.delete', { name: nameIn(view, params.id) }),
    },
  };
}

const candidate = rulesFor('candidate', () => ({
  ...blankCandidate,
  noteCount: 0,
}));
const client = rulesFor('client', () => blankClient);
const contact = rulesFor('contact', () => ({
  ...blankContact,
  clientName: '',
}));
const job = rulesFor('job', ({ currency }) => ({
  ...blankJob(currency),
  clientName: '',
}));

export const recordCommands: CommandRules = {
  createCandidate: candidate.create,
  updateCandidate: candidate.update,
  deleteCandidate: candidate.delete,
  createClient: client.create,
  updateClient: client.update,
  deleteClient: client.delete,
  createContact: contact.create,
  updateContact: contact.update,
  deleteContact: contact.delete,
  createJob: job.create,
  updateJob: job.update,
  deleteJob: job.delete,
};
