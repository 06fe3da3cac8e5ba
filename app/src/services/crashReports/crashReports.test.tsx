/**
 * Here Jest picks Sentry's CommonJS builds, which need no compiling.
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { close, setExtra } from '@sentry/react-native';
import { render, screen } from '@testing-library/react-native';
import { Text } from '../../components';
import { CrashBoundary } from '../../components/states/CrashBoundary';
import { ThemeProvider } from '../../context/ThemeContext';
import { press } from '../../testing';
import { noteFailedSend, startCrashReports } from '.';

/** Renders a component that throws until the returned function is called. */
function renderCrash() {
  let shouldThrow = true;
  const Profile = () => {
    if (shouldThrow) {
      throw new TypeError('Cannot read "amara@example.com"');
    }
    return <Text>Working again</Text>;
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ThemeProvider>
      <CrashBoundary>
        <Profile />
      </CrashBoundary>
    </ThemeProvider>,
  );
  return () => {
    shouldThrow = false;
  };
}

test('a crash shows a screen that recovers', async () => {
  const stopThrowing = renderCrash();
  await screen.findByText('Everything you saved is safe on this device.');
  stopThrowing();
  await press('Try again');
  expect(await screen.findByText('Working again')).toBeVisible();
});

test('a crash report holds no record contents, search text or token', async () => {
  const sentry = createServer().listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  const address = `127.0.0.1:${sentry.address().port}`;
  const receivedEnvelope = new Promise(resolve =>
    sentry.on('request', async (request, response) => {
      if (request.method === 'POST') {
        resolve(await text(request));
      }
      response.setHeader('connection', 'close').end('{}');
    }),
  );
  process.env.SENTRY_DSN = `http://key@${address}/1`;
  startCrashReports();
  await fetch(`http://${address}/search?q=kotlin`, {
    headers: { authorization: 'Bearer secret-token' },
  });
  setExtra('gathered', 'Amara');
  noteFailedSend(
    { route: 'createNote', request: { body: { body: 'Amara wants a rise' } } },
    { code: 'record_deleted', message: 'Amara has been deleted.' },
  );

  renderCrash();

  const envelope = await receivedEnvelope;
  await close();
  sentry.close();
  expect(envelope).not.toMatch(/amara|kotlin|secret-token/i);
  const event = JSON.parse(envelope.split('\n')[2]);
  expect(event).toMatchObject({
    release: expect.stringMatching(/^deskhand@/),
    contexts: { device: { model: expect.any(String) } },
    breadcrumbs: [{ category: 'sync', message: 'createNote: record_deleted' }],
    exception: { values: [{ type: 'TypeError' }] },
  });
  expect(event.exception.values[0].stacktrace.frames).toContainEqual(
    expect.objectContaining({ function: 'Profile' }),
  );
});
