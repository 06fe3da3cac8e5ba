import {
  ApiError,
  errorAnswerSchema,
  routes,
  urlOf,
  type AnswerOf,
  type AnyRequest,
  type RequestOf,
  type RouteName,
} from '@deskhand/core';

type HeaderValues = Record<string, string>;

export type Reply = { status: number; headers: Headers; body: unknown };

/** Calls a Deskhand server over HTTP, as one user or as nobody. */
export class ApiClient {
  readonly url: string;
  readonly token: string | undefined;

  constructor(url: string, token?: string) {
    this.url = url;
    this.token = token;
  }

  /** Any request, with whatever comes back. A body that is not JSON arrives as bytes. */
  async send(
    method: string,
    path: string,
    body?: unknown,
    headers: HeaderValues = {},
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers
      .get('content-type')
      ?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(String(bytes)) : bytes,
    };
  }

  /** A route by name, with whatever comes back. */
  attempt(
    name: RouteName,
    request: AnyRequest = {},
    headers?: HeaderValues,
  ): Promise<Reply> {
    return this.send(
      routes[name].method,
      urlOf(name, request),
      request.body,
      headers,
    );
  }

  /** A route by name. A refusal throws its `ApiError`. */
  async call<Name extends RouteName>(
    name: Name,
    request?: RequestOf<Name>,
    headers?: HeaderValues,
  ): Promise<AnswerOf<Name>> {
    const { status, body } = await this.attempt(
      name,
      request as AnyRequest,
      headers,
    );
    if (status >= 400) {
      throw new ApiError(status, errorAnswerSchema.parse(body).error);
    }
    return body as AnswerOf<Name>;
  }

  upload<Name extends RouteName>(
    name: Name,
    fileName: string,
    bytes: Uint8Array | string,
    headers?: HeaderValues,
  ): Promise<AnswerOf<Name>> {
    const request = { body: fileForm(fileName, bytes) };
    return this.call(name, request as unknown as RequestOf<Name>, headers);
  }
}

export function fileForm(
  fileName: string,
  bytes: Uint8Array | string,
): FormData {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  return form;
}
