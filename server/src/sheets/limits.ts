/** What reading one sheet or ZIP may cost. */
export const limits = {
  unpackedMegabytes: 400,
  reader: { timeoutMs: 120_000, memoryBytes: 1536 * 2 ** 20 },
};
