import { renderHook } from '@testing-library/react-native';
import type { Read } from './useLoaded';
import { usePolling } from './usePolling';

jest.useFakeTimers();

test('polling continues after a failed request', () => {
  const read: Read<string> = {
    data: 'running',
    status: 'ready',
    problem: undefined,
    reload: jest.fn(),
  };
  const { rerender } = renderHook(
    (props: Read<string>) => usePolling(props, 100, true),
    { initialProps: read },
  );
  jest.advanceTimersByTime(100);

  rerender({
    ...read,
    status: 'failed',
    problem: { code: 'server_error', message: 'Failed' },
  });
  jest.advanceTimersByTime(100);

  expect(read.reload).toHaveBeenCalledTimes(2);
});
