import { screen, userEvent, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import { wordFile } from '../../../../dev/support/wordFile';
import {
  addCandidate,
  addOpenJob,
  fill,
  foundAgency,
  press,
  renderApp,
  standIn,
} from '../../testing';

async function saveRosa(email) {
  await fill('First name', 'Rosa');
  await fill('Email', email);
  await press('Save candidate');
}

/** Stands in for the native uploader, around a file that the server really reads. */
async function uploadVagueResume(user, email) {
  const name = 'Amara-Osei.docx';
  const bytes = await wordFile([
    `Write to ${email} or try 07700 900418 or 0113 496 0555.`,
    'Skills',
    'Java, Terraform',
  ]);
  const file = await user.upload('uploadFile', name, bytes);
  const request = Promise.resolve({
    info: () => ({ status: 201 }),
    text: () => JSON.stringify(file),
  });
  request.uploadProgress = () => request;
  jest.mocked(BlobUtil.fetch).mockReturnValueOnce(request);
  await press(/^Upload a resume/);
  await screen.findByText('Terraform');
}

test('a doubtful field is amber until it is confirmed or edited', async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya, 'search/candidate-form');
  await uploadVagueResume(maya, 'amara@example.com');
  const doubts = screen.getAllByText('Check this').length;
  expect(screen.getByText(`${doubts} fields to check`)).toBeOnTheScreen();

  await userEvent.press(screen.getAllByText('Looks right')[0]);
  await fill('Phone', '0113 496 0777');
  expect(screen.queryAllByText('Check this')).toHaveLength(doubts - 2);
});

test('removing a resume takes back its values, but not typed ones', async () => {
  const maya = await foundAgency(standIn);
  await renderApp(maya, 'search/candidate-form');
  await uploadVagueResume(maya, 'amara@example.com');
  await fill('Phone', '0113 496 0777');
  await press('Remove Amara-Osei.docx');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0113 496 0777');
  expect(screen.queryByText('Terraform')).toBeNull();
});

test('Update existing adds skills and the resume, leaves amber values out, and joins the job', async () => {
  const maya = await foundAgency(standIn);
  const params = await addCandidate(maya, {
    skills: ['SQL'],
  });
  const job = await addOpenJob(maya);
  await renderApp(maya, `search/candidate-form?jobId=${job.id}`);
  await uploadVagueResume(maya, params.email);
  await fill('First name', 'Amara');
  await userEvent.press(screen.getAllByText('Looks right').at(-1));
  await press('Save candidate');
  await press('Update existing');

  await waitFor(async () =>
    expect(await maya.call('getCandidateOverview', { params })).toMatchObject({
      jobCount: 1,
      candidate: {
        phone: null,
        skills: ['SQL', 'Java', 'Terraform'],
        resumeFileId: expect.any(String),
      },
    }),
  );
});

test('a recently deleted duplicate can be restored and opened', async () => {
  const maya = await foundAgency(standIn);
  const params = await addCandidate(maya);
  await maya.call('deleteCandidate', { params });
  await renderApp(maya, 'search/candidate-form');
  await saveRosa(params.email);
  await press('Restore');
  await press('Open existing');

  expect(
    await screen.findByRole('heading', { name: 'Amara Osei' }),
  ).toBeOnTheScreen();
});

test('leaving a changed form asks first', async () => {
  await renderApp(await foundAgency(standIn), 'search/candidate-form');
  await fill('First name', 'Rosa');
  await press('Close');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test("a section is added from the profile, without undoing a teammate's edit", async () => {
  const maya = await foundAgency(standIn);
  const params = await addCandidate(maya);
  await renderApp(maya, `search/candidate/${params.id}`);
  await press('Add Work history');
  await fill('Job title', 'Rigger');
  await maya.call('updateCandidate', { params, body: { title: 'Foreman' } });
  await fill('From', 'spring');
  await press('Save');
  await screen.findByText(/^Enter a year/);
  await fill('From', '3/2021');
  await press('Still works here');
  await press('Save');

  expect(await screen.findByText('Mar 2021 – Present')).toBeOnTheScreen();
  expect(await maya.call('getCandidate', { params })).toMatchObject({
    title: 'Foreman',
    employments: [{ title: 'Rigger', start: '2021-03', end: 'present' }],
  });
});
