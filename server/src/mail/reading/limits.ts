const MB = 1024 * 1024;

/** What one message may cost. Only the first refuses it: past any other, its original is kept as an attachment. */
export const limits = {
  messageBytes: 36 * MB,
  characters: 200_000,
  attachments: 100,
  /** MIME parts of any kind. */
  parts: 1_000,
  /** The total size of the documents extracted from its ZIP archives. */
  unzippedBytes: 36 * MB,
  /** Messages attached to messages. */
  nesting: 5,
  reader: {
    processes: 2,
    timeoutMs: 20_000,
    memoryBytes: 768 * MB,
    idleMs: 60_000,
  },
};
