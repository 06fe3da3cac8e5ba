import { screen } from '@testing-library/react-native';
import { addContact } from '../../../../dev/support/contacts';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

test("shows a teammate's delete as it happens, with no Export or Erase for a recruiter", async () => {
  const maya = await foundAgency(standIn);
  await renderApp(await addRecruiter(standIn, maya), 'more/deleted');
  await screen.findByText('Nothing deleted');

  await maya.call('deleteCandidate', { params: await addCandidate(maya) });
  await screen.findByRole('button', { name: 'Restore Amara Osei' });
  expect(screen.getByText('Deleted by Maya')).toBeOnTheScreen();
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  expect(screen.queryByLabelText('More actions for Amara Osei')).toBeNull();
});

test('asks before a contact brings their deleted client back', async () => {
  const maya = await foundAgency(standIn);
  const { clientId } = await addContact(maya);
  await maya.call('deleteClient', { params: { id: clientId } });
  await renderApp(maya, 'more/deleted');

  await press('Restore Grace Whitlock');
  await screen.findByText('Restore Larkfield Pay too?');
  expect((await maya.call('listDeleted')).items).toHaveLength(2);
});
