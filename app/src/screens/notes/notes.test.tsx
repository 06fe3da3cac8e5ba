import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { toDay } from '../../format';
import {
  addCandidate,
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

async function setUp(fields = {}) {
  const maya = await foundAgency(standIn);
  const tom = await addRecruiter(standIn, maya);
  const { id } = await addCandidate(maya, fields);
  const record = { recordType: 'candidate', recordId: id };
  return {
    maya,
    tom,
    path: `search/candidate/${id}?section=notes`,
    addNote: (author, body) =>
      author.call('createNote', { body: { ...record, ...body } }),
    expectSaved: notes =>
      waitFor(async () =>
        expect(
          (await maya.call('listNotes', { query: record })).items,
        ).toMatchObject(notes),
      ),
  };
}

test('a note is saved with the teammate picked after @ and its follow-up', async () => {
  const { maya, tom, path, expectSaved } = await setUp();
  await renderApp(maya, path);
  await screen.findByText('No notes yet');
  expect(screen.getByRole('button', { name: 'Save note' })).toBeDisabled();

  await fill('Note', 'Over to you @lin');
  await press('Mention Tom Lindqvist');
  await press('Set a follow-up');
  await press('Today');
  await press('Save note');

  await expectSaved([
    {
      body: 'Over to you @Tom Lindqvist',
      mentions: [tom.member.id],
      dueOn: toDay(Date.now()),
      assigneeId: maya.member.id,
    },
  ]);
  expect(screen.getByLabelText('Note')).toHaveTextContent('');
});

test('a note that is too long stays in the box, which names the limit', async () => {
  const { maya, path, expectSaved } = await setUp();
  const text = 'a'.repeat(20_001);
  await renderApp(maya, path);
  await fill('Note', text);
  await press('Save note');

  expect(
    await screen.findByText(/holds up to 20,000 characters/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveTextContent(text);
  await expectSaved([]);
});

test("a recruiter can pin a teammate's note, but not edit or delete it", async () => {
  const { maya, tom, path, addNote, expectSaved } = await setUp();
  await addNote(maya, { body: 'Prefers mornings' });
  await renderApp(tom, path);
  await press("Actions for Maya Okafor's note");
  await screen.findByText('Pin to top');
  expect(screen.queryByText('Edit note')).toBeNull();
  expect(screen.queryByText('Delete note')).toBeNull();

  await press('Pin to top');
  expect(await screen.findByText('Pinned')).toBeOnTheScreen();
  await expectSaved([{ pinned: true }]);
});

test('calling someone marked do not contact warns first, then offers to log the call', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  const { maya, path, expectSaved } = await setUp({
    phone: '+442079460123',
    doNotContact: true,
  });
  await renderApp(maya, path);
  await press('Call');
  await screen.findByText('Amara Osei asked not to be contacted');
  expect(Linking.openURL).not.toHaveBeenCalled();

  await press('Call anyway');
  await press('Log call');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460123');
  expect(await screen.findByText('Choose how the call went')).toBeOnTheScreen();
  await press('No answer');
  await press('Log call');
  await expectSaved([{ outcome: 'no_answer', body: '' }]);
});

test('a follow-up that was ticked off comes back with Undo', async () => {
  const { maya, addNote, expectSaved } = await setUp();
  await addNote(maya, { body: 'Chase references', dueOn: '2020-01-06' });
  await renderApp(maya, 'search/follow-ups');
  await screen.findByText('Overdue');

  await userEvent.press(
    screen.getByRole('checkbox', { name: 'Followed up on Amara Osei' }),
  );
  await screen.findByText('No follow-ups waiting');
  await expectSaved([{ done: true }]);

  await press('Undo');
  expect(await screen.findByText('Chase references')).toBeOnTheScreen();
  await expectSaved([{ done: false }]);
});
