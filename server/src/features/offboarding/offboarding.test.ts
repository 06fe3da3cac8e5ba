import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import { write } from '../../db/write';
import {
  addCandidate,
  addCard,
  addMail,
  addOpenJob,
  addRecruiter,
  deliverMail,
  foundAgency,
  freshEmail,
  resumeAttachment,
  serverForFile,
  signIn,
} from '../../testing';
import { clients } from '../clients/repository';
import { queueEmail } from '../outgoing/queue';

const server = await serverForFile();
const { root } = server.backend.database;

const writeAs = ({ member }, work) =>
  write(
    server.backend,
    { agencyId: member.agencyId, memberId: member.id },
    work,
  );
const countOwnedBy = async user =>
  (await user.call('search', { query: { ownerId: user.member.id } })).total;
const addNote = (user, { id }, fields) =>
  user.call('createNote', {
    body: {
      recordType: 'candidate',
      recordId: id,
      body: 'Ring back',
      ...fields,
    },
  });
const addClients = (user, count) =>
  writeAs(user, async tx => {
    for (let index = 0; index < count; index += 1) {
      await clients.create(tx, {
        name: `Client ${index}`,
        website: null,
        industry: null,
      });
    }
  });

async function teamOfThree() {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  return { maya, tom, priya: await addRecruiter(server, maya, 'Priya Nair') };
}

describe('removing a member', () => {
  test('hands their records, deleted ones too, and open follow-ups to the chosen teammate', async () => {
    const { maya, tom, priya } = await teamOfThree();
    await addOpenJob(tom, { clientId: (await addContact(tom)).clientId });
    const candidate = await addCandidate(tom);
    const open = await addNote(tom, candidate, { dueOn: '2030-01-01' });
    const done = await addNote(tom, candidate, { dueOn: '2030-01-01' });
    await tom.call('updateNote', { params: done, body: { done: true } });
    await tom.call('deleteCandidate', { params: candidate });

    await maya.call('removeMember', {
      params: tom.member,
      query: { handOverTo: priya.member.id },
    });

    await maya.call('restoreCandidate', { params: candidate });
    expect(await countOwnedBy(priya)).toBe(4);
    const { notes } = await maya.call('getTimeline', {
      query: { recordType: 'candidate', recordId: candidate.id },
    });
    expect(notes).toMatchObject([
      { id: done.id, assigneeId: tom.member.id },
      { id: open.id, assigneeId: priya.member.id, authorId: tom.member.id },
    ]);
  });

  test('hands a large desk to whoever removes them, and cancels their waiting mail', async () => {
    const { maya, tom } = await teamOfThree();
    await addClients(tom, 250);
    const email = await writeAs(tom, tx =>
      queueEmail(tx, {
        author: tom.member,
        to: [freshEmail()],
        subject: 'Offer',
        bodyText: 'Hello',
        holdMs: 60_000,
      }),
    );

    await maya.call('removeMember', { params: tom.member });
    await server.tasks.settle();

    expect(await countOwnedBy(maya)).toBe(250);
    expect((await maya.attempt('getEmail', { params: email })).status).toBe(
      404,
    );
  });

  test('is refused if their work would go to themselves', async () => {
    const { maya, tom } = await teamOfThree();
    const reply = await maya.attempt('removeMember', {
      params: tom.member,
      query: { handOverTo: tom.member.id },
    });
    expect(reply.status).toBe(404);
    expect((await tom.call('getMe')).member.status).toBe('active');
  });
});

describe('deleting an account', () => {
  test('ends every session, takes the name off past work and gives the records to a manager', async () => {
    const { maya, tom: firstSpell } = await teamOfThree();
    const { email } = firstSpell.member;
    await maya.call('removeMember', { params: firstSpell.member });
    const tom = await addRecruiter(server, maya, 'Tom Lindqvist', email);
    const tablet = await signIn(server, email);
    await addCandidate(tom);

    await tom.call('deleteAccount', { body: {} });

    expect((await tablet.attempt('getMe')).status).toBe(401);
    expect(await countOwnedBy(maya)).toBe(1);
    const team = JSON.stringify(await maya.call('listMembers'));
    expect(team).not.toMatch(new RegExp(`Lindqvist|${email}`));
    expect((await maya.call('listActivity')).counts).toContainEqual(
      expect.objectContaining({ memberId: tom.member.id, candidatesAdded: 1 }),
    );
  });

  test("is refused to a team's last manager, and to a sole member who does not name the agency", async () => {
    const { maya } = await teamOfThree();
    const alone = await foundAgency(server, { name: 'Solo Search' });
    const body = { agencyName: 'North Staffing' };

    expect((await maya.attempt('deleteAccount', { body })).status).toBe(409);
    expect((await alone.attempt('deleteAccount', { body })).status).toBe(422);
    for (const user of [maya, alone]) {
      expect((await user.call('getMe')).agency).toEqual(user.agency);
    }
  });

  test("of a sole member leaves no row, file or search entry of their agency, and all of the others'", async () => {
    async function countRows() {
      const tables = (await root.introspection.getTables()).filter(
        ({ name }) => !/^(signInCodes|searchTokens_)/.test(name),
      );
      return Promise.all(
        tables.map(async ({ name }) => [
          name,
          (await sql`select count(*) from ${sql.table(name)}`.execute(root))
            .rows,
        ]),
      );
    }
    await addCandidate(await foundAgency(server));
    await server.tasks.settle();
    const before = await countRows();

    const maya = await foundAgency(server);
    const card = await addCard(maya, (await addOpenJob(maya)).id);
    await addContact(maya);
    await addNote(maya, { id: card.candidateId });
    await maya.call('inviteMember', { body: { email: freshEmail() } });
    await addMail(server, maya, {
      attachments: [await resumeAttachment('Noor Haddad', [freshEmail()])],
    });
    await addClients(maya, 520);
    const filesDirectory = join(
      server.backend.settings.dataDir,
      'files',
      maya.agency.id,
    );
    expect(existsSync(filesDirectory)).toBe(true);

    await maya.call('deleteAccount', {
      body: { agencyName: 'north staffing' },
    });
    await expect(
      deliverMail(server, maya.agency.inboundAddress, {}),
    ).rejects.toThrow(/550/);
    await server.tasks.settle();

    expect(await countRows()).toEqual(before);
    expect(existsSync(filesDirectory)).toBe(false);
  });
});
