import { mergeShards, splitShards } from './fieldShards';

const application = { id1: { stageId: 'a' }, id2: { stageId: 'a' } };

test('merging restores the state that was split', () => {
  const state = { application, resumes: { id1: 'text' }, cursor: '7' };
  expect(mergeShards(splitShards(state, {}))).toEqual(state);
});

test('updating one entry replaces only its shard', () => {
  const stored = splitShards({ application }, {});
  const updated = splitShards(
    { application: { ...application, id2: { stageId: 'b' } } },
    stored,
  );
  expect(
    Object.keys(updated).filter(name => updated[name] !== stored[name]),
  ).toEqual(['application.2']);
});

test('clears a field that was stored unsharded', () => {
  expect(splitShards({ application }, { application }).application).toEqual({});
});
