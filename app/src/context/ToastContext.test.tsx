import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Sheet } from '../components';
import { ToastProvider, useToast } from './ToastContext';

jest.useFakeTimers();

let toasts;
const Page = ({ sheetOpen = false }) => {
  toasts = useToast();
  return <Sheet visible={sheetOpen} title="Move" onClose={() => {}} />;
};
const show = options => act(() => toasts.showToast(options));
const wait = ms => act(() => jest.advanceTimersByTime(ms));

it('shows one toast at a time, for four seconds', () => {
  render(<Page />, { wrapper: ToastProvider });
  show({ message: 'Saved' });
  wait(3000);
  show({ message: 'Sent' });
  wait(3900);
  expect(screen.queryByText('Saved')).toBeNull();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
  wait(200);
  expect(screen.queryByText('Sent')).toBeNull();
});

it('waits longer with an action, which may raise the next toast', async () => {
  render(<Page />, { wrapper: ToastProvider });
  const undo = () => toasts.showToast({ message: 'Moved back' });
  show({
    message: 'Moved',
    detail: 'Undo also stops the email',
    action: { label: 'Undo', onPress: undo },
  });
  wait(9000);
  expect(screen.getByText('Moved Undo also stops the email')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(screen.getByText('Moved back')).toBeOnTheScreen();
});

it('outlives the sheet it was raised over', () => {
  render(<Page sheetOpen />, { wrapper: ToastProvider });
  show({ message: 'Moved' });
  expect(screen.getByText('Moved')).toBeOnTheScreen();

  screen.rerender(<Page />);
  wait(1000);
  expect(screen.getByText('Moved')).toBeOnTheScreen();
});
