const MB = 1024 * 1024;

/** What one file may cost. Pages and characters past a cap are left unread; the others make the file unreadable. */
export const limits = {
  fileBytes: 10 * MB,
  unpackedBytes: 30 * MB,
  pages: 30,
  scannedPages: 4,
  characters: 200_000,
  /** Fields are sought in this many lines, and this far into each. */
  lines: 2_000,
  lineLength: 2_000,
  text: {
    processes: 2,
    timeoutMs: 10_000,
    memoryBytes: 512 * MB,
    idleMs: 600_000,
  },
  ocr: {
    processes: 1,
    timeoutMs: 120_000,
    memoryBytes: 1024 * MB,
    idleMs: 10_000,
  },
};
