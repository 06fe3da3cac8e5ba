import { describe, expect, test } from 'vitest';
import { wordFile } from '../../../../dev/support/wordFile';
import { openDatabase } from '../../db/database';
import { write } from '../../db/write';
import {
  addCandidate,
  addCard,
  addClient,
  addOpenJob,
  addRecruiter,
  foundAgency,
  serverForFile,
  stageId,
} from '../../testing';
import { listSearchMatches } from './service';

const server = await serverForFile();
const inMemory = await serverForFile({}, { database: await openDatabase() });

const names = async (user, query) =>
  (await user.call('search', { query })).items.map(row => row.name);
const named = (firstName, fields) => ({ firstName, lastName: '', ...fields });

describe('results', () => {
  test('carry what a row shows', async () => {
    const maya = await foundAgency(server);
    const shown = {
      title: 'Auditor',
      location: 'Hull',
      email: 'a@mail.test',
      skills: ['IFRS'],
      tags: ['Hot'],
    };
    const { id, createdAt } = await addCandidate(maya, {
      ...shown,
      employer: 'Norvale',
    });
    expect(await maya.call('search', { query: { q: 'ifrs' } })).toEqual({
      items: [
        {
          ...shown,
          type: 'candidate',
          id,
          name: 'Amara Osei',
          company: 'Norvale',
          lastActivityAt: createdAt,
          matchingLine: null,
        },
      ],
      nextCursor: null,
      total: 1,
    });
  });

  test('put whole names first, then fields, partial names and long text, across pages', async () => {
    const maya = await foundAgency(server);
    await addCandidate(maya, named('Ruby'));
    await addCandidate(maya, named('Ade', { skills: ['Ruby'] }));
    await addCandidate(maya, named('Bo', { title: 'Ruby Developer' }));
    await addCandidate(maya, named('Rubylyn'));
    await addOpenJob(maya, {
      title: 'Lead',
      description: 'A small team.\nYou will write Ruby daily.',
    });

    const rows = [];
    let cursor;
    do {
      const page = await maya.call('search', {
        query: { q: 'ruby', limit: 2, cursor },
      });
      expect(page.total).toBe(5);
      rows.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(rows.map(row => row.name)).toEqual([
      'Ruby',
      'Bo',
      'Ade',
      'Rubylyn',
      'Lead',
    ]);
    expect(rows.at(-1).matchingLine).toBe('You will write Ruby daily.');
  });

  test('follow the latest activity, which late offline work does not set back', async () => {
    const maya = await foundAgency(server);
    const job = await addOpenJob(maya);
    const card = await addCard(maya, job.id, named('Moved'));
    await addCandidate(maya, named('Newer'));
    server.clock.advance(60_000);
    await maya.call('moveApplication', {
      params: { id: card.id },
      body: { stageId: await stageId(maya, 'Offer') },
    });
    await maya.call(
      'updateCandidate',
      { params: { id: card.candidateId }, body: { title: 'Clerk' } },
      { 'Edit-Age-Ms': '900000' },
    );
    expect(await names(maya, { type: 'candidates' })).toEqual([
      'Moved',
      'Newer',
    ]);
  });

  test('are filtered by type, owner, tag and job', async () => {
    const maya = await foundAgency(server);
    const tom = await addRecruiter(server, maya);
    const job = await addOpenJob(maya, { title: 'Tax Lead' });
    await addCard(
      maya,
      job.id,
      named('Carded', { skills: ['Tax'], tags: ['Top pick'] }),
    );
    await addCandidate(tom, named('Owned', { skills: ['Tax'], tags: ['Top'] }));

    expect(await names(maya, { q: 'tax', type: 'jobs' })).toEqual(['Tax Lead']);
    expect(await names(maya, { q: 'tax', ownerId: tom.member.id })).toEqual([
      'Owned',
    ]);
    expect(await names(maya, { tag: 'TOP' })).toEqual(['Owned']);
    expect(await names(maya, { jobId: job.id })).toEqual(['Carded']);
    expect(await names(maya, { q: 'tax', jobId: job.id })).toEqual(['Carded']);
    expect(await names(maya, { q: 'NOT tax', jobId: job.id })).toEqual([]);
  });

  test('come from a database in memory too', async () => {
    const maya = await foundAgency(inMemory);
    await addCandidate(maya);
    expect(await names(maya, { q: 'ama' })).toEqual(['Amara Osei']);
  });

  test('can all be listed inside a write', async () => {
    const maya = await foundAgency(server);
    const { id } = await addCandidate(maya);
    await addClient(maya);
    const actor = { agencyId: maya.agency.id, memberId: null };
    expect(
      await write(server.backend, actor, tx =>
        listSearchMatches(tx, { q: 'osei' }),
      ),
    ).toEqual([{ type: 'candidate', id, tier: 'name' }]);
  });
});

describe('the index', () => {
  test('forgets old values and deleted records, and takes restored ones back', async () => {
    const maya = await foundAgency(server);
    const params = { id: (await addCandidate(maya, { title: 'Clerk' })).id };
    await maya.call('updateCandidate', {
      params,
      body: { title: 'Auditor', otherPhones: ['0161 496 0555'] },
    });
    expect(await names(maya, { q: 'clerk' })).toEqual([]);
    expect(await names(maya, { q: 'auditor 4960555' })).toEqual(['Amara Osei']);

    await maya.call('deleteCandidate', { params });
    for (const q of ['', 'auditor', 'NOT clerk']) {
      expect((await maya.call('search', { query: { q } })).total).toBe(0);
    }
    await addCandidate(maya, named('Next'));
    await maya.call('restoreCandidate', { params });
    expect(await names(maya, { q: 'auditor' })).toEqual(['Amara Osei']);
  });

  test('looks inside the current resume only, and shows the line that matched', async () => {
    const maya = await foundAgency(server);
    const params = { id: (await addCandidate(maya)).id };
    for (const line of ['Ran payroll in Sage.', 'Moved the books to Xero.']) {
      const file = await maya.upload(
        'uploadFile',
        'resume.docx',
        await wordFile(['Amara Osei', 'amara@mail.test', 'Experience', line]),
      );
      await maya.call('updateCandidate', {
        params,
        body: { resumeFileId: file.id },
      });
      await server.tasks.settle();
    }
    expect(await names(maya, { q: 'sage' })).toEqual([]);
    expect(
      (await maya.call('search', { query: { q: 'osei xero' } })).items,
    ).toMatchObject([{ matchingLine: 'Moved the books to Xero.' }]);
  });

  test("finds contacts and jobs by their client's new name", async () => {
    const maya = await foundAgency(server);
    const { id: clientId } = await addClient(maya, 'Norvale');
    await addOpenJob(maya, { clientId, title: 'Buyer' });
    await maya.call('createContact', {
      body: named('Ida', { clientId, email: 'ida@mail.test' }),
    });
    await maya.call('updateClient', {
      params: { id: clientId },
      body: { name: 'Eastmere' },
    });
    expect(await names(maya, { q: 'norvale' })).toEqual([]);
    expect((await names(maya, { q: 'company:eastmere' })).sort()).toEqual([
      'Buyer',
      'Eastmere',
      'Ida',
    ]);
  });
});

test.each([
  [{ q: '(tax' }, 'Check your brackets.'],
  [{ q: 'x'.repeat(257) }, 'Keep your search to 256 characters.'],
  [{ cursor: '9.1.1' }, "This page marker isn't valid. Load the list again."],
])('refuses bad input with a sentence (%#)', async (query, message) => {
  const { status, body } = await (
    await foundAgency(server)
  ).attempt('search', { query });
  expect([status, body.error.message]).toEqual([422, message]);
});

test('finds a word inside Japanese text', async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya, named('Taro', { location: '東京都渋谷区' }));
  await addCandidate(maya, named('Hana', { location: '京都市東山区' }));
  expect(await names(maya, { q: '東京' })).toEqual(['Taro']);
});
