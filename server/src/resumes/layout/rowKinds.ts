import { findHeadingKind } from '../phrases/headings';
import { findLabelKind } from '../phrases/labels';
import { isPeriod } from '../phrases/periods';
import { isUpperCase } from '../text';
import { presentWords } from '../words/calendar';
import { textOf, type Fragment, type Row } from './rows';

type RowKind = 'ornament' | 'bullet' | 'heading' | 'date' | 'label' | 'text';

/** Each fragment is asked about once for every gutter tried. */
const knownKinds = new WeakMap<Fragment, RowKind>();

function readKind(fragment: Fragment): RowKind {
  const text = textOf(fragment);
  if (text.endsWith(':')) {
    return 'label';
  }
  // In plain type "Training" or "Projects" is as likely an item of a list.
  const heading = findHeadingKind(text);
  const isStyled =
    fragment.size > 12 || isUpperCase(text) || fragment.runs[0]?.bold;
  if (
    heading &&
    (isStyled || !['certificates', 'projects', 'other'].includes(heading))
  ) {
    return 'heading';
  }
  if (isPeriod(text) || presentWords.includes(text.toLowerCase())) {
    return 'date';
  }
  return (findLabelKind(text) ?? 'link') === 'link' ? 'text' : 'label';
}

/** What a row opens with. */
export function kindOfRow({ fragments }: Row): RowKind {
  const first = fragments.find(({ runs }) =>
    runs.some(run => /[\p{L}\d]/u.test(run.text)),
  );
  if (!first) {
    return 'ornament';
  }
  if (/^[•·▪●◦\uf0b7\uf0a7-]/.test(fragments[0]?.runs[0]?.text ?? '')) {
    return 'bullet';
  }

  const kind = knownKinds.get(first) ?? readKind(first);
  knownKinds.set(first, kind);
  return kind;
}

export const isHeading = (row: Row): boolean => kindOfRow(row) === 'heading';
