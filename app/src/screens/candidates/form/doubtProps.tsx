import type { ParsedFieldName } from '@deskhand/core';
import type { ReactNode } from 'react';
import {
  LinkButton,
  MetaItem,
  Span,
  type FieldProps,
} from '../../../components';
import { i18n } from '../../../i18n';
import type { CandidateForm } from './useCandidateForm';

type DoubtProps = Pick<
  FieldProps,
  'tone' | 'labelSide' | 'action' | 'hint' | 'accessibilityHint'
>;

function withValueBold(line: string, value: string): ReactNode {
  const start = line.toLowerCase().indexOf(value.toLowerCase());
  const end = start + value.length;
  return start < 0 ? (
    line
  ) : (
    <>
      {line.slice(0, start)}
      <Span bold color="ink">
        {line.slice(start, end)}
      </Span>
      {line.slice(end)}
    </>
  );
}

/** Turns a field amber, with the resume's line under it, for as long as its value is in doubt. */
export function doubtProps(
  { review, values }: CandidateForm,
  field: ParsedFieldName,
): DoubtProps {
  const doubt = review.doubtAbout(field);
  if (!doubt) {
    return {};
  }
  const { source } = doubt;
  const quote = withValueBold(source, String(values[field]));
  return {
    tone: 'amber',
    accessibilityHint: i18n.t('candidates.review.spoken', { source }),
    labelSide: (
      <MetaItem
        bold
        icon="alert"
        color="amberInk"
        label={i18n.t('candidates.review.check')}
      />
    ),
    action: (
      <LinkButton
        small
        color="amberInk"
        label={i18n.t('candidates.review.looksRight')}
        onPress={() => review.confirm(field)}
      />
    ),
    hint: <MetaItem icon="format-quote-open" numberOfLines={3} label={quote} />,
  };
}
