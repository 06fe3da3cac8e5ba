import {
  daysToRestore,
  settleEdit,
  type FieldErrors,
  type RecordType,
} from '@deskhand/core';
import type { NewRow, WriteTx } from '../../db/writeTx';
import { notFound, refuseIfAny } from '../../errors';
import { logActivity, type NewActivity } from './activityLog';
import { getActiveMember } from '../members/service';
import { refreshNotes } from './recordNotes';
import { indexRecord } from './searchIndex';
import { addDeletion, removeDeletion, restoreCutoff } from './deletions';
import {
  getHeldRecord,
  getRecord,
  refuseIfMerged,
  tableOf,
  type RecordRow,
} from './lookup';

type Bookkeeping =
  'ownerId' | 'createdAt' | 'updatedAt' | 'deletedAt' | 'stamps' | 'clientName';

export type NewRecord<Type extends RecordType> = Omit<
  NewRow<`${Type}s`>,
  Bookkeeping
> & { ownerId?: string };
export type Edited<Type extends RecordType> = RecordRow<Type> & {
  overwritten: string[];
};

type Rules<Row> = {
  /** Rules across fields, checked on the record as it would be saved. */
  check?(record: Row): FieldErrors;
  /** Fields that follow from the others, such as the client's name from its id. */
  derive?(tx: WriteTx, changes: Partial<Row>): Promise<Partial<Row>>;
  /** Updates dependent rows. Runs after every create, edit, delete and restore. */
  afterSave?(tx: WriteTx, record: Row, before: Row | undefined): Promise<void>;
};

/** Saves a candidate, contact, client or job together with its Activity and search index entry. */
export class RecordRepository<Type extends RecordType> {
  readonly #type: Type;
  readonly #rules: Rules<RecordRow<Type>>;

  constructor(type: Type, rules: Rules<RecordRow<Type>>) {
    this.#type = type;
    this.#rules = rules;
  }

  async create(
    tx: WriteTx,
    fields: NewRecord<Type>,
    entry: Partial<NewActivity> = {},
  ): Promise<RecordRow<Type>> {
    const record = await this.createUnlogged(tx, fields);
    await this.#log(tx, record, { kind: 'record_created', ...entry });
    return record;
  }

  /** For one of many records that share a single Activity. */
  async createUnlogged(
    tx: WriteTx,
    fields: NewRecord<Type>,
  ): Promise<RecordRow<Type>> {
    const owner = await getActiveMember(
      tx,
      fields.ownerId ?? tx.memberId ?? '',
    );
    const { at } = tx.edit;
    const given = {
      ...fields,
      ownerId: owner.id,
      createdAt: at,
      updatedAt: at,
      deletedAt: null,
      stamps: {},
    } as unknown as RecordRow<Type>;
    refuseIfAny(this.#rules.check?.(given) ?? {});
    const row = { ...given, ...(await this.#rules.derive?.(tx, given)) };
    const record = (await tx.insert(
      tableOf(this.#type),
      row,
    )) as RecordRow<Type>;
    await this.#saved(tx, record, undefined);
    return record;
  }

  /** A person's edit: each field is applied unless a teammate changed it later. */
  async edit(
    tx: WriteTx,
    before: RecordRow<Type>,
    patch: Partial<RecordRow<Type>>,
    entry: Partial<NewActivity> = {},
  ): Promise<Edited<Type>> {
    const { changes, stamps, overwritten } = settleEdit(before, patch, tx.edit);
    refuseIfAny(this.#rules.check?.({ ...before, ...changes }) ?? {});
    if (changes.ownerId) {
      await getActiveMember(tx, changes.ownerId);
    }
    const applied = {
      ...changes,
      ...(await this.#rules.derive?.(tx, changes)),
    };
    const history = Object.entries(applied).map(([field, to]) => ({
      field,
      from: before[field as keyof RecordRow<Type>],
      to,
    }));
    const updatedAt =
      history.length > 0 && tx.edit.at > before.updatedAt
        ? tx.edit.at
        : before.updatedAt;
    const record = await this.change(tx, before, {
      ...applied,
      stamps,
      updatedAt,
    });
    if (history.length > 0) {
      await this.#log(tx, record, {
        kind: 'record_updated',
        detail: { changes: history },
        ...entry,
      });
    }
    return { ...record, overwritten };
  }

  /** A change that follows from another one, so it has no Activity and loses to nothing. */
  async change(
    tx: WriteTx,
    before: RecordRow<Type>,
    changes: Partial<RecordRow<Type>>,
  ): Promise<RecordRow<Type>> {
    const record = (await tx.update(
      tableOf(this.#type),
      before,
      changes,
    )) as RecordRow<Type>;
    await this.#saved(tx, record, before);
    return record;
  }

  async delete(
    tx: WriteTx,
    id: string,
    withClientId: string | null = null,
  ): Promise<RecordRow<Type>> {
    const before = await getRecord(tx, this.#type, id);
    refuseIfMerged(before, id);
    await addDeletion(tx, {
      recordType: this.#type,
      recordId: id,
      withClientId,
    });
    return this.#setDeletedAt(tx, before, tx.now);
  }

  async restore(tx: WriteTx, id: string): Promise<RecordRow<Type>> {
    const before = await getHeldRecord(tx, this.#type, id);
    if (!before.deletedAt) {
      return before;
    }
    if (before.deletedAt <= restoreCutoff(tx.now)) {
      throw notFound(`Records can only be restored for ${daysToRestore} days.`);
    }
    await removeDeletion(tx, this.#type, before.id);
    return this.#setDeletedAt(tx, before, null);
  }

  async #setDeletedAt(
    tx: WriteTx,
    before: RecordRow<Type>,
    deletedAt: string | null,
  ): Promise<RecordRow<Type>> {
    const record = await this.change(tx, before, { deletedAt } as Partial<
      RecordRow<Type>
    >);
    await this.#log(tx, record, {
      kind: deletedAt ? 'record_deleted' : 'record_restored',
    });
    return record;
  }

  async #saved(
    tx: WriteTx,
    record: RecordRow<Type>,
    before: RecordRow<Type> | undefined,
  ): Promise<void> {
    await this.#rules.afterSave?.(tx, record, before);
    await refreshNotes(tx, record, before);
    await indexRecord(tx, this.#type, record, before);
  }

  #log(
    tx: WriteTx,
    { id }: RecordRow<Type>,
    entry: Partial<NewActivity> & Pick<NewActivity, 'kind'>,
  ): Promise<unknown> {
    const jobId = this.#type === 'job' ? id : null;
    return logActivity(tx, {
      recordType: this.#type,
      recordId: id,
      jobId,
      ...entry,
    });
  }
}
