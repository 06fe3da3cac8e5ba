import { afterAll, describe, expect, test } from 'vitest';
import { createResumeReader } from '.';
import { flowingLayouts } from './testing/flowingLayouts';
import { people } from './testing/people';
import { tabularLayouts } from './testing/tabularLayouts';
import { writeDocx } from './testing/writeDocx';
import { writePdf } from './testing/writePdf';

const reader = createResumeReader();
afterAll(() => reader.close());

const lastDigits = phone => phone?.replace(/\D/g, '').slice(-8);

describe.each([
  ['PDF', writePdf],
  ['DOCX', writeDocx],
])('%s', (_, write) => {
  test.each(Object.entries({ ...flowingLayouts, ...tabularLayouts }))(
    'reads everyone laid out as: %s',
    async (_, layout) => {
      for (const person of people) {
        const { isResume, resume } = await reader.read(
          await write(layout(person)),
          { country: 'GB' },
        );
        expect({
          ...resume,
          isResume,
          lastName: resume.lastName?.toLowerCase(),
          phone: lastDigits(resume.phone),
          skills: resume.skills.toSorted(),
        }).toMatchObject({
          isResume: true,
          firstName: person.firstName,
          lastName: person.lastName.toLowerCase(),
          email: person.email,
          otherEmails: [],
          phone: lastDigits(person.phone),
          otherPhones: [],
          title: person.title,
          location: expect.stringContaining(person.town),
          skills: person.skills.toSorted(),
          employments: person.jobs.map(({ town, ...job }) => job),
          education: [
            {
              institution: person.institution,
              qualification: person.qualification,
              start: '2008',
              end: '2011',
            },
          ],
        });
      }
    },
  );

  test('gives the text of one column after another, with wrapped lines rejoined', async () => {
    const sheet = tabularLayouts['LinkedIn export'](people[7]);
    const { text } = await reader.read(await write(sheet), { country: 'GB' });
    expect(text).toContain(people[7].skills.join('\n'));
    expect(text).toContain(`\n${people[7].email}\n`);
    expect(text).toMatch(/^• Looked after .* without fail$/m);
  });
});
