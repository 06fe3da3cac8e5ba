import { SetupError } from '../setupError';

/** Only the level `problem` makes `deskhand doctor` exit with code 1. */
export type Finding = { level: 'ok' | 'note' | 'problem'; text: string };

export function createFinding(level: Finding['level'], text: string): Finding {
  return { level, text };
}

export function convertErrorToFinding(error: unknown): Finding {
  const setupError =
    error instanceof SetupError
      ? error
      : SetupError.because("It can't be checked", error);
  return createFinding('problem', setupError.message);
}
