import type { CandidateFields, Proposal } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup, SectionLabel, Span } from '../../../components';
import { useDetailText } from '../../../hooks/useDetailText';
import type { Proposals } from '../useProposals';
import { ChoiceRow } from './ChoiceRow';

type Props = {
  label?: string;
  existing: CandidateFields;
  proposals: Proposals;
  /** Further rows. */
  children?: ReactNode;
};

export const ProposalList = ({
  label,
  existing,
  proposals,
  children,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const textOf = useDetailText();

  function leadIn(proposal: Proposal): string {
    if ('added' in proposal) {
      return `${t('common.add')} `;
    }
    const from = existing[proposal.field];
    return from ? `${textOf(proposal.field, from)} → ` : '';
  }

  return (
    <View>
      {label ? <SectionLabel label={label} /> : null}
      <RowGroup>
        {proposals.all.map(proposal => {
          const { field } = proposal;
          const value = 'added' in proposal ? proposal.added : proposal.to;
          return (
            <ChoiceRow
              key={field}
              label={t(`candidates.fields.${field}`)}
              doubt={proposals.doubtAbout(field)}
              checked={proposals.isTicked(field)}
              onChange={ticked => proposals.tick(field, ticked)}
            >
              <Span color="inkSoft">{leadIn(proposal)}</Span>
              <Span bold>{textOf(field, value)}</Span>
            </ChoiceRow>
          );
        })}
        {children}
      </RowGroup>
    </View>
  );
};
