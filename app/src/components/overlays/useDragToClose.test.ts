import { renderHook } from '@testing-library/react-native';
import { useDragToClose } from './useDragToClose';

test("the sheet's header claims a touch before Android's Modal does", () => {
  const { result } = renderHook(() => useDragToClose(jest.fn()));

  expect(result.current.handlers.onStartShouldSetResponder()).toBe(true);
});
