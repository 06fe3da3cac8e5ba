import {
  echoOfName,
  readPersonName,
  type PersonName,
} from '../phrases/personName';
import { scoreAsJobTitle } from '../phrases/phraseKinds';
import type { ResumeHints } from '../types';
import { isSharedMailbox } from '../phrases/emailAddresses';
import { doubtful, foundIn, type Found } from './found';

type Identity = { name?: Found<PersonName>; email?: Found };

/** Fills what the resume leaves out from the mail, but only where the sender seems to be the candidate. */
export function fillFromSender(
  { name, email }: Identity,
  sender: ResumeHints['sender'],
): Identity {
  const address = sender?.email.toLowerCase();
  if (!sender || !address || isSharedMailbox(address)) {
    return { name, email };
  }
  const displayName = sender.name
    .replace(/ (?:via|through) .*/i, '')
    .slice(0, 100);
  const senderName =
    Math.abs(scoreAsJobTitle(displayName)) > 1
      ? undefined
      : readPersonName(displayName);
  const echo = name
    ? echoOfName(name.value, `${displayName} ${address.split('@')[0]}`)
    : 0;
  const isCandidate = echo === 2 || email?.value === address;
  const isSomeoneElse = Boolean(
    name &&
    senderName?.last &&
    echo < 2 &&
    (senderName.last !== name.value.last ||
      senderName.first[0] !== name.value.first[0]),
  );
  if (!isCandidate && (isSomeoneElse || !(sender.relayed || echo === 1))) {
    return { name, email };
  }
  const source = { text: `${sender.name} <${address}>`.trim() };
  const confidence = isCandidate && !sender.relayed ? 0.75 : doubtful;
  return {
    name:
      name ??
      (senderName &&
        foundIn(
          source,
          senderName,
          senderName.isClear ? confidence : doubtful,
        )),
    email: email ?? foundIn(source, address, confidence),
  };
}
