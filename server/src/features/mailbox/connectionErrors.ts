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

type FieldError = { field: 'host' | 'password' | 'folder'; message: string };
type Health = Pick<Mailbox, 'status' | 'failure'>;

/** IMAP response codes that do not indicate a wrong password. */
const transientCodes = ['UNAVAILABLE', 'LIMIT', 'INUSE', 'SERVERBUG'];

function describeHostError(error: ImapFlowError): string {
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

/** Never quotes the server's response, which could contain the password. */
export function describeConnectionError(thrown: unknown): FieldError {
  const error = thrown as ImapFlowError;
  if (thrown instanceof LostKeyError) {
    return { field: 'password', message: thrown.message };
  }
  if (transientCodes.includes(error.serverResponseCode ?? '')) {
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
    : { field: 'host', message: describeHostError(error) };
}

export const healthy: Health = { status: 'connected', failure: null };

export function getHealthAfterError(error: unknown): Health {
  const { field, message } = describeConnectionError(error);
  return {
    status: field === 'password' ? 'needs_password' : 'failing',
    failure: message,
  };
}
