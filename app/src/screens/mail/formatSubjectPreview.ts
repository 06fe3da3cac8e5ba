import { placeholders } from '@deskhand/core';
import { i18n } from '../../i18n';

/** Replaces each unfilled placeholder in `subject` with its label, such as "[Job title]". */
export function formatSubjectPreview(subject: string): string {
  return subject.replace(/\{\{ ?([\w.]{1,40}) ?\}\}/g, (match, name) => {
    const placeholder = placeholders.find(knownName => knownName === name);
    return placeholder
      ? `[${i18n.t(`templates.placeholders.${placeholder}`)}]`
      : match;
  });
}
