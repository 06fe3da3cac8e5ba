import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Fault } from '../../../dev/standIn/faults';
import type { SignInTarget, User } from '../../../dev/support/accounts';
import { ApiClient } from '../../../dev/support/apiClient';
import App from '../App';
import { saveSession } from '../services/session/savedSession';
import { BareTextWatch } from './BareTextWatch';
import { preloadScreens } from './preloadScreens';

export * from '../../../dev/support/accounts';
export * from '../../../dev/support/records';

configure({ asyncUtilTimeout: 20_000 });

// Timers are real, so a stalled process can turn a press into a long press or miss a toast.
jest.retryTimes(1, { logErrorsBeforeRetry: true });

// With a cold cache, compiling a screen on demand could exceed `asyncUtilTimeout`.
beforeAll(preloadScreens, 300_000);

// A real server answers when it likes, so updates outside `act` are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

const addresses: { url: string; inboundPort: number } = JSON.parse(
  process.env.STAND_IN,
);

export const standIn: SignInTarget & typeof addresses = {
  ...addresses,
  mailbox: {
    async takeCode(email) {
      const { body } = await new ApiClient(addresses.url).send(
        'GET',
        `/stand-in/codes/${email}`,
      );
      return (body as { code: string }).code;
    },
  },
};

export async function setFaults(user: User, ...faults: Fault[]): Promise<void> {
  await user.send('PUT', '/stand-in/faults', faults);
}

/** The whole app with its real store, signed in as the user if there is one, at a path such as `jobs/job/ID`. */
export async function renderApp(user?: User, path = 'search'): Promise<void> {
  const membership = user ? { member: user.member, agency: user.agency } : null;
  await saveSession({
    serverUrl: standIn.url,
    token: user?.token ?? null,
    membership,
  });
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(`deskhand://app/${path}`);
  render(<App />, { wrapper: BareTextWatch });
  await act(async () => {});
}

export async function press(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fill(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Sends one change event: a complete code submits itself, which can unmount the input before `fill` has finished. */
export async function enterSignInCode(code: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
}
