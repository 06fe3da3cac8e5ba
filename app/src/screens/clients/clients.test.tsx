import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addContact } from '../../../../dev/support/contacts';
import {
  addCandidate,
  addClient,
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

test('the contact form names what is missing, then saves with a client made on the spot', async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya, 'search/contact-form');
  await press('Save contact');
  for (const error of [
    'First or last name required',
    'Email or phone required',
    'Choose a client',
  ]) {
    expect(await screen.findByText(error)).toBeOnTheScreen();
  }

  await fill('Last name', 'Whitlock');
  await fill('Email', 'grace@example.com');
  await press('Client');
  await fill('Search clients', 'Tidewell Health');
  await press('New client');
  await press('Save client');
  await screen.findByRole('button', { name: 'Client, Tidewell Health' });
  await press('Save contact');

  await screen.findByRole('link', { name: 'Tidewell Health' });
  const { items } = await maya.call('search', { query: { type: 'contacts' } });
  expect(items).toMatchObject([
    { name: 'Whitlock', company: 'Tidewell Health' },
  ]);
});

async function closeDirtyNewClientSheet(): Promise<void> {
  await renderApp(await foundAgency(standIn), 'search/contact-form');
  await press('Client');
  await press('New client');
  await fill('Industry', 'Payments');
  // The screen behind the sheet also has a Close button.
  const closeButtons = screen.getAllByRole('button', { name: 'Close' });
  await userEvent.press(closeButtons.at(-1));
}

test('Keep editing preserves the input of the New client sheet', async () => {
  await closeDirtyNewClientSheet();
  await press('Keep editing');
  expect(screen.getByLabelText('Industry')).toHaveDisplayValue('Payments');
});

test('Discard closes the New client sheet', async () => {
  await closeDirtyNewClientSheet();
  await press('Discard');
  await screen.findByLabelText('Search clients');
});

test("editing a client keeps a teammate's change to another field", async () => {
  const maya = await foundAgency(standIn);
  const params = { id: (await addClient(maya)).id };
  await renderApp(maya, `search/client-form?id=${params.id}`);
  await fill('Industry', 'Payments');
  await maya.call('updateClient', { params, body: { name: 'Skylark' } });
  await press('Save client');

  await waitFor(async () =>
    expect(await maya.call('getClient', { params })).toMatchObject({
      name: 'Skylark',
      industry: 'Payments',
    }),
  );
});

test('the contact form points out who already has the email', async () => {
  const maya = await foundAgency(standIn);
  await addContact(maya, { email: 'grace@example.com' });
  await addCandidate(maya, { email: 'grace@example.com' });
  await renderApp(maya, 'search/contact-form?email=Grace%40example.com');
  expect(await screen.findByText('Possible duplicate')).toBeOnTheScreen();
  expect(screen.getByText('Also a candidate')).toBeOnTheScreen();
});

test('a form keeps what was typed when a teammate deletes its contact', async () => {
  const maya = await foundAgency(standIn);
  const { id } = await addContact(maya);
  await renderApp(maya, `search/contact-form?id=${id}`);
  await fill('Position', 'Head of Talent');
  await maya.call('deleteContact', { params: { id } });
  await press('Save contact');

  await screen.findByText('This contact has been deleted.');
  expect(screen.getByLabelText('Position')).toHaveDisplayValue(
    'Head of Talent',
  );
});

test('a recruiter can take a contact over, but is offered neither Export nor Erase', async () => {
  const maya = await foundAgency(standIn);
  const { id } = await addContact(maya);
  await renderApp(await addRecruiter(standIn, maya), `search/contact/${id}`);
  expect(await screen.findByRole('button', { name: 'Call' })).toBeDisabled();

  await press('More actions');
  await screen.findByRole('button', { name: 'Delete' });
  expect(screen.queryByText(/Export|Erase/)).toBeNull();
  await press(/^Change owner/);
  await press('Tom Lindqvist', 'radio');
  expect(await screen.findByText('Owner: Tom')).toBeOnTheScreen();
});
