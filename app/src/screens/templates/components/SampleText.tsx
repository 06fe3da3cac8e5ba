import { fillPlaceholders } from '@deskhand/core';
import type { ReactNode } from 'react';
import { Span } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectAgency, selectMe } from '../../../redux/selectors';

const samples = {
  candidate: { firstName: 'Amara', lastName: 'Osei' },
  contact: { firstName: 'Grace', lastName: 'Whitlock' },
  job: {
    title: 'Senior Java Developer',
    location: 'Leeds',
    clientName: 'Example Ltd',
  },
};

/** Inside a Text: a template's words, with sample values picked out and unknown placeholders in red. */
export const SampleText = ({ text }: { text: string }): ReactNode => {
  const sender = useAppSelector(selectMe);
  const agency = useAppSelector(selectAgency);
  return text.split(/(\{\{[^{}]{0,42}\}\})/).map((piece, index) => {
    if (index % 2 === 0) {
      return piece;
    }
    const value = fillPlaceholders(piece, { ...samples, sender, agency });
    return (
      <Span key={index} bold color={value === piece ? 'badInk' : 'brandInk'}>
        {value}
      </Span>
    );
  });
};
