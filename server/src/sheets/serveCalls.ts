import { serveRequests } from '../processes/serveRequests';
import { FileRefusal } from './fileRefusal';

export type Calls = Record<string, (...values: never[]) => unknown>;
export type Answer = { result: unknown } | { refusal: string };

/** The child's side of `withReader`. */
export function serveCalls(calls: Calls): void {
  serveRequests<{ name: string; values: never[] }, Answer>(
    async ({ name, values }) => {
      try {
        return { result: await calls[name]?.(...values) };
      } catch (error) {
        return {
          refusal:
            error instanceof FileRefusal
              ? error.message
              : 'This file is damaged. Save it again and choose the new copy.',
        };
      }
    },
  );
}
