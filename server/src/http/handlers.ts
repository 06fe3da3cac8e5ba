import type { Readable } from 'node:stream';
import type {
  BodyOf,
  ParamsOf,
  QueryOf,
  RouteName,
  Routes,
} from '@deskhand/core';
import type { z } from 'zod';
import type { Backend, Services } from '../backend';
import type { AgencyDb } from '../db/agencyDb';
import type { MemberRow } from '../db/tables/accounts';
import type { Work } from '../db/write';
import type { Caller } from '../features/auth/sessions';
import type { PublicResponse } from './publicResponses';
import type { Receipt } from './receipts';
import type { Visitor } from './visitors';

export type Upload = { name: string; bytes: Buffer };
export type Download = {
  name: string;
  mime: string;
  content: Buffer | Readable;
};

/** What a handler returns. Fields that the route's schema does not name never leave the server. */
export type Result<Name extends RouteName> =
  Routes[Name]['response'] extends z.ZodType
    ? z.input<Routes[Name]['response']>
    : Download;

/** An answer that has already been through its schema and is kept as bytes. */
type ReadyJson = Buffer;

type Input<Name extends RouteName> = {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  body: Routes[Name] extends { body: 'file' } ? Upload : BodyOf<Name>;
};

export type MemberContext<Answer> = {
  member: MemberRow;
  db: AgencyDb;
  /** The request's one transaction. What it returns is the answer, kept for repeats of the request. */
  write(work: Work<Answer>): Promise<Answer>;
  /** Waits for the agency's next change, then checks the session again. */
  nextChange(timeoutMs: number): Promise<MemberContext<Answer>>;
  services: Services;
};

export type PublicContext = { backend: Backend; visitor: Visitor };

type Contexts<Answer> = {
  public: PublicContext;
  signedIn: { backend: Backend; caller: Caller; receipt: Receipt | undefined };
  member: MemberContext<Answer>;
  manager: MemberContext<Answer>;
};

export type Handler<Name extends RouteName> = (
  context: Input<Name> & Contexts<Result<Name>>[Routes[Name]['access']],
) => Promise<
  Routes[Name] extends { shows: unknown }
    ? PublicResponse
    : Result<Name> | ReadyJson
>;

/** A handler for every route of one part of the route table. */
export type Handlers<Table> = {
  [Name in keyof Table & RouteName]: Handler<Name>;
};
