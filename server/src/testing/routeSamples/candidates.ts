import { freshEmail } from '../../../../dev/support';
import { recordSamples, type RouteSamples } from '../samples';

export const samples: RouteSamples = recordSamples(
  'Candidate',
  async ({ marker }) => ({ lastName: marker, email: freshEmail() }),
);
