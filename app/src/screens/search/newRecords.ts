import type { RecordType } from '@deskhand/core';
import type { IconName } from '../../components';
import type { ScreenName } from '../../navigation/types';
import type { Hue } from '../../theme';

export const newRecords = {
  candidate: {
    form: 'CandidateForm',
    icon: 'account-plus-outline',
    hue: 'brand',
  },
  contact: {
    form: 'ContactForm',
    icon: 'card-account-phone-outline',
    hue: 'teal',
  },
  client: { form: 'ClientForm', icon: 'domain', hue: 'violet' },
  job: { form: 'JobForm', icon: 'briefcase-plus-outline', hue: 'pink' },
} as const satisfies Record<
  RecordType,
  { form: ScreenName; icon: IconName; hue: Hue }
>;
