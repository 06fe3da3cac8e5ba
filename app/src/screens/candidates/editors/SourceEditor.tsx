import type { ReactElement } from 'react';
import type { CandidateForm } from '../form';
import { TermsField } from '../../../components/connected/TermsField';
import { AnswerField } from './AnswerField';

type Props = { form: CandidateForm };

export const SourceEditor = ({ form }: Props): ReactElement => (
  <>
    <AnswerField form={form} name="source" next="tags" />
    <TermsField field="tags" {...form.control('tags')} />
  </>
);
