/** A configuration or environment error. Its message is shown to the operator. */
export class SetupError extends Error {
  static because(sentence: string, cause: unknown): SetupError {
    const { message, code } = cause as NodeJS.ErrnoException;
    return new SetupError(`${sentence} (${message.trim() || code}).`, {
      cause,
    });
  }
}
