import { isNoReplyAddress, type AutomaticKind } from '@deskhand/core';
import type { ParsedMail } from 'mailparser';
import { headerOf, senderOf } from './headers';

type Signs = Record<string, RegExp>;

const autoReplySigns: Signs = {
  'auto-submitted': /^auto-replied/i,
  precedence: /^auto[_-]reply/i,
  'x-precedence': /^auto[_-]reply/i,
  'x-autoreply': /^(?!no|false)/i,
  'x-autorespond': /^(?!no|false)/i,
  'x-apple-action': /^vacation/i,
};

// List headers are no sign: a shared address such as jobs@ is often a group, which adds them to people's mail.
const noticeSigns: Signs = {
  'auto-submitted': /^(?!no\b)./i,
  precedence: /^(bulk|junk)/i,
  'content-type': /^multipart\/report/i,
};

/** Some Exchange servers mark their replies in no other way. */
const awaySubject =
  /^(automatic reply|auto[ -]?(reply|response)|out of office auto ?reply|automatische antwort|réponse automatique|respuesta automática|automatisch antwoord|risposta automatica) ?:/i;

/** What the headers say of a message that is no delivery report. Null if a person wrote it. */
export function automaticKindOf(mail: ParsedMail): AutomaticKind | null {
  const shows = (signs: Signs): boolean =>
    Object.entries(signs).some(([name, sign]) => {
      const value = headerOf(mail, name);
      return value !== undefined && sign.test(value);
    });
  if (shows(autoReplySigns) || awaySubject.test(mail.subject ?? '')) {
    return 'auto_reply';
  }
  if (shows(noticeSigns) || isNoReplyAddress(senderOf(mail).email)) {
    return 'notice';
  }
  return shows({ 'return-path': /^< ?>$/ }) ? 'auto_reply' : null;
}
