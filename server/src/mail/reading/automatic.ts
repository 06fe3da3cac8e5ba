import { isNoReplyAddress, type AutomaticKind } from '@deskhand/core';
import type { Email } from 'postal-mime';
import { findHeader, getSender } from './headers';

type HeaderPatterns = Record<string, RegExp>;

const autoReplyHeaders: HeaderPatterns = {
  'auto-submitted': /^auto-replied/i,
  precedence: /^auto[_-]reply/i,
  'x-precedence': /^auto[_-]reply/i,
  'x-autoreply': /^(?!no|false)/i,
  'x-autorespond': /^(?!no|false)/i,
  'x-apple-action': /^vacation/i,
};

// List headers are no sign: a shared address such as jobs@ is often a group, which adds them to people's mail.
const noticeHeaders: HeaderPatterns = {
  'auto-submitted': /^(?!no\b)./i,
  precedence: /^(bulk|junk)/i,
  'content-type': /^multipart\/report/i,
};

/** Some Exchange servers mark their replies in no other way. */
const autoReplySubject =
  /^(automatic reply|auto[ -]?(reply|response)|out of office auto ?reply|automatische antwort|réponse automatique|respuesta automática|automatisch antwoord|risposta automatica) ?:/i;

function hasMatchingHeader(mail: Email, patterns: HeaderPatterns): boolean {
  return Object.entries(patterns).some(([name, pattern]) => {
    const value = findHeader(mail, name);
    return value !== undefined && pattern.test(value);
  });
}

/** Classifies a message that is not a delivery report. Returns null if a person wrote it. */
export function detectAutomaticKind(mail: Email): AutomaticKind | null {
  if (
    hasMatchingHeader(mail, autoReplyHeaders) ||
    autoReplySubject.test(mail.subject ?? '')
  ) {
    return 'auto_reply';
  }
  if (
    hasMatchingHeader(mail, noticeHeaders) ||
    isNoReplyAddress(getSender(mail).email)
  ) {
    return 'notice';
  }
  return hasMatchingHeader(mail, { 'return-path': /^< ?>$/ })
    ? 'auto_reply'
    : null;
}
