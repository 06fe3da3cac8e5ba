import type { LazyScreen } from './createLazyScreen';

/** An area's screens, each with its address in browsers and links. Params are text, so they fit in one. */
export type ScreenTable<Params> = {
  [Name in keyof Params]: {
    component: LazyScreen<{ route: { params: Params[Name] } }>;
    path: string;
    /** Rises from the bottom instead of sliding in. */
    form?: boolean;
    managersOnly?: boolean;
  };
};
