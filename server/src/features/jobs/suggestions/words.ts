import { wordSet } from '../../../resumes/text';

/** Words in a job's title that say nothing about the person. */
export const advertWords = wordSet(`
  a an and at for in of on or the to with per
  remote hybrid onsite based permanent perm temporary temp contract ftc fixed term interim freelance
  full part time day days night nights shift shifts weekend weekends evening evenings month months
  cover urgent immediate start required wanted needed experienced qualified
`);

export const levelWords = wordSet(`
  senior snr sr junior jnr jr mid level lead principal staff chief head deputy
  graduate trainee apprentice intern band grade i ii iii
`);

/** Roles found in every trade: a Store Manager is no match for a Finance Manager. */
export const broadRoles = wordSet(`
  administrator admin adviser advisor agent analyst architect assistant associate clerk consultant
  controller coordinator designer developer director engineer executive leader manager officer
  operative operator partner programmer registered rep representative specialist supervisor team
  technician worker
`);

const synonyms = [
  ['developer', 'engineer', 'programmer'],
  ['senior', 'snr', 'sr'],
  ['junior', 'jnr', 'jr'],
  ['lead', 'leader', 'supervisor'],
  ['adviser', 'advisor'],
  ['administrator', 'administrative', 'administration', 'admin'],
  ['operative', 'operator'],
  ['representative', 'rep'],
  ['finance', 'financial'],
  ['accountant', 'accounting', 'accounts'],
  ['nurse', 'nursing', 'rgn', 'rn'],
  ['care', 'carer', 'caregiver'],
  ['electrician', 'electrical'],
  ['chef', 'cook'],
  ['labourer', 'laborer'],
  ['solicitor', 'lawyer', 'attorney'],
  ['hgv', 'lgv', 'truck', 'lorry'],
  ['forklift', 'flt'],
  ['hr', 'human resources'],
  ['qa', 'quality assurance', 'test', 'tester'],
  ['ux', 'user experience'],
  ['devops', 'sre', 'site reliability'],
  ['recruiter', 'recruitment', 'talent acquisition'],
  ['javascript', 'ecmascript'],
  ['postgresql', 'postgres'],
  ['kubernetes', 'k8s'],
  ['aws', 'amazon web services'],
  ['gcp', 'google cloud'],
  ['excel', 'microsoft excel', 'ms excel'],
  ['react', 'reactjs', 'react.js'],
];

/** The text and its other wordings. */
export function wordingsOf(text: string): string[] {
  return synonyms.find(group => group.includes(text.toLowerCase())) ?? [text];
}
