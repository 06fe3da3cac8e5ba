import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {
  addCard,
  addOpenJob,
  addRecruiter,
  fill,
  foundAgency,
  press,
  renderApp,
  setFaults,
  stageId,
  standIn,
} from '../../testing';

async function setUp(firstNames, jobFields) {
  const maya = await foundAgency(standIn);
  const job = await addOpenJob(maya, jobFields);
  const cards = {};
  for (const firstName of firstNames) {
    cards[firstName] = await addCard(maya, job.id, {
      firstName,
      lastName: 'Lee',
    });
  }
  return {
    maya,
    job,
    cards,
    openBoard: () => renderApp(maya, `jobs/job/${job.id}`),
  };
}

async function moveOnServer(user, { id }, stage, daysAgo = 0) {
  await user.attempt(
    'moveApplication',
    { params: { id }, body: { stageId: await stageId(user, stage) } },
    { 'edit-age-ms': String(daysAgo * 86_400_000) },
  );
}

const findCard = (firstName, stage) =>
  screen.findByLabelText(new RegExp(`^${firstName} Lee, ${stage},`));

const namesOnBoard = () =>
  screen.queryAllByText(/^\S+ Lee$/).map(text => text.props.children);

// `userEvent.press` uses real timers, and becomes a long press if the process stalls for 500 ms.
async function pressCard(firstName, stage) {
  await fireEvent.press(await findCard(firstName, stage), {});
}

async function moveOnScreen(firstName, from, to) {
  await pressCard(firstName, from);
  await userEvent.press(await screen.findByLabelText(`Move to ${to}`));
}

test('a card moves before the server answers, and no other card renders again', async () => {
  const { maya, cards, openBoard } = await setUp([
    'Amara',
    'Ravi',
    'Hana',
    'Mei',
    'Jonas',
  ]);
  await moveOnServer(maya, cards.Mei, 'Screening');
  await moveOnServer(maya, cards.Jonas, 'Offer');
  await setFaults(maya, { route: 'moveApplication', fail: 503 });
  await openBoard();
  // Each render of a card makes a new list of its actions.
  const lastRenders = async () =>
    (
      await Promise.all([
        findCard('Amara', 'Applied'),
        findCard('Hana', 'Applied'),
        findCard('Mei', 'Screening'),
        findCard('Jonas', 'Offer'),
      ])
    ).map(card => card.props.accessibilityActions);
  const before = await lastRenders();

  await moveOnScreen('Ravi', 'Applied', 'Screening');

  expect(await findCard('Ravi', 'Screening')).toBeOnTheScreen();
  expect(screen.getByLabelText('Screening, 2 candidates')).toBeOnTheScreen();
  expect(
    (await lastRenders()).filter(render => !before.includes(render)),
  ).toHaveLength(0);

  await userEvent.longPress(await findCard('Ravi', 'Screening'));
  expect(
    (await lastRenders()).filter(render => !before.includes(render)),
  ).toHaveLength(4);
});

