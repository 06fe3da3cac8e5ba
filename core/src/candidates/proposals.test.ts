import { expect, test } from 'vitest';
import { blankCandidate, candidatePatchSchema } from './candidate';
import { applyProposals, proposeChanges } from './proposals';

const role = (title, end = null) => ({
  title,
  employer: 'Fernhill',
  start: null,
  end,
});

const existing = {
  ...blankCandidate,
  firstName: 'Idris',
  email: 'idris@example.com',
  otherEmails: ['work@example.com'],
  phone: '+441134960123',
  title: 'Developer',
  skills: ['Java'],
  links: ['https://www.example.com/idris/'],
  employments: [role('Developer', 'present')],
};

const propose = (incoming, held = existing) =>
  proposeChanges(held, { ...blankCandidate, ...incoming }, 'GB');

test('proposes nothing for blanks or for another spelling of what is known', () => {
  expect(
    propose({
      firstName: ' IDRIS ',
      email: 'Work@example.com',
      phone: '0113 496 0123',
      skills: ['java'],
      links: ['example.com/idris'],
      employments: [role('developer', '2024')],
    }),
  ).toEqual([]);
});

test('only adds to lists, with new jobs first', () => {
  const proposals = propose({ skills: ['SQL'], employments: [role('Lead')] });
  expect(applyProposals(existing, proposals)).toEqual({
    skills: ['Java', 'SQL'],
    employments: [role('Lead'), role('Developer', 'present')],
  });
});

test('keeps a replaced email or phone as a further one', () => {
  const proposals = propose({
    email: 'new@example.com',
    otherEmails: ['third@example.com'],
    phone: '0113 496 0999',
  });
  expect(applyProposals(existing, proposals)).toEqual({
    email: 'new@example.com',
    otherEmails: ['idris@example.com', 'work@example.com', 'third@example.com'],
    phone: '0113 496 0999',
    otherPhones: ['+441134960123'],
  });
});

test('never grows a list past its limit', () => {
  const skills = prefix => Array.from({ length: 150 }, (_, n) => prefix + n);
  const held = { ...existing, skills: skills('old') };
  const patch = applyProposals(held, propose({ skills: skills('new') }, held));
  expect(candidatePatchSchema.parse(patch).skills).toHaveLength(200);
});
