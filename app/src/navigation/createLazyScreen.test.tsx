import { configure, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { CrashBoundary } from '../components/states/CrashBoundary';
import { createLazyScreen } from './createLazyScreen';

type Props = { name: string };

configure({ asyncUtilTimeout: 20_000 });

const screenModule = {
  default: ({ name }: Props): ReactElement => <Text>{name}</Text>,
};

test('does not import a screen before it renders', () => {
  const importScreen = jest.fn();

  createLazyScreen(importScreen);

  expect(importScreen).not.toHaveBeenCalled();
});

test('renders the screen with its props once it has loaded', async () => {
  const LazyScreen = createLazyScreen(async () => screenModule);

  render(<LazyScreen name="Amara" />);

  expect(await screen.findByText('Amara')).toBeOnTheScreen();
});

test('renders a preloaded screen synchronously', async () => {
  const LazyScreen = createLazyScreen(async () => screenModule);
  await LazyScreen.preload();

  render(<LazyScreen name="Amara" />);

  expect(screen.getByText('Amara')).toBeOnTheScreen();
});

test('passes an import error to the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const LazyScreen = createLazyScreen(() =>
    Promise.reject(new Error('Module evaluation failed')),
  );

  render(<LazyScreen />, { wrapper: CrashBoundary });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});
