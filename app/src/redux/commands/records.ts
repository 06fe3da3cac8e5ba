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
import type { CacheState, Records } from '../slice/cacheSlice';
import { copyCandidateToCards } from './cardReplays';
import type { CommandRule, CommandRules } from './rule';

type AnyRecord = Entities[RecordType];

type RecordRules = {
  create: CommandRule<`create${Capitalize<RecordType>}`>;
  update: CommandRule<`update${Capitalize<RecordType>}`>;
  delete: CommandRule<`delete${Capitalize<RecordType>}`>;
  restore: CommandRule<`restore${Capitalize<RecordType>}`>;
};

function withClientName(view: Records, fields: object): object {
  const client = 'clientId' in fields && view.client[String(fields.clientId)];
  return client ? { ...fields, clientName: client.name } : fields;
}

function heldForClient(
  view: Records,
  clientId: string,
): Entities['contact' | 'job'][] {
  return [...Object.values(view.contact), ...Object.values(view.job)].filter(
    held => held.clientId === clientId,
  );
}

/** A client's contacts and jobs go with it, and a candidate's cards with them. */
function hideDependants(view: Records, type: RecordType, id: string): void {
  const dependants = [
    ...(type === 'client' ? heldForClient(view, id) : []),
    ...(type === 'candidate'
      ? Object.values(view.application).filter(card => card.candidateId === id)
      : []),
  ];
  dependants.forEach(held => delete view[held.entity][held.id]);
}

function rulesFor(
  type: RecordType,
  blank: (agency: Agency) => object,
): RecordRules {
  const getRecordName = (view: CacheState, id = ''): string => {
    const record = view[type][id];
    return record
      ? recordName(record)
      : (view.deletedNames[id] ?? i18n.t(`sync.unnamed.${type}`));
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
        i18n.t('sync.commands.add', { name: getRecordName(view, body.id) }),
    },
    update: {
      replay(view, { params, body, at }) {
        Object.assign(view[type][params.id] ?? {}, withClientName(view, body), {
          updatedAt: at,
        });
        if (type === 'candidate') {
          copyCandidateToCards(view, params.id);
        }
        if ('name' in body && body.name) {
          for (const held of heldForClient(view, params.id)) {
            held.clientName = body.name;
          }
        }
      },
      describe: (view, { params }) =>
        i18n.t('sync.commands.edit', { name: getRecordName(view, params.id) }),
    },
    delete: {
      replay(view, { params }) {
        delete view[type][params.id];
        hideDependants(view, type, params.id);
      },
      describe: (view, { params }) =>
        i18n.t('sync.commands.delete', {
          name: getRecordName(view, params.id),
        }),
    },
    restore: {
      // The device no longer holds the record, so it returns with the server's answer.
      replay() {},
      describe: (view, { params }) =>
        i18n.t('records.restore', { name: getRecordName(view, params.id) }),
      whenRefused: (view, { params }) =>
        i18n.t('records.restoreFailed', {
          name: getRecordName(view, params.id),
        }),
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
  restoreCandidate: candidate.restore,
  createClient: client.create,
  updateClient: client.update,
  deleteClient: client.delete,
  restoreClient: client.restore,
  createContact: contact.create,
  updateContact: contact.update,
  deleteContact: contact.delete,
  restoreContact: contact.restore,
  createJob: job.create,
  updateJob: job.update,
  deleteJob: job.delete,
  restoreJob: job.restore,
};
