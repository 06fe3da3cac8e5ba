import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  foundAgency,
  press,
  fill,
  renderApp,
  setFaults,
  standIn,
} from '../../testing';

const type = async text =>
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
const gone = text =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

async function agencyWithCandidates() {
  const maya = await foundAgency(standIn);
  await addCandidate(maya, {
    firstName: 'Ida',
    lastName: 'York',
    skills: ['Audit', 'Tax'],
    tags: ['Hot'],
  });
  await addCandidate(maya, {
    firstName: 'Noor',
    lastName: 'Vale',
    skills: ['Audit'],
  });
  return maya;
}

test('invites a new agency to add its first candidate', async () => {
  await renderApp(await foundAgency(standIn));
  expect(
    await screen.findByText('No records yet — add your first candidate.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add candidate' }),
  ).toBeOnTheScreen();
});

test('narrows the list as a query is typed', async () => {
  await renderApp(await agencyWithCandidates());
  await screen.findByText('Ida York');

  await type('payroll OR audit NOT tax');
  await screen.findByText('1 result');
  expect(
    screen.getByText('Read as payroll OR (audit AND NOT tax)'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Noor Vale')).toBeOnTheScreen();

  await press('Jobs');
  await screen.findByText('No matches. Try fewer words.');
  await press('Clear filters');
  await screen.findByText('Noor Vale');
});

test('says why a query cannot be read, and keeps all of it', async () => {
  await renderApp(await agencyWithCandidates());
  await type('(audit');
  await screen.findByRole('alert', { name: /Check your brackets\./ });

  await type('x'.repeat(300));
  await screen.findByRole('alert', {
    name: /Keep your search to 256 characters\./,
  });
  expect(screen.getByText('300 / 256')).toBeOnTheScreen();
});

test('filters by owner, tag and job', async () => {
  const maya = await agencyWithCandidates();
  await addCandidate(await addRecruiter(standIn, maya), {
    firstName: 'Bo',
    lastName: 'Hale',
  });
  await addCard(maya, (await addOpenJob(maya, { title: 'Buyer' })).id);
  await renderApp(maya);

  for (const [filter, option, name] of [
    ['Owner', 'Tom Lindqvist', 'Bo Hale'],
    ['Tag', /Hot/, 'Ida York'],
    ['In a job', /Buyer/, 'Amara Osei'],
  ]) {
    await press('Filter');
    await press(filter);
    await press(option, 'radio');
    await screen.findByText('1 result');
    expect(screen.getByText(name)).toBeOnTheScreen();
    await press('Filter');
    await press('Clear filters');
    await screen.findByText('Noor Vale');
  }
});

test('saves a search, runs it again and deletes it', async () => {
  const maya = await agencyWithCandidates();
  await renderApp(maya);
  await type('audit -tax');
  await press('Save this search');
  await fill('Name', 'Pure auditors');
  await press('Save search');
  await screen.findByText('Search saved');

  await type('');
  await press('Pure auditors');
  await screen.findByText('1 result');

  await type('');
  await press('See all');
  await press('Delete Pure auditors');
  await waitFor(async () =>
    expect((await maya.call('listSavedSearches')).items).toEqual([]),
  );
});

test('offers a submitted search again', async () => {
  await renderApp(await agencyWithCandidates());
  await type('tax');
  await screen.findByText('1 result');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await type('');
  await screen.findByText('Noor Vale');
  await press('tax');
  await gone('Noor Vale');
});

test('offers to try again when the list fails to load', async () => {
  const maya = await agencyWithCandidates();
  await setFaults(maya, { route: 'search', fail: 500 });
  await renderApp(maya);
  await screen.findByText("Couldn't load records");
  const tryAgain = screen.getByRole('button', { name: 'Try again' });
  await setFaults(maya);
  fireEvent.press(tryAgain);
  expect(await screen.findByText('Ida York')).toBeOnTheScreen();
});

test('adds candidates gathered from several searches to a job', async () => {
  const maya = await agencyWithCandidates();
  const job = await addOpenJob(maya, { title: 'Buyer' });
  await renderApp(maya);
  await userEvent.longPress(
    await screen.findByRole('button', { name: /Noor Vale/ }),
  );
  await type('tax');
  await screen.findByText('1 result');
  await press('Select all');
  await screen.findByText('2 selected');

  await press('Add to job');
  await press(/Buyer/);
  await waitFor(async () =>
    expect(
      (await maya.call('getPipeline', { params: job })).items,
    ).toHaveLength(2),
  );
  await gone('2 selected');
});
