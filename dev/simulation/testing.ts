import { randomUUID } from 'node:crypto';
import { afterAll, onTestFinished } from 'vitest';
import { recordViewed } from '../../app/src/redux/slice/cacheSlice';
import { startStandIn } from '../standIn/standIn';
import {
  addCandidate,
  foundAgency,
  type TestServer,
  type User,
} from '../support';
import { Phone } from './phone';

type OpenCandidate = {
  phone: Phone;
  id: string;
  writeNote(body: string): Promise<unknown>;
  notesOnServer(): Promise<string[]>;
};

type Phones = {
  server: TestServer;
  openPhone(user: User): Promise<Phone>;
  /** In a new agency, whose one candidate it has opened. */
  phoneWithCandidate(): Promise<OpenCandidate>;
};

export async function phonesForFile(): Promise<Phones> {
  const server = await startStandIn();
  afterAll(() => server.stop());

  async function openPhone(user: User): Promise<Phone> {
    const phone = new Phone(server, user);
    await phone.start();
    onTestFinished(() => phone.syncEngine.close('nothing'));
    return phone;
  }

  async function phoneWithCandidate(): Promise<OpenCandidate> {
    const user = await foundAgency(server);
    const { id } = await addCandidate(user);
    const phone = await openPhone(user);
    await phone.syncEngine.call('getCandidate', { params: { id } });
    phone.syncEngine.store.dispatch(recordViewed({ type: 'candidate', id }));
    const record = { recordType: 'candidate', recordId: id } as const;
    return {
      phone,
      id,
      writeNote: body =>
        phone.syncEngine.outbox.queue('createNote', {
          body: { id: randomUUID(), ...record, body },
        }),
      notesOnServer: async () =>
        (await phone.client.call('listNotes', { query: record })).items.map(
          note => note.body,
        ),
    };
  }

  return { server, openPhone, phoneWithCandidate };
}
