export type Clock = {
  now(): number;
  /** Returns the function that calls it off. */
  after(delayMs: number, run: () => void): () => void;
};

export const deviceClock: Clock = {
  now: () => Date.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};
