import { setTimeout as pause } from 'node:timers/promises';
import { writeHeaders } from '@deskhand/core';
import { UnreachableError } from '../../app/src/api/answers';
import type { Api } from '../../app/src/api/createApi';
import type { Random } from './random';

export const signals = ['good', 'patchy', 'none'] as const;

const lossShare = 0.15;
const latenessMs = 20;

/** What lies between one phone and the server. */
export class Network {
  signal: (typeof signals)[number] = 'good';
  writesUnderWay = 0;
  /** What the server answered to each command that it took, whether or not the phone heard. */
  readonly taken = new Map<string, unknown>();
  readonly #random: Random;

  constructor(random: Random) {
    this.#random = random;
  }

  carry(api: Api): Api {
    const call: Api['call'] = async (name, request, options) => {
      const key = options?.headers?.[writeHeaders.key];
      const writes = key ? 1 : 0;
      this.#mayLose();
      this.writesUnderWay += writes;
      const answer = await api
        .call(name, request, options)
        .finally(() => (this.writesUnderWay -= writes));
      if (key) {
        this.taken.set(key, answer);
      }
      if (this.#falters()) {
        await pause(latenessMs);
      }
      this.#mayLose();
      return answer;
    };
    return { ...api, call };
  }

  #falters(): boolean {
    return this.signal === 'patchy' && this.#random.chance(lossShare);
  }

  #mayLose(): void {
    if (this.signal === 'none' || this.#falters()) {
      throw new UnreachableError();
    }
  }
}
