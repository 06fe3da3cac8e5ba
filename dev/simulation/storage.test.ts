import { describe, expect, test, vi } from 'vitest';
import {
  recentSearchesChanged,
  recordsReceived,
  resumeFetched,
} from '../../app/src/redux/slice/cacheSlice';
import { draftChanged } from '../../app/src/redux/slice/outboxSlice';
import { addRecruiter } from '../support';
import { waitUntil } from './phone';
import { phonesForFile } from './testing';

const { server, openPhone, phoneWithCandidate } = await phonesForFile();

async function phoneWithUnsentNote() {
  const opened = await phoneWithCandidate();
  opened.phone.network.signal = 'none';
  await opened.writeNote('Wants a call on Friday');
  return opened;
}

const storedText = phone => [...phone.storage.rows.values()].join();
const keyEnding = (phone, end) =>
  [...phone.storage.rows.keys()].find(key => key.endsWith(end));

describe('unsent work', () => {
  test('is on the device by the time it is called saved', async () => {
    const { phone, notesOnServer } = await phoneWithUnsentNote();
    await phone.restart();
    await phone.drain();
    expect(await notesOnServer()).toEqual(['Wants a call on Friday']);
  });

  test('is refused aloud, and never sent, when it cannot be stored', async () => {
    const { phone, writeNote, notesOnServer } = await phoneWithCandidate();
    phone.storage.failing = 'writes';
    expect(await writeNote('No room')).toMatchObject({
      status: 'refused',
      problem: { code: 'not_stored' },
    });
    expect(phone.view.note).toEqual({});
    await phone.drain();
    expect(await notesOnServer()).toEqual([]);
  });

  test('is not written over when it cannot be read', async () => {
    const { phone } = await phoneWithUnsentNote();
    await phone.syncEngine.close('nothing');
    phone.storage.failing = 'reads';
    await expect(phone.start()).rejects.toThrow('reads are failing');
    phone.storage.failing = undefined;
    await phone.start();
    expect(phone.state.outbox.commands).toHaveLength(1);
  });

  test('is not written over when it cannot be parsed', async () => {
    const { phone } = await phoneWithUnsentNote();
    await phone.syncEngine.close('nothing');
    const key = keyEnding(phone, 'outbox/commands/0');
    phone.storage.rows.set(key, phone.storage.rows.get(key).slice(0, -1));
    const damaged = storedText(phone);
    await expect(phone.start()).rejects.toThrow(SyntaxError);
    expect(storedText(phone)).toBe(damaged);
  });

  test('is not written over while a slow read is under way', async () => {
    const { phone } = await phoneWithUnsentNote();
    await phone.syncEngine.close('nothing');
    // Longer, over its two reads, than the 5 s after which redux-persist gives up by default.
    phone.storage.readDelayMs = 2_600;
    await phone.start();
    expect(phone.state.outbox.commands).toHaveLength(1);
  });

  test('is kept in rows that Android can read, whatever its size', async () => {
    const { phone } = await phoneWithCandidate();
    const value = '😀a'.repeat(600_000);
    phone.syncEngine.store.dispatch(draftChanged({ name: 'long', value }));
    await phone.syncEngine.store.saveOutbox();
    await phone.restart();
    expect(phone.state.outbox.drafts.long === value).toBe(true);
    const sizes = [...phone.storage.rows.values()].map(row =>
      Buffer.byteLength(row),
    );
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test("is taken over from a closed tab, with that tab's records", async () => {
    const { phone, id, notesOnServer } = await phoneWithUnsentNote();
    await phone.syncEngine.close('nothing');
    const { rows } = phone.storage;
    for (const [key, row] of [...rows]) {
      rows.delete(key);
      rows.set(key.replace('|0|', '|1|'), row);
    }
    await phone.start();
    await phone.restart();
    expect(phone.view.candidate).toHaveProperty(id);
    expect([...rows.keys()].join()).not.toContain('|1|');
    await phone.drain();
    expect(await notesOnServer()).toHaveLength(1);
  });
});

describe('resume text', () => {
  async function cacheResume(phone, candidate, text) {
    const { store, receive } = phone.syncEngine;
    receive(candidate);
    store.dispatch(
      resumeFetched({
        candidateId: candidate.id,
        fileId: 'file',
        text,
        packedWords: '',
      }),
    );
    await store.saveCache();
  }

  function receiveDeletion(phone, { id, version }) {
    phone.syncEngine.store.dispatch(
      recordsReceived({
        changes: [
          { type: 'candidate', id, version: version + 1, record: null },
        ],
      }),
    );
  }

  async function createPhoneWithResume() {
    const { phone, id } = await phoneWithCandidate();
    phone.network.signal = 'none';
    const candidate = phone.state.cache.candidate[id];
    await cacheResume(phone, candidate, 'Payroll clerk');
    return { phone, candidate };
  }

  test('survives a restart', async () => {
    const { phone, candidate } = await createPhoneWithResume();
    await cacheResume(phone, { ...candidate, id: 'other' }, 'Auditor');
    const { resumes } = phone.state.cache;
    await phone.restart();
    await phone.syncEngine.store.loadResumes();
    expect(Object.keys(resumes)).toHaveLength(2);
    expect(phone.state.cache.resumes).toEqual(resumes);
  });

  test('is not rewritten when another shard changes', async () => {
    const { phone, candidate } = await createPhoneWithResume();
    const setMany = vi.spyOn(phone.storage, 'setMany');
    await cacheResume(phone, { ...candidate, id: 'other' }, 'Auditor');
    const writtenText = JSON.stringify(setMany.mock.calls);
    expect(writtenText).toContain('Auditor');
    expect(writtenText).not.toContain('Payroll clerk');
  });

  test('does not delay opening the store', async () => {
    const { phone } = await createPhoneWithResume();
    await phone.restart();
    expect(phone.state.cache.resumes).toEqual({});
  });

  test('survives a cache write that is requested before it has loaded', async () => {
    const { phone, candidate } = await createPhoneWithResume();
    await phone.restart();
    phone.syncEngine.store.dispatch(recentSearchesChanged(['kotlin']));
    await phone.syncEngine.store.saveCache();
    await phone.restart();
    await phone.syncEngine.store.loadResumes();
    expect(phone.state.cache.resumes).toHaveProperty(candidate.id);
  });

  test('is erased when its candidate is deleted before it has loaded', async () => {
    const { phone, candidate } = await createPhoneWithResume();
    await phone.restart();
    receiveDeletion(phone, candidate);
    await phone.syncEngine.store.saveCache();
    expect(storedText(phone)).not.toContain('Payroll clerk');
  });

  test('is erased from storage when its candidate is deleted', async () => {
    const { phone, candidate } = await createPhoneWithResume();
    receiveDeletion(phone, candidate);
    await phone.syncEngine.store.saveCache();
    expect(storedText(phone)).not.toContain('Payroll clerk');
  });
});

describe('the end of a session', () => {
  test('by a 401 leaves only the unsent work, and only for its author', async () => {
    const { phone, notesOnServer } = await phoneWithUnsentNote();
    phone.syncEngine.store.dispatch(recentSearchesChanged(['kotlin']));
    await phone.syncEngine.close('records');
    expect(storedText(phone)).not.toMatch(/Amara|kotlin|North Staffing/);

    const teammate = await openPhone(await addRecruiter(server, phone.user));
    phone.storage.rows.forEach((row, key) =>
      teammate.storage.rows.set(key, row),
    );
    await teammate.restart();
    expect(teammate.state.outbox.commands).toEqual([]);

    await phone.start();
    await phone.drain();
    expect(await notesOnServer()).toHaveLength(1);
  });

  test('by signing out leaves nothing', async () => {
    const { phone } = await phoneWithUnsentNote();
    await phone.syncEngine.close('everything');
    expect(phone.storage.rows.size).toBe(0);
  });
});

test("an offline start has the agency's details as they were last heard", async () => {
  const { phone } = await phoneWithCandidate();
  await phone.client.call('updateAgency', { body: { name: 'South Staffing' } });
  await waitUntil(() => phone.state.account.agency.name === 'South Staffing');
  phone.network.signal = 'none';
  await phone.syncEngine.close('nothing');
  await phone.start();
  expect(phone.state.account.agency.name).toBe('South Staffing');
});
