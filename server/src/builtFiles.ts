import { fileURLToPath } from 'node:url';

// server/src and dist/server are equally deep, so this holds from source and from the bundle.
const inDist = (path: string): string =>
  fileURLToPath(new URL(`../../dist/${path}`, import.meta.url));

export const browserAppDir = inDist('web');

export function workerPath(name: string): string {
  return inDist(`server/${name}.worker.mjs`);
}
