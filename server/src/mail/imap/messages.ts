import type {
  FetchMessageObject,
  FetchQueryObject,
  ImapFlow,
  SearchObject,
} from 'imapflow';

/** In rising order. */
export async function searchUids(
  imap: ImapFlow,
  from: number,
  criteria: SearchObject = {},
): Promise<number[]> {
  const query = { ...criteria, uid: `${from}:*` };
  const uids = await imap.search(query, { uid: true });
  if (!uids) {
    throw new Error('The search failed');
  }
  // "N:*" always matches the newest message, even one below N.
  return uids.filter(uid => uid >= from).sort((a, b) => a - b);
}

/** Undefined for a message that has left the folder. */
export async function findMessage(
  imap: ImapFlow,
  uid: number,
  parts: FetchQueryObject,
): Promise<FetchMessageObject | undefined> {
  const message = await imap.fetchOne(String(uid), parts, { uid: true });
  // A closed connection finds nothing either.
  if (!imap.usable) {
    throw new Error('The connection closed');
  }
  return message || undefined;
}

/** Resolves when mail arrives, the connection ends, or the time is up. */
export function nextNews(imap: ImapFlow, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(wake, timeoutMs).unref();
    function wake(): void {
      clearTimeout(timer);
      imap.off('exists', wake).off('close', wake);
      resolve();
    }
    imap.on('exists', wake).on('close', wake);
  });
}
