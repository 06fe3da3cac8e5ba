import { Worker } from 'node:worker_threads';
import { workerPath } from '../builtFiles';

/** The child's side of `startCappedProcess`. A handler that throws ends the process. */
export function serveRequests<Request, Response>(
  handle: (request: Request) => Promise<Response>,
): void {
  new Worker(workerPath('watchdog'), {
    workerData: {
      memoryBytes: Number(process.argv[2]),
      parentPid: process.ppid,
    },
  }).unref();
  process.on('message', async request =>
    process.send?.(await handle(request as Request)),
  );
  process.on('disconnect', () => process.exit());
  process.send?.('ready');
}
