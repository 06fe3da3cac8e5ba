import { fork } from 'node:child_process';
import { constants, getPriority, setPriority } from 'node:os';

export type ProcessCaps = { timeoutMs: number; memoryBytes: number };

export type CappedProcess<Request, Response> = {
  /** Resolves to null if the request crashed the process or exceeded a limit. */
  sendRequest(request: Request): Promise<Response | null>;
  isAlive(): boolean;
  stop(): Promise<void>;
};

const outsideSignals = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Starts a script that calls `serveRequests`, below the server's priority. */
export function startCappedProcess<Request extends object, Response>(
  script: string,
  caps: ProcessCaps,
  execArgv: string[] = [],
): CappedProcess<Request, Response> {
  const child = fork(script, [String(caps.memoryBytes)], {
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    execArgv,
    // It opens strangers' files, so it gets none of the server's secrets.
    env: {},
  });
  let alive = true;
  let stopped = false;
  const ended = new Promise<void>(resolve => {
    const end = (): void => {
      alive = false;
      deliver(null);
      resolve();
    };
    child.on('exit', end).on('error', end);
  });
  if (child.pid) {
    const { PRIORITY_BELOW_NORMAL, PRIORITY_LOW } = constants.priority;
    setPriority(
      child.pid,
      Math.min(getPriority() + PRIORITY_BELOW_NORMAL, PRIORITY_LOW),
    );
  }

  let deliver: (message: Response | null) => void;
  child.on('message', message => deliver(message as Response));
  const nextMessage = (): Promise<Response | null> =>
    new Promise(resolve => {
      deliver = resolve;
    });
  const ready = nextMessage();

  return {
    async sendRequest(request) {
      await ready;
      if (!alive) {
        throw new Error(`${script} is not running.`);
      }
      const timer = setTimeout(() => child.kill('SIGKILL'), caps.timeoutMs);
      child.send(request);
      const response = await nextMessage();
      clearTimeout(timer);
      if (
        response === null &&
        (stopped || outsideSignals.includes(child.signalCode ?? ''))
      ) {
        throw new Error(`${script} was stopped before it responded.`);
      }
      return response;
    },
    isAlive: () => alive && !child.killed,
    stop() {
      stopped = true;
      child.kill('SIGKILL');
      return ended;
    },
  };
}
