import { render, screen, userEvent } from '@testing-library/react-native';
import { Button } from './Button';

it('keeps its name but ignores taps while busy', async () => {
  const save = jest.fn();
  render(<Button label="Save" busy onPress={save} />);
  await userEvent.press(
    screen.getByRole('button', { name: 'Save', busy: true }),
  );
  expect(save).not.toHaveBeenCalled();

  screen.rerender(<Button label="Save" onPress={save} />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(save).toHaveBeenCalledTimes(1);
});
