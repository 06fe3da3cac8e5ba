import type { WriteTx } from '../../db/writeTx';

// None signs off: the sender's signature follows.
const starters = [
  {
    name: 'Thanks, received',
    subject: 'Thank you',
    paragraphs: ["Thanks, I've got this and will come back to you shortly."],
  },
  {
    name: 'Application received',
    subject: 'Thanks for getting in touch with {{agency.name}}',
    paragraphs: [
      'Hi {{candidate.firstName}},',
      "Thank you for sending your resume. I'll read it properly and come back to you as soon as I have a role that fits.",
    ],
  },
  {
    name: 'Book a call',
    subject: 'Time for a quick call?',
    paragraphs: [
      'Hi {{candidate.firstName}},',
      'Do you have 15 minutes for a call this week? Send me a few times that suit you, and the best number.',
    ],
  },
  {
    name: 'Interview invite',
    subject: 'Interview for {{job.title}} at {{client.name}}',
    paragraphs: [
      'Hi {{candidate.firstName}},',
      'Good news: {{client.name}} would like to interview you for the {{job.title}} role.',
      "Which days and times suit you over the next week? Once it's booked, I'll send the details and help you prepare.",
    ],
  },
  {
    name: 'Not this time',
    subject: 'Your application for {{job.title}}',
    paragraphs: [
      'Hi {{candidate.firstName}},',
      "Thank you for the time you put into the {{job.title}} role. I'm sorry to say that your application won't be going further.",
      "I'd be glad to talk it through, and to keep you in mind for other roles.",
    ],
  },
  {
    name: 'Offer next steps',
    subject: 'Next steps for {{job.title}} at {{client.name}}',
    paragraphs: [
      'Hi {{candidate.firstName}},',
      'Congratulations! {{client.name}} would like to make you an offer for the {{job.title}} role.',
      "I'll call you to go through the details and answer your questions. Please wait for the offer in writing before you hand in your notice.",
    ],
  },
  {
    name: 'Request feedback',
    subject: 'Your thoughts on the {{job.title}} candidates',
    paragraphs: [
      'Hi {{contact.firstName}},',
      'Have you had a chance to consider the candidates for the {{job.title}} role? Even a line on each helps me keep the right people interested.',
    ],
  },
];

export async function addStarterTemplates(tx: WriteTx): Promise<void> {
  for (const { paragraphs, ...fields } of starters) {
    await tx.insert('templates', { ...fields, body: paragraphs.join('\n\n') });
  }
}
