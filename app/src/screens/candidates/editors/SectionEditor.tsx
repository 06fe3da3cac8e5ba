import type { ReactElement } from 'react';
import type { CandidateForm } from '../form';
import type { SectionName } from '../sections';
import { AvailabilityEditor } from './AvailabilityEditor';
import { ContactEditor } from './ContactEditor';
import { HistoryEditor } from './HistoryEditor';
import { SkillsEditor } from './SkillsEditor';
import { SourceEditor } from './SourceEditor';
import { WorkEditor } from './WorkEditor';

type Props = { form: CandidateForm; section: SectionName };

export const SectionEditor = ({ form, section }: Props): ReactElement => {
  switch (section) {
    case 'contact':
      return <ContactEditor form={form} />;
    case 'skills':
      return <SkillsEditor form={form} />;
    case 'availability':
      return <AvailabilityEditor form={form} />;
    case 'work':
      return <WorkEditor form={form} />;
    case 'education':
      return <HistoryEditor form={form} field="education" />;
    case 'source':
      return <SourceEditor form={form} />;
  }
};
