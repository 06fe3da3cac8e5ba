import type { ReactElement } from 'react';
import { CandidateField, type CandidateFieldProps } from './CandidateField';
import { doubtProps } from './doubtProps';
import { isBlank } from './formValues';

type Props = Pick<CandidateFieldProps, 'form' | 'next'>;

export const EmailAndPhone = ({ form, next }: Props): ReactElement => {
  const lacksBoth =
    isBlank(form.values.email) && Boolean(form.text('email').error);
  return (
    <>
      <CandidateField
        form={form}
        name="email"
        next="phone"
        kind="email"
        {...doubtProps(form, 'email')}
      />
      <CandidateField
        form={form}
        name="phone"
        next={next}
        kind="phone"
        {...(lacksBoth && { error: true })}
        {...doubtProps(form, 'phone')}
      />
    </>
  );
};
