import { fireEvent, screen } from '@testing-library/react-native';
import { deliverMail } from '../../../../dev/support/inboundMail';
import { foundAgency, press, renderApp, standIn } from '../../testing';

const write = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('Reply all goes to the Reply-To and the others, and never to ourselves', async () => {
  const maya = await foundAgency(standIn);
  await deliverMail(standIn, maya.agency.inboundAddress, {
    from: 'Ida Berg <ida@example.com>',
    replyTo: 'home@example.com',
    cc: ['omar@example.com', maya.member.email],
    subject: 'RE: Nights',
    text: 'Yes',
  });
  await renderApp(maya, 'inbox');
  await press(/Nights/);
  await press('Reply all');
  await write('Message', 'Good');
  await press('Send');
  await screen.findByText('Show quoted text');

  const [thread] = (await maya.call('listThreads')).items;
  const { messages } = await maya.call('getThread', { params: thread });
  expect(messages[1]).toMatchObject({
    to: ['home@example.com'],
    cc: ['omar@example.com'],
    subject: 'Re: Nights',
  });
});

test('Compose names a bad address, and asks before a template replaces typed text', async () => {
  await renderApp(await foundAgency(standIn), 'inbox/compose');
  await write('To', 'ida@example');
  await write('Message', 'My own words');
  await press('Send');
  await screen.findByText("“ida@example” isn't a valid email address");

  await press('Template');
  await fireEvent.press(
    await screen.findByRole('radio', { name: /^Book a call/ }),
  );
  await press('Keep my text');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My own words');
});

test('a template takes placeholders from chips, and refuses an unknown one', async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya, 'more/templates');
  await press('New template');
  await write('Name', 'Welcome');
  await write('Subject', 'About {{job.name}}');
  await press('Insert Client');
  await screen.findByText('Example Ltd');
  await press('Save template');
  await screen.findByText("{{job.name}} isn't a placeholder");

  await write('Subject', 'Hello');
  await press('Save template');
  await screen.findByText('Template saved');
  expect((await maya.call('listTemplates')).items.at(-1)).toMatchObject({
    name: 'Welcome',
    body: '{{client.name}}',
  });
});

async function chooseTemplate(name: RegExp): Promise<void> {
  await press(/^Template/);
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

test('a template asks before replacing a typed subject', async () => {
  await renderApp(await foundAgency(standIn), 'inbox/compose');
  await write('Subject', 'Monday at ten');

  await chooseTemplate(/^Book a call/);
  await press('Keep my text');

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Monday at ten');
});

test('a template replaces an unedited template without asking', async () => {
  await renderApp(await foundAgency(standIn), 'inbox/compose');
  await chooseTemplate(/^Book a call/);

  await chooseTemplate(/^Interview invite/);

  expect(
    await screen.findByRole('button', { name: 'Template, Interview invite' }),
  ).toBeOnTheScreen();
});
