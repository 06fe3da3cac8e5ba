type ScreenCase = {
  /** Each `:name` is replaced with that id from `createFixtures`. */
  path: string;
  /** Text that the screen shows once its data has loaded. */
  expectedText: string;
};

export const screenCases: ScreenCase[] = [
  { path: 'search', expectedText: 'Amara Osei' },
  { path: 'search/candidate/:candidateId', expectedText: 'amara@example.com' },
  {
    path: 'search/candidate/:candidateId?section=notes',
    expectedText: 'Strong on Kafka',
  },
  {
    path: 'search/candidate/:candidateId?section=timeline',
    expectedText: 'Senior Java Developer',
  },
  {
    path: 'search/candidate-form?id=:candidateId',
    expectedText: 'Save candidate',
  },
  { path: 'search/resume/:resumeFileId', expectedText: 'Fernhill Group' },
  { path: 'search/client/:clientId', expectedText: 'Grace Whitlock' },
  { path: 'search/client/:clientId/contacts', expectedText: 'Grace Whitlock' },
  {
    path: 'search/client/:clientId/jobs',
    expectedText: 'Senior Java Developer',
  },
  { path: 'search/client-form?id=:clientId', expectedText: 'Save client' },
  { path: 'search/contact/:contactId', expectedText: 'Grace Whitlock' },
  { path: 'search/contact-form?id=:contactId', expectedText: 'Save contact' },
  { path: 'search/follow-ups', expectedText: 'Strong on Kafka' },
  { path: 'search/mentions', expectedText: 'Fee agreed' },
  { path: 'jobs', expectedText: 'Senior Java Developer' },
  { path: 'jobs/job/:jobId', expectedText: 'Amara Osei' },
  {
    path: 'jobs/job/:jobId?section=details',
    expectedText: 'Payments platform',
  },
  { path: 'jobs/job-form?id=:jobId', expectedText: 'Save job' },
  { path: 'jobs/advert/:jobId', expectedText: 'Save advert' },
  { path: 'jobs/add-candidates/:jobId', expectedText: 'Per Lund' },
  { path: 'jobs/review-stage/:jobId/:stageId', expectedText: 'Amara Osei' },
  { path: 'jobs/placement/:jobId/:placementId', expectedText: 'Imran Osei' },
  {
    path: 'jobs/shortlist/:jobId/:applicationId',
    expectedText: 'Grace Whitlock',
  },
  {
    path: 'jobs/interview/:jobId/:applicationId',
    expectedText: 'Grace Whitlock',
  },
  { path: 'jobs/interviews', expectedText: 'Amara Osei' },
  { path: 'inbox', expectedText: 'Night shifts' },
  { path: 'inbox/thread/:threadId', expectedText: 'My resume is attached.' },
  {
    path: 'inbox/review/:attachmentId?emailId=:emailId',
    expectedText: 'First name',
  },
  { path: 'inbox/new-resumes', expectedText: 'First name' },
  { path: 'inbox/compose', expectedText: 'New email' },
  { path: 'activity', expectedText: 'Tom' },
  { path: 'activity/count/stageMoves', expectedText: 'Imran Osei' },
  { path: 'activity/funnel', expectedText: 'moved on' },
  { path: 'more', expectedText: 'Pipeline stages' },
  { path: 'more/profile', expectedText: 'This device' },
  { path: 'more/profile-form', expectedText: 'Save profile' },
  { path: 'more/delete-account', expectedText: 'Delete' },
  { path: 'more/agency', expectedText: 'Save details' },
  { path: 'more/about', expectedText: 'Your data' },
  { path: 'more/team', expectedText: 'Tom Lindqvist' },
  { path: 'more/stages', expectedText: 'Screening' },
  { path: 'more/templates', expectedText: 'An update' },
  { path: 'more/template?id=:templateId', expectedText: 'Save template' },
  { path: 'more/triggers', expectedText: 'Moved to Offer' },
  { path: 'more/trigger?id=:triggerId', expectedText: 'Save trigger' },
  { path: 'more/feeds', expectedText: 'Indeed' },
  { path: 'more/feeds/indeed', expectedText: 'Indeed' },
  { path: 'more/careers-page', expectedText: 'Save careers page' },
  { path: 'more/mailbox', expectedText: 'Fastmail' },
  { path: 'more/mailbox-form?provider=gmail', expectedText: 'App password' },
  { path: 'more/forwarding', expectedText: 'Forward it instead' },
  { path: 'more/imports', expectedText: 'list.csv' },
  {
    path: 'more/import-sheet/candidates/:csvFileId?fileName=list.csv',
    expectedText: 'Start import',
  },
  { path: 'more/import/:importId', expectedText: '1 candidate' },
  { path: 'more/duplicates', expectedText: 'Owen Pryce' },
  { path: 'more/merge/:originalId/:duplicateId', expectedText: 'Owen Pryce' },
  { path: 'more/deleted', expectedText: 'Rory Ellwood' },
  { path: 'more/sync', expectedText: 'Everything is synced' },
];
