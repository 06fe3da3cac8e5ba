import type { Mailbox } from '@deskhand/core';
import type { ImapFlowError } from 'imapflow';
import { PrivateHostError } from '../../network/guardHost';

export class LostKeyError extends Error {
  constructor() {
    super(
      "The server's secret key has changed, so the saved password can't be read. Enter the password again.",
    );
  }
}

type Trouble = { field: 'host' | 'password' | 'folder'; message: string };
type Health = Pick<Mailbox, 'status' | 'failure'>;

/** Refusals that say nothing about the password. */
const passingCodes = ['UNAVAILABLE', 'LIMIT', 'INUSE', 'SERVERBUG'];

function describeHostTrouble(error: ImapFlowError): string {
  const code = String(error.code);
  if (error instanceof PrivateHostError) {
    return error.message;
  }
  if (code === 'ENOTFOUND') {
    return 'No mail server has this name.';
  }
  if (/CERT|SELF_SIGNED|UNABLE_TO_VERIFY/.test(code)) {
    return "The mail server's certificate can't be trusted, so the password was not sent.";
  }
  if (error.tlsFailed || code.startsWith('ERR_SSL')) {
    return 'The mail server offers no encryption of this kind on this port, so the password was not sent.';
  }
  return "Couldn't reach the mail server.";
}

/** In our own words: a server's answer could quote the password. */
export function explain(thrown: unknown): Trouble {
  const error = thrown as ImapFlowError;
  if (thrown instanceof LostKeyError) {
    return { field: 'password', message: thrown.message };
  }
  if (passingCodes.includes(error.serverResponseCode ?? '')) {
    return { field: 'host', message: 'The mail server is busy.' };
  }
  if (error.authenticationFailed) {
    return {
      field: 'password',
      message: 'The mail server refused this address or password.',
    };
  }
  return error.mailboxMissing
    ? { field: 'folder', message: 'The mailbox has no folder of this name.' }
    : { field: 'host', message: describeHostTrouble(error) };
}

export const healthy: Health = { status: 'connected', failure: null };

export function healthAfter(error: unknown): Health {
  const { field, message } = explain(error);
  return {
    status: field === 'password' ? 'needs_password' : 'failing',
    failure: message,
  };
}
