/// <reference types="vite/client" />
import type { RouteSamples } from './samples';

export const samples: RouteSamples = Object.assign(
  {},
  ...Object.values(
    import.meta.glob('./routeSamples/*.ts', { eager: true, import: 'samples' }),
  ),
);
