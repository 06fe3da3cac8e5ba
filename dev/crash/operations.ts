import { randomUUID } from 'node:crypto';
import { writeHeaders, type Application } from '@deskhand/core';
import { findBytes } from '../../server/src/files/fileStore';
import { receiptFor } from '../../server/src/http/receipts';
import { deliverMail, type User } from '../support';
import type { Inspector } from './inspector';

/** The HTTP client and the SMTP port of the running server. */
export type Connection = { user: User; inboundPort: number };

/** Occurrences of each effect of an operation: all 1 if it committed, all 0 if not. */
export type EffectCounts = Record<string, number>;

export type Operation = {
  kind: 'move' | 'edit' | 'create' | 'upload' | 'mail';
  /** Resolves when the server acknowledges. Idempotent, so it can be retried. */
  send(connection: Connection): Promise<unknown>;
  countPermanentEffects(inspector: Inspector): Promise<EffectCounts>;
  /** Effects that the next operation on the same record overwrites. */
  countMutableEffects?(inspector: Inspector): Promise<EffectCounts>;
};

const fileSizeBytes = 100_000;

/** A unique single-token string, usable as a search term and an idempotency key. */
const createMarker = (): string => `m${randomUUID().replaceAll('-', '')}`;

const createFileContent = (marker: string): Buffer =>
  Buffer.alloc(fileSizeBytes, marker);

const createKeyHeader = (key: string): Record<string, string> => ({
  [writeHeaders.key]: key,
});

async function countReceipts(
  { db, user }: Inspector,
  key: string,
): Promise<number> {
  const { id } = receiptFor(user.member.authUserId ?? '', key, null);
  return (await db.list('receipts', { id })).length;
}

async function countSearchResults(
  { user }: Inspector,
  q: string,
): Promise<number> {
  return (await user.call('search', { query: { q } })).total;
}

async function countFileEffects(
  { db, files }: Inspector,
  name: string,
): Promise<EffectCounts> {
  const rows = await db.list('files', { name });
  const content = rows[0] && (await findBytes(files, rows[0].storageKey));
  return {
    fileRow: rows.length,
    fileContent: content?.equals(createFileContent(name)) ? 1 : 0,
  };
}

export function createMoveOperation(
  { id }: Application,
  stageId: string,
): Operation {
  const moveId = randomUUID();
  return {
    kind: 'move',
    send: ({ user }) =>
      user.call(
        'moveApplication',
        { params: { id }, body: { stageId, moveId } },
        createKeyHeader(moveId),
      ),
    countPermanentEffects: async inspector => ({
      activity: (await inspector.db.list('activities', { id: moveId })).length,
      receipt: await countReceipts(inspector, moveId),
    }),
    countMutableEffects: async ({ db }) => ({
      application: (await db.list('applications', { id, stageId, moveId }))
        .length,
    }),
  };
}

export function createEditOperation({
  id: applicationId,
  candidateId: id,
}: Application): Operation {
  const title = createMarker();
  return {
    kind: 'edit',
    send: ({ user }) =>
      user.call(
        'updateCandidate',
        { params: { id }, body: { title } },
        createKeyHeader(title),
      ),
    countPermanentEffects: async inspector => ({
      receipt: await countReceipts(inspector, title),
    }),
    async countMutableEffects(inspector) {
      const { db } = inspector;
      const application = await db.find('applications', applicationId);
      return {
        candidate: (await db.list('candidates', { id, title })).length,
        application: application?.candidate.title === title ? 1 : 0,
        searchResult: await countSearchResults(inspector, title),
      };
    },
  };
}

export function createCandidateOperation(): Operation {
  const id = randomUUID();
  const marker = createMarker();
  const body = { id, lastName: marker, email: `${marker}@example.com` };
  return {
    kind: 'create',
    send: ({ user }) =>
      user.call('createCandidate', { body }, createKeyHeader(marker)),
    async countPermanentEffects(inspector) {
      const { db } = inspector;
      const activities = await db.list('activities', {
        recordType: 'candidate',
        recordId: id,
      });
      return {
        candidate: (await db.list('candidates', { id })).length,
        activity: activities.length,
        receipt: await countReceipts(inspector, marker),
        searchResult: await countSearchResults(inspector, marker),
      };
    },
  };
}

export function createUploadOperation(): Operation {
  const name = createMarker();
  return {
    kind: 'upload',
    send: ({ user }) =>
      user.upload(
        'uploadFile',
        name,
        createFileContent(name),
        createKeyHeader(name),
      ),
    countPermanentEffects: async inspector => ({
      ...(await countFileEffects(inspector, name)),
      receipt: await countReceipts(inspector, name),
    }),
  };
}

export function createMailOperation(): Operation {
  const subject = createMarker();
  // Fixed headers and MIME boundary make a retry byte-identical, as a relay's would be.
  const headers = {
    subject,
    messageId: `<${subject}@example.com>`,
    date: new Date(),
    baseBoundary: subject,
  };
  return {
    kind: 'mail',
    send: connection =>
      deliverMail(connection, connection.user.agency.inboundAddress, {
        ...headers,
        attachments: [
          { filename: subject, content: createFileContent(subject) },
        ],
      }),
    async countPermanentEffects(inspector) {
      const { db } = inspector;
      const emails = await db.list('emails', { subject });
      const id = emails[0]?.id ?? '';
      return {
        ...(await countFileEffects(inspector, subject)),
        email: emails.length,
        thread: (await db.list('threads', { subject })).length,
        activity: (await db.list('activities', { id })).length,
      };
    },
  };
}
