/** Aborts on SIGINT or SIGTERM, replacing the default handlers that exit the process. */
export function createShutdownSignal(): AbortSignal {
  const controller = new AbortController();
  const requestShutdown = (): void => controller.abort();
  process.on('SIGINT', requestShutdown).on('SIGTERM', requestShutdown);
  return controller.signal;
}
