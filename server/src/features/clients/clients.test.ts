import { describe, expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import {
  addCard,
  addClient,
  addMail,
  addOpenJob,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

const setStatus = (user, job, status) =>
  user.call('changeJobStatus', { params: job, body: { status } });
const statusOf = async (user, route, { id }) =>
  (await user.attempt(route, { params: { id } })).status;
const found = async (user, q) =>
  (await user.call('search', { query: { q } })).items
    .map(row => row.type)
    .sort();
const contactsAt = async (user, client) =>
  (
    await user.call('listClientContacts', { params: client, query: {} })
  ).items.map(contact => contact.firstName);

async function clientWithClosedJob() {
  const maya = await foundAgency(server);
  const client = await addClient(maya);
  const contact = await addContact(maya, { clientId: client.id });
  const job = await addOpenJob(maya, { clientId: client.id });
  const card = await addCard(maya, job.id);
  await setStatus(maya, job, 'closed');
  return { maya, client, contact, job, card };
}

describe('deleting a client', () => {
  test.each(['open', 'on_hold'])(
    'is blocked by a job that is %s, and nothing is deleted',
    async status => {
      const { maya, client, contact, job } = await clientWithClosedJob();
      await setStatus(
        maya,
        await addOpenJob(maya, { clientId: client.id }),
        status,
      );

      expect(
        await maya.attempt('deleteClient', { params: { id: client.id } }),
      ).toMatchObject({
        status: 409,
        body: { error: { message: "Close or move this client's jobs first." } },
      });
      expect(await statusOf(maya, 'getClient', client)).toBe(200);
      expect(await statusOf(maya, 'getContact', contact)).toBe(200);
      expect(await statusOf(maya, 'getJob', job)).toBe(200);
    },
  );

  test('is allowed once its open job has moved and the other is filled', async () => {
    const maya = await foundAgency(server);
    const moving = await addOpenJob(maya);
    const filled = await addOpenJob(maya, { clientId: moving.clientId });
    await setStatus(maya, filled, 'filled');
    const other = await addClient(maya, 'Tidewell Health');
    await maya.call('updateJob', {
      params: moving,
      body: { clientId: other.id },
    });

    await maya.call('deleteClient', { params: { id: moving.clientId } });
    expect(await statusOf(maya, 'getJob', moving)).toBe(200);
    expect(await statusOf(maya, 'getJob', filled)).toBe(404);
  });

  test('takes its contacts and jobs along, and restoring brings them back with their cards', async () => {
    const { maya, client, job, card } = await clientWithClosedJob();
    await maya.call('deleteClient', { params: client });
    expect(await found(maya, 'larkfield')).toEqual([]);

    await maya.call('restoreClient', { params: client });
    expect(await found(maya, 'larkfield')).toEqual([
      'client',
      'contact',
      'job',
    ]);
    expect(
      (await maya.call('getPipeline', { params: job })).items,
    ).toMatchObject([{ id: card.id }]);
    expect((await maya.call('listDeleted')).items).toEqual([]);
  });

  test('and restoring it leaves a contact deleted that was deleted on its own', async () => {
    const { maya, client, contact } = await clientWithClosedJob();
    await addContact(maya, { clientId: client.id, firstName: 'Idris' });
    await maya.call('deleteContact', { params: contact });
    await maya.call('deleteClient', { params: client });
    await maya.call('restoreClient', { params: client });
    expect(await contactsAt(maya, client)).toEqual(['Idris']);
  });

  test.each([
    ['contact', 'restoreContact'],
    ['job', 'restoreJob'],
  ])('is taken back by restoring its %s', async (type, route) => {
    const world = await clientWithClosedJob();
    await world.maya.call('deleteClient', { params: world.client });
    await world.maya.call(route, { params: world[type] });
    expect(await found(world.maya, 'larkfield')).toEqual([
      'client',
      'contact',
      'job',
    ]);
  });
});

describe('a contact', () => {
  test('needs a name, a way to reach them, and a client that is not deleted', async () => {
    const maya = await foundAgency(server);
    const { id: clientId } = await addClient(maya);
    const refusal = async body =>
      (await maya.attempt('createContact', { body })).body.error;

    expect((await refusal({ firstName: 'Grace' })).fields).toEqual({
      clientId: 'Choose a client',
    });
    expect((await refusal({ clientId })).fields).toEqual({
      firstName: 'First or last name required',
      email: 'Email or phone required',
    });
    await maya.call('deleteClient', { params: { id: clientId } });
    await expect(addContact(maya, { clientId })).rejects.toThrow(
      'This client has been deleted.',
    );
  });

  test('moves to another client, and the timeline names both', async () => {
    const { maya, client, contact } = await clientWithClosedJob();
    const other = await addClient(maya, 'Tidewell Health');
    await maya.call('updateContact', {
      params: contact,
      body: { clientId: other.id },
    });

    expect(await contactsAt(maya, client)).toEqual([]);
    expect(await contactsAt(maya, other)).toEqual(['Grace']);
    const timeline = await maya.call('getTimeline', {
      query: { recordType: 'contact', recordId: contact.id },
    });
    expect(timeline.items[0].detail.changes).toContainEqual({
      field: 'clientName',
      from: 'Larkfield Pay',
      to: 'Tidewell Health',
    });
  });

  test("is found under their client's new name, as are its jobs", async () => {
    const { maya, client } = await clientWithClosedJob();
    await maya.call('updateClient', {
      params: client,
      body: { name: 'Skylark' },
    });
    expect(await found(maya, 'skylark')).toEqual(['client', 'contact', 'job']);
    expect(await found(maya, 'larkfield')).toEqual([]);
  });

  test('gets the earlier mail from their address, and the mail they were made from', async () => {
    const maya = await foundAgency(server);
    const earlier = await addMail(server, maya, {
      from: 'grace@larkfield.example',
    });
    const source = await addMail(server, maya, {
      from: 'reception@larkfield.example',
    });
    const contact = await addContact(maya, {
      email: 'Grace@Larkfield.example',
      sourceEmailId: source.id,
    });
    for (const email of [earlier, source]) {
      expect(await maya.call('getEmail', { params: email })).toMatchObject({
        linkedRecordType: 'contact',
        linkedRecordId: contact.id,
      });
    }
  });
});
