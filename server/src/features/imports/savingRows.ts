import { randomUUID } from 'node:crypto';
import {
  blankCandidate,
  blankClient,
  blankContact,
  getCompanyKey,
  type SheetChoices,
  type SheetType,
} from '@deskhand/core';
import { v7 as uuidv7 } from 'uuid';
import type { ImportedRecord } from '../../db/tables/imports';
import type { AcceptedRow } from '../../sheets/types';
import type { RecordRow } from '../records/lookup';
import type { NewRecord } from '../records/recordRepository';
import type { Batch, Outcome } from './batches';
import { findMissingFields } from './missingFields';
import { addImportNotes, noteBodies } from './importNotes';
import { getRepository } from './repositories';
import { findSamePerson } from './matching';

type Type = ImportedRecord['type'];

type Rules = {
  duplicates: SheetChoices['duplicates'];
  clientIds: Map<string, string>;
};

type SaveRow = (
  batch: Batch,
  row: AcceptedRow,
  rules: Rules,
) => Promise<Outcome>;

/** The import as a whole goes into Activity, so its records bury nobody's work there. */
async function create<Kind extends Type>(
  { tx, records }: Batch,
  type: Kind,
  fields: NewRecord<Kind>,
  notes: string[],
): Promise<RecordRow> {
  const record = await getRepository(type).createUnlogged(tx, {
    ...fields,
    // Time-ordered ids keep a batch's rows on the same index pages.
    id: uuidv7(),
  });
  const noteIds = await addImportNotes(tx, type, record, notes);
  records.push({ type, id: record.id, noteIds });
  return record;
}

async function fill(
  { tx, records }: Batch,
  type: Type,
  known: RecordRow<Type>,
  offered: object,
  note: string,
): Promise<Outcome> {
  const missingFields = findMissingFields(known, offered);
  const fields = Object.keys(missingFields);
  const held = note ? await tx.list('notes', { recordId: known.id }) : [];
  const notes = noteBodies(note).filter(
    body => !held.some(other => other.body === body),
  );
  if (fields.length + notes.length === 0) {
    return 'skipped';
  }
  const repository = getRepository(type);
  const activityId = randomUUID();
  const record = await repository.edit(tx, known, missingFields, {
    id: activityId,
  });
  const noteIds = await addImportNotes(tx, type, record, notes);
  if ('noteCount' in record && notes.length > 0) {
    await repository.change(tx, record, {
      noteCount: record.noteCount + notes.length,
    });
  }
  records.push({ type, id: known.id, noteIds, filled: { fields, activityId } });
  return 'updated';
}

async function findClient(
  { tx }: Batch,
  name: string,
  { clientIds }: Rules,
): Promise<RecordRow<'client'> | undefined> {
  const client = await tx.find(
    'clients',
    clientIds.get(getCompanyKey(name)) ?? '',
  );
  return client?.deletedAt ? undefined : client;
}

async function createClient(
  batch: Batch,
  fields: NewRecord<'client'>,
  note: string,
  { clientIds }: Rules,
): Promise<RecordRow> {
  const client = await create(batch, 'client', fields, noteBodies(note));
  clientIds.set(getCompanyKey(fields.name), client.id);
  return client;
}

export const saveRow: Record<SheetType, SaveRow> = {
  async candidates(batch, row, { duplicates }) {
    const { company: employer = null, ...given } = row.fields;
    const fields = { ...blankCandidate, ...given, employer };
    const known = await findSamePerson(batch.tx, 'candidates', row);
    if (known && duplicates !== 'add') {
      return duplicates === 'skip'
        ? 'skipped'
        : fill(batch, 'candidate', known, fields, row.note);
    }
    const notes = noteBodies(row.note);
    await create(
      batch,
      'candidate',
      { ...fields, noteCount: notes.length },
      notes,
    );
    return 'created';
  },

  async contacts(batch, row, rules) {
    const {
      company = '',
      title: position = null,
      otherEmails = [],
      otherPhones = [],
      ...given
    } = row.fields;
    const fields = { ...blankContact, ...given, position };
    // A contact has room for one email and one phone.
    const note = [row.note, ...otherEmails, ...otherPhones].join('\n');
    const known = await findSamePerson(batch.tx, 'contacts', row);
    if (known && rules.duplicates !== 'add') {
      return rules.duplicates === 'skip'
        ? 'skipped'
        : fill(batch, 'contact', known, fields, note);
    }
    const client =
      (await findClient(batch, company, rules)) ??
      (await createClient(
        batch,
        { ...blankClient, name: company, ownerId: given.ownerId },
        '',
        rules,
      ));
    await create(
      batch,
      'contact',
      { ...fields, clientId: client.id },
      noteBodies(note),
    );
    return 'created';
  },

  async clients(batch, { name, note, fields: given }, rules) {
    const { website = null, industry = null, ownerId } = given;
    const fields = { name, website, industry, ownerId };
    const known = await findClient(batch, name, rules);
    if (known && rules.duplicates !== 'add') {
      return rules.duplicates === 'skip'
        ? 'skipped'
        : fill(batch, 'client', known, fields, note);
    }
    await createClient(batch, fields, note, rules);
    return 'created';
  },
};
