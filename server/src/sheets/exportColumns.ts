import type { SearchType } from '@deskhand/core';
import type { Rows } from '../db/tables';

const person = {
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
};

/** The heading of each exported field. An import knows all of them, for the types that it takes. */
export const exportColumns: {
  [Type in SearchType]: { [Field in keyof Rows[Type]]?: string };
} = {
  candidates: {
    ...person,
    title: 'Job title',
    employer: 'Employer',
    location: 'Location',
    skills: 'Skills',
    tags: 'Tags',
    otherEmails: 'Other emails',
    otherPhones: 'Other phones',
    links: 'Links',
    languages: 'Languages',
    payNow: 'Current pay',
    payWanted: 'Pay wanted',
    noticePeriod: 'Notice period',
    availableFrom: 'Available from',
    rightToWork: 'Right to work',
    source: 'Source',
    doNotContact: 'Do not contact',
    ownerId: 'Owner',
    employments: 'Work history',
    education: 'Education history',
  },
  contacts: {
    ...person,
    position: 'Position',
    clientName: 'Client',
    ownerId: 'Owner',
  },
  clients: {
    name: 'Client',
    website: 'Website',
    industry: 'Industry',
    ownerId: 'Owner',
  },
  jobs: {
    title: 'Job title',
    clientName: 'Client',
    status: 'Status',
    location: 'Location',
    employmentType: 'Employment type',
    salaryMin: 'Salary from',
    salaryMax: 'Salary to',
    currency: 'Currency',
    salaryPeriod: 'Salary period',
    openings: 'Openings',
    skills: 'Skills',
    ownerId: 'Owner',
    description: 'Description',
  },
};

/** What the file of rejected rows adds. They are left out when that file is corrected and imported. */
export const rejectionHeadings = ['Rejected row', 'Reason rejected'];
