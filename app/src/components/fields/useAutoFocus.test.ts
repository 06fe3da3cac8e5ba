import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { motion } from '../../theme';
import { useAutoFocus } from './useAutoFocus';

jest.useFakeTimers();

function renderAutoFocus(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  const inputRef = { current: { focus: jest.fn() } };
  const { result } = renderHook(() => useAutoFocus(inputRef, true));
  jest.advanceTimersByTime(motion.enterMs);
  return {
    autoFocusProp: result.current,
    focusCallCount: inputRef.current.focus.mock.calls.length,
  };
}

test('iOS uses the native autoFocus prop', () => {
  expect(renderAutoFocus('ios')).toEqual({
    autoFocusProp: true,
    focusCallCount: 0,
  });
});

test('Android calls focus after the enter animation', () => {
  expect(renderAutoFocus('android')).toEqual({
    autoFocusProp: false,
    focusCallCount: 1,
  });
});
