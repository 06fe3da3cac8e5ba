import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Platform, ScrollView } from 'react-native';
import {
  enterSignInCode,
  fill,
  freshEmail,
  press,
  renderApp,
  standIn,
} from '..';
import { linking } from '../../navigation/navigators/linking';
import { screens } from '../../navigation/navigators/screens';
import { tabNames } from '../../navigation/navigators/tabs';
import { createFixtures, type Fixtures } from './fixtures';
import { screenCases } from './screenCases';

function getScreenName(path: string): string {
  return findFocusedRoute(getStateFromPath(`app/${path}`, linking.config)).name;
}

/** `renderApp` also fails the test on text outside `Text`. */
async function expectScreen(expectedText: string): Promise<void> {
  await screen.findAllByText(expectedText, { exact: false });
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Loading').length).toBe(0),
  );

  expect(console.error).not.toHaveBeenCalled();
  // Without this prop, the first tap only dismisses the keyboard.
  const tapModes = screen
    .UNSAFE_queryAllByType(ScrollView)
    .map(scrollView => scrollView.props.keyboardShouldPersistTaps);
  expect(tapModes).not.toContain(undefined);
}

/** Defines a render test of every screen for the current `Platform.OS`. */
export function describeAllScreens(): void {
  describe(`on ${Platform.OS}`, () => {
    const paths = screenCases.map(screenCase => screenCase.path);
    let fixtures: Fixtures;

    function renderPath(path: string): Promise<void> {
      const resolvedPath = path.replace(
        /:(\w+)/g,
        (_match, name) => fixtures.ids[name],
      );
      return renderApp(fixtures.manager, resolvedPath);
    }

    beforeAll(async () => {
      fixtures = await createFixtures();
    }, 120_000);

    beforeEach(() => {
      jest.spyOn(console, 'error').mockClear();
    });

    test('every registered screen is covered', () => {
      // BulkEmail needs a selection, so it has its own test.
      const coveredNames = [...paths.map(getScreenName), 'BulkEmail'];

      expect(
        Object.keys(screens).filter(name => !coveredNames.includes(name)),
      ).toEqual([]);
    });

    test.each(tabNames)('the %s tab is covered', tabName => {
      expect(paths).toContain(tabName.toLowerCase());
    });

    test.each(screenCases)('renders $path', async ({ path, expectedText }) => {
      await renderPath(path);

      await expectScreen(expectedText);
    });

    test('renders the Move sheet', async () => {
      await renderPath('jobs/job/:jobId');
      await userEvent.press(await screen.findByLabelText(/^Amara Osei,/));

      await expectScreen('Current stage');
    });

    test('renders BulkEmail', async () => {
      await renderPath('jobs/job/:jobId');
      await userEvent.longPress(await screen.findByLabelText(/^Amara Osei,/));
      await press('Email');

      await expectScreen('Send 1 email');
    });

    test('renders SignIn', async () => {
      await renderApp();

      await expectScreen('Work email');
    });

    test('renders Code', async () => {
      await renderApp();
      await fill('Work email', freshEmail());
      await press('Sign in');

      await expectScreen('Check your email');
    });

    test('renders SetUp', async () => {
      const email = freshEmail();
      await renderApp();
      await fill('Work email', email);
      await press('Sign in');
      await screen.findByText('Check your email');
      await enterSignInCode(await standIn.mailbox.takeCode(email));

      await expectScreen('Agency name');
    });
  });
}
