import { screen, waitFor } from '@testing-library/react-native';
import {
  deliverMail,
  resumeAttachment,
} from '../../../../dev/support/inboundMail';
import {
  addCandidate,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

const mailTo = (user, mail) =>
  deliverMail(standIn, user.agency.inboundAddress, {
    from: '"Berg, Ida" <ida@example.com>',
    subject: 'Night shifts',
    ...mail,
  });

test('an empty inbox gives its address, and mail appears as it arrives', async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya, 'inbox');
  await screen.findByText(maya.agency.inboundAddress);

  await mailTo(maya, { text: 'Yes\n\n> Can you?', messageId: '<1@x>' });
  await screen.findByRole('tab', { name: 'Inbox, 1 new' });
  await press(/^Unread, Berg, Ida, Night shifts/);
  await screen.findByText('Yes');
  expect(screen.queryByText('> Can you?')).toBeNull();
  await press('Show quoted text');
  await screen.findByText('> Can you?');

  await mailTo(maya, { text: 'And weekends', inReplyTo: '<1@x>' });
  await screen.findByText('And weekends');
  await press('Back');
  await screen.findByRole('tab', { name: 'Inbox' });
});

test('a thread can be marked unread, archived and brought back', async () => {
  const maya = await foundAgency(standIn);
  await mailTo(maya, { text: 'Hello' });
  await renderApp(maya, 'inbox');
  await press(/Night shifts/);
  await screen.findByText('Hello');
  await press('More actions');
  await press('Mark as unread');

  await press(/^Unread, Berg/);
  await press('More actions');
  await press('Archive');
  await screen.findByText('No email yet');
  await press('Undo');
  expect(await screen.findByRole('button', { name: /^Berg/ })).toBeVisible();
});

test('an unknown sender prefills a new candidate, or is linked to a record', async () => {
  const maya = await foundAgency(standIn);
  const { id: recordId } = await addCandidate(maya);
  await mailTo(maya, {});
  await renderApp(maya, 'inbox');
  await press(/Not linked$/);
  await press('Create candidate');
  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Ida');
  await press('Close');

  await press('Link to a record');
  await press(/Amara Osei/);
  await screen.findByText('Linked to Amara Osei');
  await waitFor(() =>
    expect(screen.queryByText('Create contact')).not.toBeOnTheScreen(),
  );
  await waitFor(async () =>
    expect(
      (await maya.call('listThreads', { query: { recordId } })).items,
    ).toHaveLength(1),
  );
});

test('new resumes can be skipped, dismissed and brought back', async () => {
  const maya = await foundAgency(standIn);
  for (const name of ['Ida Berg', 'Per Lund']) {
    await mailTo(maya, {
      attachments: [await resumeAttachment(name, ['07700 900418'])],
    });
  }
  await renderApp(maya, 'inbox');
  await press('Resumes 2');
  await press(/Review 2 new resumes/);
  await screen.findByDisplayValue('Berg');
  await press('Skip');
  await screen.findByDisplayValue('Lund');
  await press('Dismiss');
  await screen.findByText('New resumes · 1 left');
  await press('Undo');
  expect(await screen.findByText('New resumes · 2 left')).toBeVisible();
});

test.each(['Skip', 'Dismiss'])(
  '%s asks before discarding corrections to a new resume',
  async action => {
    const maya = await foundAgency(standIn);
    for (const name of ['Ida Berg', 'Per Lund']) {
      await mailTo(maya, {
        attachments: [await resumeAttachment(name, ['07700 900418'])],
      });
    }
    await renderApp(maya, 'inbox/new-resumes');
    await fill('Last name', 'Bergman');

    await press(action);
    await press('Discard');

    expect(await screen.findByDisplayValue('Lund')).toBeOnTheScreen();
  },
);

async function openThreadOfLength(messageCount: number) {
  const maya = await foundAgency(standIn);
  await mailTo(maya, { text: 'Message 1', messageId: '<1@x>' });
  for (let number = 2; number <= messageCount; number++) {
    await mailTo(maya, { text: `Message ${number}`, inReplyTo: '<1@x>' });
  }
  await renderApp(maya, 'inbox');
  await press(/Night shifts/);
  await screen.findByText(`Message ${messageCount - 1}`);
  return maya;
}

test('a long thread shows its earlier messages on request', async () => {
  await openThreadOfLength(7);
  expect(screen.queryByText('Message 1')).toBeNull();

  await press('Show 2 earlier messages');

  expect(await screen.findByText('Message 1')).toBeVisible();
});

test('a message arriving in a long thread hides no visible message', async () => {
  const maya = await openThreadOfLength(6);

  await mailTo(maya, { text: 'Message 7', inReplyTo: '<1@x>' });
  await screen.findByText('Message 7');

  expect(screen.getByText('Message 2')).toBeVisible();
});
