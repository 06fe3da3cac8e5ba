import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components';
import {
  CandidateField,
  type CandidateFieldProps,
} from '../form/CandidateField';

type Props = CandidateFieldProps & {
  name: 'noticePeriod' | 'rightToWork' | 'source';
};

/** Free text, with the usual answers one tap away. */
export const AnswerField = ({ form, name, ...field }: Props): ReactElement => {
  const { t } = useTranslation();
  const answers = t(`candidates.answers.${name}`, { returnObjects: true });
  return (
    <CandidateField
      form={form}
      name={name}
      hint={
        <ChipRow wrap>
          {answers.map(answer => (
            <Chip
              key={answer}
              label={answer}
              selected={form.values[name] === answer}
              onPress={() => form.set(name, answer)}
            />
          ))}
        </ChipRow>
      }
      {...field}
    />
  );
};
