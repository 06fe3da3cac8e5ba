import { useState, type ReactElement } from 'react';
import { Columns } from '../../../components';
import { CandidateField } from './CandidateField';
import { doubtProps } from './doubtProps';
import { EmailAndPhone } from './EmailAndPhone';
import { ResumeExtras } from './ResumeExtras';
import { TermsField } from '../../../components/connected/TermsField';
import type { CandidateForm } from './useCandidateForm';

type Props = { form: CandidateForm };

export const quickFields = [
  'firstName',
  'lastName',
  'email',
  'phone',
  'title',
  'location',
  'skills',
] as const;

/** The short form, followed by whatever else its resume had to say. */
export const QuickFields = ({ form }: Props): ReactElement => {
  const first = doubtProps(form, 'firstName');
  const last = doubtProps(form, 'lastName');

  // An amber name needs the full width, and keeps it so that nothing moves under the typing.
  const [stacked, setStacked] = useState(false);
  if (!stacked && (first.tone || last.tone)) {
    setStacked(true);
  }
  const names = [
    <CandidateField
      key="first"
      form={form}
      name="firstName"
      next="lastName"
      kind="name"
      {...first}
    />,
    <CandidateField
      key="last"
      form={form}
      name="lastName"
      next="email"
      kind="name"
      {...last}
    />,
  ];

  return (
    <>
      {stacked ? names : <Columns>{names}</Columns>}
      <EmailAndPhone form={form} next="title" />
      <CandidateField
        form={form}
        name="title"
        next="location"
        kind="name"
        {...doubtProps(form, 'title')}
      />
      <CandidateField
        form={form}
        name="location"
        next="skills"
        kind="name"
        {...doubtProps(form, 'location')}
      />
      <TermsField
        field="skills"
        {...form.control('skills')}
        {...doubtProps(form, 'skills')}
      />
      <ResumeExtras form={form} />
    </>
  );
};
