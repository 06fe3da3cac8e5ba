/** Starts a step of `total` units, and returns the callback that advances it. */
export type ProgressReporter = (
  stepName: string,
  total: number,
) => (increment: number) => void;

/** Redraws one line per step on a TTY. Otherwise prints a line every ten seconds. */
export const printProgress: ProgressReporter = (stepName, total) => {
  const { stdout } = process;
  const intervalMs = stdout.isTTY ? 100 : 10_000;
  let completed = 0;
  let printedAt = performance.now();
  return increment => {
    completed += increment;
    const isComplete = completed >= total;
    if (
      increment > 0 &&
      (isComplete || performance.now() - printedAt > intervalMs)
    ) {
      printedAt = performance.now();
      const line = `${stepName}: ${Math.floor((100 * completed) / total)}%`;
      stdout.write(line + (stdout.isTTY && !isComplete ? '\r' : '\n'));
    }
  };
};
