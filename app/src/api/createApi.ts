import {
  routes,
  urlOf,
  type AnswerOf,
  type AnyRequest,
  type RequestOf,
  type RouteName,
} from '@deskhand/core';
import axios from 'axios';
import { readAnswer, UnreachableError, type RawAnswer } from './answers';

const timeoutMs = 15_000;

type CallOptions = { headers?: Record<string, string>; signal?: AbortSignal };

export type Api = {
  serverUrl: string;
  /** Rejects with an `ApiError` for a refusal and an `UnreachableError` for no answer. */
  call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name>,
    options?: CallOptions,
  ): Promise<AnswerOf<Name>>;
  /** Where an upload or download goes, since those do not travel through axios on a phone. */
  target<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name>,
  ): { url: string; headers: Record<string, string> };
  /** Treats the answer to such a transfer as `call` would. */
  accept<Name extends RouteName>(answer: RawAnswer): AnswerOf<Name>;
};

type Connection = { serverUrl: string; token?: string; onSignedOut?(): void };

export function createApi({ serverUrl, token, onSignedOut }: Connection): Api {
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const http = axios.create({
    baseURL: serverUrl,
    headers,
    timeout: timeoutMs,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  function accept<Name extends RouteName>(answer: RawAnswer): AnswerOf<Name> {
    const result = readAnswer(answer);
    if (result instanceof Error) {
      if (answer.status === 401 && !(result instanceof UnreachableError)) {
        onSignedOut?.();
      }
      throw result;
    }
    return result as AnswerOf<Name>;
  }

  return {
    accept,
    serverUrl,
    target: (name, request) => ({
      url: serverUrl + urlOf(name, request as AnyRequest),
      headers,
    }),
    async call(name, request, options) {
      const response = await http
        .request<unknown>({
          method: routes[name].method,
          url: urlOf(name, request as AnyRequest),
          data: (request as AnyRequest).body,
          ...options,
        })
        .catch((error: { code?: string }) => {
          throw axios.isCancel(error)
            ? error
            : new UnreachableError(error.code === 'ETIMEDOUT');
        });
      return accept<typeof name>({
        status: response.status,
        body: response.data,
        retryAfter: response.headers['retry-after'],
      });
    },
  };
}
