import fc from 'fast-check';
import { expect, test } from 'vitest';
import { errorsIn } from '../api/validate';
import { findBraces, placeholders } from './placeholders';
import { renderTemplate, templateFieldsSchema } from './template';

const wording = body => ({ name: 'Hello', subject: 'Hello', body });
const subjectsCalled = name => ({
  candidate: { firstName: name, lastName: name },
  contact: { firstName: name, lastName: name },
  job: { title: name, location: name, clientName: name },
  sender: { name },
  agency: { name },
});

test('an empty first name vanishes with its space, and any other gap is reported', () => {
  expect(
    renderTemplate(wording('Hi {{candidate.firstName}}, on {{ job.title }}'), {
      candidate: { firstName: '', lastName: 'Berg' },
    }),
  ).toMatchObject({ body: 'Hi, on {{ job.title }}', missing: ['job.title'] });
});

test('a value stays text', () => {
  const subjects = subjectsCalled('$& {{agency.name}}');
  expect(renderTemplate(wording('{{job.title}}'), subjects).body).toBe(
    '$& agency.name',
  );
});

test.each([
  '{{candidate.salary}}',
  '{{constructor}}',
  '{{first name}}',
  '{{job.title}',
  '{job.title}',
  'job.title}}',
  '{firstName}',
  '{{}}',
])('%s is refused by name', text => {
  expect(errorsIn(templateFieldsSchema, wording(`Hi ${text}`))).toEqual({
    body: `${text} isn't a placeholder`,
  });
});

test('a template that can be saved never shows a reader a placeholder', () => {
  const piece = fc.constantFrom(
    ...['{', '}', '{{', '}}', ' ', 'x', 'job.', 'job.title'],
    ...placeholders.map(name => `{{${name}}}`),
  );
  const text = fc.array(piece, { maxLength: 5 }).map(pieces => pieces.join(''));
  fc.assert(
    fc.property(text, text, (body, name) => {
      fc.pre(templateFieldsSchema.safeParse(wording(body)).success);
      const mail = renderTemplate(wording(body), subjectsCalled(name));
      fc.pre(mail.missing.length === 0);
      expect(mail.body).not.toMatch(/\{\{|\}\}/);
      expect(findBraces(mail.body)).toBeUndefined();
    }),
    { seed: 7, numRuns: 500 },
  );
});
