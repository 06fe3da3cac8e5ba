import { expect, test } from 'vitest';
import { suggestJob } from './suggestJob';

const jobs = [
  ['Senior Java Developer', 'Leeds'],
  ['C# Developer', 'Leeds'],
  ['Staff Nurse (nights)', 'York, UK'],
  ['Staff Nurse', 'Hull'],
  ['Accountant', 'Leeds'],
  ['Assistant Accountant', 'Leeds'],
  ['Café Manager', 'Leeds'],
].map(([title, location]) => ({ title, location, clientName: 'Larkfield' }));

test.each([
  ['Snr Java dev', '', 'Senior Java Developer'],
  ['Java Developer', '', 'Senior Java Developer'],
  ['Applying for the Java role', '', 'Senior Java Developer'],
  ['My CV', 'I saw that you need a cafe manager.', 'Café Manager'],
  ['C# developer', 'I was a senior Java developer.', 'C# Developer'],
  ['Assistant accountant', '', 'Assistant Accountant'],
  ['Accountant', '', 'Accountant'],
  ['Staff nurses in York', '', 'Staff Nurse (nights)'],
  ['Staff nurse', '', undefined],
  ['The developer job', '', undefined],
  ['Sales manager position', '', undefined],
  ['Dental nurse vacancy in Hull', '', undefined],
  ['My CV', 'Please find it attached.', undefined],
])('"%s", saying "%s", suggests %s', (subject, bodyText, title) => {
  expect(suggestJob(jobs, { subject, bodyText })?.title).toBe(title);
});
