import { pino, type DestinationStream, type Logger } from 'pino';

/** An error's message can quote a record, so only its type, code and frames are logged. */
function describeError(error: Error & { code?: unknown }): object {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .filter(line => line.startsWith('    at '))
      .map(line => line.trim()),
  };
}

export function createLog(destination?: DestinationStream): Logger {
  return pino(
    {
      level: 'warn',
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: describeError },
    },
    destination,
  );
}
