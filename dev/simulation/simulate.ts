import { setTimeout as pause } from 'node:timers/promises';
import { recordViewed } from '../../app/src/redux/slice/cacheSlice';
import { minuteMs } from '../../server/src/clock';
import {
  addCard,
  addOpenJob,
  addRecruiter,
  foundAgency,
  type TestServer,
} from '../support';
import { chooseAction } from './userActions';
import { createRandom, type Random } from './random';
import { signals } from './network';
import { Phone, waitUntil } from './phone';
import { checkInvariants, type SavedAction } from './invariants';

const steps = 45;
const clockErrorsMs = [0, -7, 60, -1_440, 525_600].map(
  minutes => minutes * minuteMs,
);

async function staffAgency(server: TestServer, seed: number): Promise<Phone[]> {
  const manager = await foundAgency(server);
  const recruiters = await Promise.all([
    addRecruiter(server, manager),
    addRecruiter(server, manager),
  ]);
  const { candidateId: id } = await addCard(
    manager,
    (await addOpenJob(manager)).id,
  );
  return Promise.all(
    [manager, ...recruiters].map(async (user, index) => {
      const random = createRandom(-(seed * 3 + index));
      const phone = new Phone(server, user, random);
      phone.clockErrorMs = random.pick(clockErrorsMs) ?? 0;
      await phone.start();
      await phone.syncEngine.call('getCandidate', { params: { id } });
      await phone.syncEngine.call('listCandidateApplications', {
        params: { id },
      });
      phone.syncEngine.store.dispatch(recordViewed({ type: 'candidate', id }));
      phone.network.signal = random.pick(signals) ?? 'good';
      return phone;
    }),
  );
}

/** Sets edits far enough apart for their order to be beyond doubt. Time cannot jump under a request or a task. */
async function passAMinute(server: TestServer, phones: Phone[]): Promise<void> {
  const countTaken = (): number =>
    phones.reduce((sum, { network }) => sum + network.taken.size, 0);
  await waitUntil(async () => {
    const taken = countTaken();
    await server.tasks.settle();
    const isQuiet =
      taken === countTaken() &&
      phones.every(({ network }) => network.writesUnderWay === 0);
    if (isQuiet) {
      server.clock.advance(minuteMs);
    }
    return isQuiet;
  });
}

async function mistreat(phone: Phone, random: Random): Promise<void> {
  if (random.chance(0.2)) {
    phone.network.signal = random.pick(signals) ?? 'good';
  }
  phone.storage.failing = random.chance(0.07) ? 'writes' : undefined;
  if (random.chance(0.08)) {
    await phone.restart();
  }
}

async function work(
  server: TestServer,
  phones: Phone[],
  seed: number,
): Promise<SavedAction[]> {
  const random = createRandom(seed);
  const saved: SavedAction[] = [];
  for (let step = 0; step < steps; step += 1) {
    const phone = random.pick(phones) as Phone;
    await (step === seed % steps
      ? phone.loseSession()
      : mistreat(phone, random));
    const action = chooseAction(phone.view, random, `seed${seed}step${step}`);
    if (action?.route === 'updateCandidate') {
      await passAMinute(server, phones);
    }
    const stored =
      action &&
      (await phone.syncEngine.outbox.queue(action.route, action.request));
    if (action && stored?.status === 'queued') {
      saved.push({ ...action, key: stored.key, phone });
    }
    await pause(random.pick([0, 0, 2, 6]));
  }
  return saved;
}

/** Three phones work in a new agency while everything fails around them. Rejects if an invariant is violated. */
export async function simulate(
  server: TestServer,
  seed: number,
): Promise<SavedAction[]> {
  const phones = await staffAgency(server, seed);
  try {
    const saved = await work(server, phones, seed);
    await Promise.all(phones.map(phone => phone.drain()));
    await passAMinute(server, phones);
    await server.tasks.settle();
    await Promise.all(phones.map(phone => phone.catchUp()));
    await checkInvariants(server, phones, saved);
    return saved;
  } finally {
    await Promise.all(phones.map(phone => phone.syncEngine.close('nothing')));
    server.mailbox.messages.length = 0;
  }
}
