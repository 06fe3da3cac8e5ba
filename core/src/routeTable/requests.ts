import type { z } from 'zod';
import { routes } from './routes';

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends RouteName> = Record<
  ParamNames<Routes[Name]['path']>,
  string
>;

/** A part of a request may be left out when nothing in it is required. */
type Part<Key extends string, Value> =
  Record<never, never> extends Value
    ? Partial<Record<Key, Value>>
    : Record<Key, Value>;

type SchemaPart<Name extends RouteName, Key extends 'query' | 'body'> =
  Routes[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? Part<Key, z.input<Schema>>
    : Partial<Record<Key, undefined>>;

/** What a caller sends. */
export type RequestOf<Name extends RouteName> = Name extends RouteName
  ? Part<'params', ParamsOf<Name>> &
      SchemaPart<Name, 'query'> &
      SchemaPart<Name, 'body'>
  : never;

type Parsed<Name extends RouteName, Key extends string> =
  Routes[Name] extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;

export type QueryOf<Name extends RouteName> = Parsed<Name, 'query'>;
export type BodyOf<Name extends RouteName> = Parsed<Name, 'body'>;
export type AnswerOf<Name extends RouteName> = Parsed<Name, 'response'>;

export type AnyRequest = {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
};

/** The path and query string of a request. */
export function urlOf(name: RouteName, { params, query }: AnyRequest): string {
  const path = routes[name].path.replace(/:(\w+)/g, (_match, param: string) =>
    encodeURIComponent(params?.[param] ?? ''),
  );
  const search = new URLSearchParams();
  for (const [key, value] of Object.entries(query ?? {})) {
    if (value != null) {
      search.append(key, String(value));
    }
  }
  const queryString = search.toString();
  return queryString ? `${path}?${queryString}` : path;
}

/** The optional headers that make a write safe to repeat and date an offline edit. */
export const writeHeaders = {
  key: 'idempotency-key',
  ageMs: 'edit-age-ms',
  source: 'edit-source',
} as const;
