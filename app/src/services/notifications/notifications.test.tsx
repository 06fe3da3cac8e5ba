import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  deliverMail,
  resumeAttachment,
} from '../../../../dev/support/inboundMail';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';
import { checkInBackground } from '../sync/deviceSyncEngine';

const [onEvent] = notifee.onForegroundEvent.mock.calls[0];
const allow = authorizationStatus =>
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
const listDisplayed = () => notifee.displayNotification.mock.calls.flat();

const tapNotification = notification =>
  act(() => onEvent({ type: EventType.PRESS, detail: { notification } }));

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
    maya,
    tom,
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
  expect(listDisplayed()).toEqual([]);
});

test('a mention notifies, and a tap opens the note and clears the badge', async () => {
  const { mention } = await openAsTom();
  await mention();
  await waitFor(() =>
    expect(listDisplayed()).toMatchObject([
      { title: 'Maya Okafor mentioned you on Amara Osei' },
    ]),
  );
  expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(1);

  await tapNotification(listDisplayed()[0]);
  await screen.findByText('Please ring her');
  await waitFor(() =>
    expect(notifee.setBadgeCount).toHaveBeenLastCalledWith(0),
  );
  expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(
    listDisplayed()[0].id,
  );
});

test("a stranger's mail notifies once, however a teammate answers it, and a tap opens the thread", async () => {
  const { maya, mention } = await openAsTom();
  const from = 'ida@example.com';
  await deliverMail(standIn, maya.agency.inboundAddress, {
    from,
    text: 'Any night shifts?',
  });
  await waitFor(() => expect(listDisplayed()).toHaveLength(1));
  const [{ id: threadId }] = (await maya.call('listThreads')).items;
  await maya.call('sendEmail', {
    body: { threadId, to: [from], subject: 'Re: Hello', bodyText: 'Plenty' },
  });
  await mention();
  await waitFor(() =>
    expect(listDisplayed()).toMatchObject([
      { title: `New email from ${from}` },
      { body: 'Please ring her' },
    ]),
  );

  await tapNotification(listDisplayed()[0]);
  await screen.findByText('Plenty');
});

test('a mailed resume is announced as one', async () => {
  const { maya } = await openAsTom();
  await deliverMail(standIn, maya.agency.inboundAddress, {
    from: 'Ida Berg <ida@example.com>',
    attachments: [await resumeAttachment('Ida Berg', ['ida@example.com'])],
  });
  await waitFor(() =>
    expect(listDisplayed().at(-1)?.title).toBe('New resume from Ida Berg'),
  );
});

test('a failed send notifies its author', async () => {
  const { tom } = await openAsTom();
  await tom.call('sendEmail', {
    body: {
      to: ['bounce@example.com'],
      subject: 'Your offer',
      bodyText: 'Hello',
    },
  });
  await waitFor(() =>
    expect(listDisplayed()).toMatchObject([
      {
        title: "Your email to bounce@example.com wasn't sent",
        body: 'Your offer',
      },
    ]),
  );
});

test('signing out clears every notification and reminder', async () => {
  await openAsTom();
  notifee.cancelAllNotifications.mockClear();
  await press('More', 'tab');
  await press('Sign out');
  await waitFor(() =>
    expect(notifee.cancelAllNotifications).toHaveBeenCalled(),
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
  expect(listDisplayed()).toMatchObject([{ body: 'Please ring her' }]);
});
