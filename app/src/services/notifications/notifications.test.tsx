import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';
import { checkInBackground } from '../deviceDesk';

const [onEvent] = notifee.onForegroundEvent.mock.calls[0];
const allow = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
const shown = () => notifee.displayNotification.mock.calls.flat();

async function openAsTom() {
  const maya = await foundAgency(standIn);
  const tom = await addRecruiter(standIn, maya);
  const { id: recordId } = await addCandidate(maya);
  await renderApp(tom);
  await screen.findByText('Amara Osei');
  const write = fields =>
    maya.call('createNote', {
      body: {
        recordType: 'candidate',
        recordId,
        body: 'Please ring her',
        ...fields,
      },
    });
  return {
    mention: () => write({ mentions: [tom.member.id] }),
    assign: dueOn => write({ dueOn, assigneeId: tom.member.id }),
  };
}

beforeEach(() => {
  notifee.displayNotification.mockClear();
  allow(AuthorizationStatus.AUTHORIZED);
});

test('permission is asked for at the first mention, and a refusal leaves badges only', async () => {
  allow(AuthorizationStatus.DENIED);
  const { mention } = await openAsTom();
  expect(notifee.requestPermission).not.toHaveBeenCalled();

  await mention();
  await screen.findByRole('tab', { name: 'Search, 1 new' });
  await press('More', 'tab');
  await screen.findByText('In-app badges only');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(shown()).toEqual([]);
});

test('a mention notifies, and a tap opens the note and clears the badge', async () => {
  const { mention } = await openAsTom();
  await mention();
  await waitFor(() =>
    expect(shown()).toMatchObject([
      { title: 'Maya Okafor mentioned you on Amara Osei' },
    ]),
  );
  expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(1);

  await act(() =>
    onEvent({ type: EventType.PRESS, detail: { notification: shown()[0] } }),
  );
  await screen.findByText('Please ring her');
  await waitFor(() =>
    expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(0),
  );
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(
    shown()[0].id,
  );
});

test('a follow-up sets a reminder for the morning of its day', async () => {
  const year = new Date().getFullYear() + 1;
  const { assign } = await openAsTom();
  await assign(`${year}-03-09`);
  await waitFor(() =>
    expect(notifee.createTriggerNotification).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Follow up: Amara Osei' }),
      expect.objectContaining({ timestamp: Number(new Date(year, 2, 9, 9)) }),
    ),
  );
});

test('a background check tells of a mention made while the app was closed', async () => {
  const { mention } = await openAsTom();
  screen.unmount();
  await mention();
  await checkInBackground();
  expect(shown()).toMatchObject([{ body: 'Please ring her' }]);
});
