import { addCandidate } from '../../../../dev/support';
import type { RouteSamples, SampleWorld } from '../samples';

async function record({
  manager,
  marker,
}: SampleWorld): Promise<{ recordType: 'candidate'; recordId: string }> {
  const { id } = await addCandidate(manager, { lastName: marker });
  return { recordType: 'candidate', recordId: id };
}

function fields({ manager, marker }: SampleWorld): {
  body: string;
  mentions: string[];
  dueOn: string;
  assigneeId: string;
} {
  const { id } = manager.member;
  return { body: marker, mentions: [id], dueOn: '2030-01-15', assigneeId: id };
}

async function existing(
  world: SampleWorld,
): Promise<{ params: { id: string } }> {
  const { id } = await world.manager.call('createNote', {
    body: { ...(await record(world)), ...fields(world) },
  });
  return { params: { id } };
}

export const samples: RouteSamples = {
  async listNotes(world) {
    const query = await record(world);
    await world.manager.call('createNote', {
      body: { ...query, ...fields(world) },
    });
    return { query };
  },
  async listNotesForMe(world) {
    await existing(world);
    return {};
  },
  createNote: async world => ({
    body: { ...(await record(world)), ...fields(world) },
  }),
  logCall: async world => ({
    body: { ...(await record(world)), ...fields(world), outcome: 'spoke' },
  }),
  updateNote: async world => ({
    ...(await existing(world)),
    body: fields(world),
  }),
  readMention: existing,
  deleteNote: existing,
};
