import type { ReactElement } from 'react';
import type { CandidateForm } from '../form';
import { CandidateField } from '../form/CandidateField';
import { HistoryEditor } from './HistoryEditor';

type Props = { form: CandidateForm };

export const WorkEditor = ({ form }: Props): ReactElement => (
  <>
    <CandidateField form={form} name="title" next="employer" kind="name" />
    <CandidateField form={form} name="employer" kind="name" />
    <HistoryEditor form={form} field="employments" />
  </>
);