test('a move to a stage that has just been deleted says so and puts the card back', async () => {
  const { maya, openBoard } = await setUp(['Amara']);
  await openBoard();
  await setFaults(maya, { route: 'moveApplication', fail: 503 });
  await moveOnScreen('Amara', 'Applied', 'Offer');
  await findCard('Amara', 'Offer');

  await maya.call('deleteStage', {
    params: { id: await stageId(maya, 'Offer') },
  });
  await setFaults(maya);

  expect(
    await screen.findByText(/Couldn't move Amara.*This stage no longer exists/),
  ).toBeOnTheScreen();
  expect(await findCard('Amara', 'Applied')).toBeOnTheScreen();
});

test('someone whose move a teammate overtakes is told', async () => {
  const { maya, cards, openBoard } = await setUp(['Amara']);
  const tom = await addRecruiter(standIn, maya);
  await openBoard();
  await moveOnScreen('Amara', 'Applied', 'Screening');
  await waitFor(async () =>
    expect((await maya.call('listActivity', {})).items[0].kind).toBe(
      'stage_moved',
    ),
  );

  await moveOnServer(tom, cards.Amara, 'Offer');

  expect(
    await screen.findByText('Tom moved Amara Lee to Offer after you'),
  ).toBeOnTheScreen();
  expect(await findCard('Amara', 'Offer')).toBeOnTheScreen();
});

test('a placement that turns out to take the last opening asks afterwards', async () => {
  const { maya, job, cards, openBoard } = await setUp(['Amara', 'Ravi'], {
    openings: 2,
  });
  const tom = await addRecruiter(standIn, maya);
  await openBoard();
  await setFaults(maya, { route: 'moveApplication', fail: 503 });
  await moveOnScreen('Amara', 'Applied', 'Placed');
  await moveOnServer(tom, cards.Ravi, 'Placed');
  await setFaults(maya);

  await userEvent.press(await screen.findByLabelText('Fill job'));

  await waitFor(async () =>
    expect((await maya.call('getJob', { params: job })).status).toBe('filled'),
  );
});

test('cards sort by wait or name, and filter by words or staleness', async () => {
  const { maya, cards, openBoard } = await setUp(['Ravi', 'Zoë', 'Amara']);
  await moveOnServer(maya, cards.Zoë, 'Screening', 9);
  await moveOnServer(maya, cards.Amara, 'Screening', 3);
  await moveOnServer(maya, cards.Ravi, 'Screening');
  await openBoard();
  expect(
    await screen.findByLabelText('Zoë Lee, Screening, 9 days'),
  ).toBeOnTheScreen();
  expect(namesOnBoard()).toEqual(['Ravi Lee', 'Amara Lee', 'Zoë Lee']);

  await press('Filter and sort');
  await press('Latest move');
  await press('Longest waiting', 'radio');
  expect(namesOnBoard()).toEqual(['Zoë Lee', 'Amara Lee', 'Ravi Lee']);
  await press('Longest waiting');
  await press('Name', 'radio');
  expect(namesOnBoard()).toEqual(['Amara Lee', 'Ravi Lee', 'Zoë Lee']);

  await fill('Filter candidates', 'zoe');
  expect(namesOnBoard()).toEqual(['Zoë Lee']);
  await fill('Filter candidates', 'nobody');
  await press('Clear filters');
  await press('Waiting a week');
  expect(namesOnBoard()).toEqual(['Zoë Lee']);
});

test("the sheet's menu shows a card's history, and removes it after asking", async () => {
  const { maya, job, cards, openBoard } = await setUp(['Amara']);
  await moveOnServer(maya, cards.Amara, 'Offer');
  await openBoard();
  async function choose(item) {
    await pressCard('Amara', 'Offer');
    await userEvent.press(await screen.findByLabelText('More for Amara Lee'));
    await press(item);
  }

  await choose('History');
  expect(await screen.findByText(/moved Amara.* to Offer/)).toBeOnTheScreen();
  await userEvent.press(screen.getAllByLabelText('Close').at(-1));
  await choose('Remove from job');
  await press('Remove');

  expect(await screen.findByText('No candidates yet')).toBeOnTheScreen();
  await waitFor(async () =>
    expect((await maya.call('getPipeline', { params: job })).items).toEqual([]),
  );
});

test("a bulk move's toast excludes a card that the server skipped", async () => {
  const { maya, cards, openBoard } = await setUp(['Amara', 'Ravi', 'Hana']);
  await openBoard();
  await userEvent.longPress(await findCard('Amara', 'Applied'));
  await press('Select all');
  await press('Move 3 candidates');
  await setFaults(maya, { route: 'moveApplications', fail: 'request' });
  await press('Move to Offer');
  await screen.findByText('Moved 3 to Offer');
  await maya.call('removeApplication', { params: cards.Ravi });
  await setFaults(maya);

  await screen.findByText(/^Moved 2 of 3 to Offer/);
  await press('Undo');
  expect(await screen.findByText('2 moves undone')).toBeOnTheScreen();
});
