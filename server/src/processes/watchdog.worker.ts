import { workerData } from 'node:worker_threads';

const { memoryBytes, parentPid } = workerData as {
  memoryBytes: number;
  parentPid: number;
};

// Heap limits ignore buffers and WebAssembly, and a busy main thread can watch nothing.
setInterval(() => {
  if (process.memoryUsage.rss() > memoryBytes || process.ppid !== parentPid) {
    process.kill(process.pid, 'SIGKILL');
  }
}, 50);
