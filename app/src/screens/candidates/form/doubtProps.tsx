import type { ParsedFieldName } from '@deskhand/core';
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
  const value = String(values[field]);
  const [before, ...after] = source.split(value);
  const quote = (
    <>
      {before}
      {after.length > 0 && (
        <Span bold color="ink">
          {value}
        </Span>
      )}
      {after.join(value)}
    </>
  );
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
