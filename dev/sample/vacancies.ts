import type { JobStatus, RequestOf } from '@deskhand/core';

export type Vacancy = {
  client: { name: string; industry: string; website: string };
  contact: {
    firstName: string;
    lastName: string;
    position: string;
    email: string;
    phone: string;
  };
  job: Omit<RequestOf<'createJob'>['body'], 'clientId'>;
  status: JobStatus;
  /** How many cards stand in each stage, in order. */
  board: number[];
  qualification: string;
  titles: string[];
  skills: string[];
  employers: string[];
};

export const vacancies: Vacancy[] = [
  {
    client: {
      name: 'Larkfield Pay',
      industry: 'Payments',
      website: 'larkfield.example.com',
    },
    contact: {
      firstName: 'Grace',
      lastName: 'Whitlock',
      position: 'Head of Engineering',
      email: 'grace@larkfield.example.com',
      phone: '0113 496 0110',
    },
    job: {
      title: 'Senior Java Developer',
      location: 'Leeds',
      region: 'West Yorkshire',
      workplace: 'hybrid',
      salaryMin: 70_000,
      salaryMax: 85_000,
      openings: 2,
      skills: ['Java', 'Spring', 'Kafka'],
      publishToWebsite: true,
      postToBoards: true,
      description:
        'Build the services behind a fast-growing card payments platform. Java 21, Spring and Kafka, in a team of eight.\n\nTwo days a week in the Leeds office.',
    },
    status: 'open',
    board: [5, 4, 3, 2, 1, 2],
    qualification: 'BSc Computer Science',
    titles: [
      'Backend Engineer',
      'Java Developer',
      'Senior Java Engineer',
      'Platform Engineer',
    ],
    skills: [
      'Java',
      'Kotlin',
      'Spring',
      'Kafka',
      'AWS',
      'PostgreSQL',
      'Python',
    ],
    employers: ['Fernhill Bank', 'Quillon Software', 'Marlow Telecom'],
  },
  {
    client: {
      name: 'Oakmere Foods',
      industry: 'Food production',
      website: 'oakmere.example.com',
    },
    contact: {
      firstName: 'Ben',
      lastName: 'Adeyemi',
      position: 'Finance Director',
      email: 'ben@oakmere.example.com',
      phone: '0113 496 0111',
    },
    job: {
      title: 'Finance Manager',
      location: 'York',
      region: 'North Yorkshire',
      salaryMin: 52_000,
      salaryMax: 60_000,
      skills: ['ACCA', 'Budgeting', 'Month-end close'],
      publishToWebsite: true,
      postToBoards: true,
      description:
        'Lead a finance team of four at a family-owned food producer. You own the month-end close and the budget, and report to the Finance Director.',
    },
    status: 'open',
    board: [4, 3, 1, 1],
    qualification: 'BA Accounting and Finance',
    titles: [
      'Management Accountant',
      'Finance Manager',
      'Financial Controller',
    ],
    skills: [
      'ACCA',
      'Budgeting',
      'Month-end close',
      'Excel',
      'Sage',
      'Forecasting',
    ],
    employers: ['Harrow & Finch', 'Calder Packaging'],
  },
  {
    client: {
      name: 'Tidewell Health',
      industry: 'Healthcare',
      website: 'tidewell.example.com',
    },
    contact: {
      firstName: 'Moira',
      lastName: 'Kendrick',
      position: 'Matron',
      email: 'moira@tidewell.example.com',
      phone: '0113 496 0112',
    },
    job: {
      title: 'Theatre Nurse',
      location: 'Harrogate',
      employmentType: 'temp',
      salaryMin: 26,
      salaryMax: 32,
      salaryPeriod: 'hour',
      openings: 3,
      skills: ['Scrub', 'Recovery'],
      publishToWebsite: true,
      description:
        'Scrub and recovery shifts in two elective theatres, mostly orthopaedics. Weekdays only, with free parking. NMC registration is required.',
    },
    status: 'on_hold',
    board: [2, 3, 1],
    qualification: 'BSc Adult Nursing',
    titles: ['Staff Nurse', 'Theatre Nurse', 'Recovery Nurse'],
    skills: [
      'Scrub',
      'Recovery',
      'Wound care',
      'Infection control',
      'Cannulation',
    ],
    employers: ['Wharfe Valley Hospital', 'Stray View Clinic'],
  },
  {
    client: {
      name: 'Brindle Freight',
      industry: 'Logistics',
      website: 'brindle.example.com',
    },
    contact: {
      firstName: 'Stuart',
      lastName: 'Pell',
      position: 'Site Manager',
      email: 'stuart@brindle.example.com',
      phone: '0113 496 0113',
    },
    job: {
      title: 'Warehouse Lead',
      location: 'Hull',
      salaryMin: 31_000,
      salaryMax: 34_000,
      skills: ['Forklift', 'Stock control'],
      publishToWebsite: true,
      description:
        'Run the early shift of a chilled warehouse by the docks: twelve pickers, four loading bays and a stock count every Friday.',
    },
    status: 'open',
    board: [6, 2],
    qualification: 'Diploma in Logistics',
    titles: ['Warehouse Supervisor', 'Shift Leader', 'Warehouse Operative'],
    skills: [
      'Forklift',
      'Stock control',
      'Goods in',
      'Health and safety',
      'Rota planning',
    ],
    employers: ['Estuary Cold Store', 'Pennant Parcels'],
  },
  {
    client: {
      name: 'Kestrel Energy',
      industry: 'Renewables',
      website: 'kestrel.example.com',
    },
    contact: {
      firstName: 'Anya',
      lastName: 'Rowntree',
      position: 'People Partner',
      email: 'anya@kestrel.example.com',
      phone: '0113 496 0114',
    },
    job: {
      title: 'Data Analyst',
      location: 'Sheffield',
      employmentType: 'contract',
      salaryMin: 350,
      salaryMax: 420,
      salaryPeriod: 'day',
      skills: ['SQL', 'Power BI'],
      description:
        'Six months building the reports that show how forty wind farms perform, from the SQL underneath to the dashboards that engineers read each morning.',
    },
    status: 'draft',
    board: [],
    qualification: 'BSc Mathematics',
    titles: ['Data Analyst', 'BI Developer', 'Reporting Analyst'],
    skills: ['SQL', 'Power BI', 'Python', 'Excel', 'Tableau'],
    employers: ['Loxley Insurance', 'Marlow Telecom'],
  },
];
