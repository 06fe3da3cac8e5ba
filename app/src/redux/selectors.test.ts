import { selectIsDraining } from './selectors';
import type { Command } from './slice/outboxSlice';
import type { RootState } from './store';

/** Returns a state with one edit of the same candidate for each of `statuses`. */
function createState(
  statuses: Command['status'][],
  connection: Partial<RootState['connection']> = {},
): RootState {
  const commands = statuses.map(status => ({
    route: 'updateCandidate',
    request: { params: { id: 'candidate' } },
    status,
  }));
  return {
    connection: { online: true, holdUp: null, ...connection },
    outbox: { commands },
  } as unknown as RootState;
}

describe('selectIsDraining', () => {
  test('is true while several commands can be sent', () => {
    expect(selectIsDraining(createState(['tried', 'queued']))).toBe(true);
  });

  test('is false for commands that a refused command blocks', () => {
    expect(selectIsDraining(createState(['refused', 'queued', 'queued']))).toBe(
      false,
    );
  });

  test('is false while the server rejects all writes', () => {
    expect(
      selectIsDraining(
        createState(['tried', 'queued'], { holdUp: 'The disk is full.' }),
      ),
    ).toBe(false);
  });
});
