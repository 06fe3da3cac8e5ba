import { workerPath } from '../builtFiles';
import { invalid } from '../errors';
import { startCappedProcess } from '../processes/cappedProcess';
import { limits } from './limits';
import type { Answer, Calls } from './serveCalls';

export type Reader<Served extends Calls> = <Name extends keyof Served>(
  name: Name,
  ...values: Parameters<Served[Name]>
) => Promise<Awaited<ReturnType<Served[Name]>>>;

const tooCostly = 'This file is too large to read. Split it into smaller ones.';

/** Runs a worker that calls `serveCalls` for as long as `work` takes. It answers one call at a time. */
export async function withReader<Served extends Calls, Result>(
  worker: string,
  work: (call: Reader<Served>) => Promise<Result>,
): Promise<Result> {
  const child = startCappedProcess<object, Answer>(
    workerPath(worker),
    limits.reader,
  );
  async function call(name: string, ...values: unknown[]): Promise<unknown> {
    const answer = (await child.sendRequest({ name, values })) ?? {
      refusal: tooCostly,
    };
    if ('refusal' in answer) {
      throw invalid('fileId', answer.refusal, 'unreadable_file');
    }
    return answer.result;
  }
  try {
    return await work(call as Reader<Served>);
  } finally {
    await child.stop();
  }
}
