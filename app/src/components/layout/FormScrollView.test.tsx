import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { Field, PickerBox, ScrollBody } from '..';

const createElementAt = (top, bottom) => ({
  getBoundingClientRect: () => ({ top, bottom }),
});

/** Jest has no layout engine. This puts `field` at y 500–548 in an unscrolled form. */
function renderForm(field) {
  render(<ScrollBody testID="form">{field}</ScrollBody>);
  const { instance, props } = screen.UNSAFE_getByType(ScrollView);
  props.innerViewRef.current = createElementAt(0, 1000);
  Object.assign(TextInput.prototype, createElementAt(500, 548));
  Object.assign(View.prototype, createElementAt(500, 548));
  return {
    scrollTo: instance.scrollTo.mockClear(),
    setViewportHeight(height) {
      instance.getNativeScrollRef.mockReturnValue(createElementAt(0, height));
      fireEvent(screen.getByTestId('form'), 'layout');
    },
  };
}

function focusInput() {
  const input = screen.UNSAFE_getByType(TextInput);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(input.instance);
  fireEvent(input, 'focus');
}

test('does not scroll when a visible input is focused', () => {
  const { scrollTo, setViewportHeight } = renderForm(<Field label="Notes" />);
  setViewportHeight(800);

  focusInput();

  expect(scrollTo).not.toHaveBeenCalled();
});

test('scrolls to the focused input when the keyboard shrinks the viewport', () => {
  const { scrollTo, setViewportHeight } = renderForm(<Field label="Notes" />);
  setViewportHeight(800);
  focusInput();

  setViewportHeight(400);

  expect(scrollTo).toHaveBeenCalledWith({ y: 180 });
});

test('scrolls to a picker when the form focuses it', () => {
  const pickerRef = createRef();
  const { scrollTo, setViewportHeight } = renderForm(
    <PickerBox ref={pickerRef} label="Client" onPress={jest.fn()} />,
  );
  setViewportHeight(400);

  pickerRef.current.focus();

  expect(scrollTo).toHaveBeenCalledWith({ y: 180 });
});
