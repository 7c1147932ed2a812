import { ApiError } from '../../../src/api/errors';
import type { operations } from '../../../src/api/schema';
import type { Page } from '../../../src/api/types';
import type { FakeDatabase, FakeUser } from './FakeDatabase';

const DEFAULT_PAGE_SIZE = 25;

type Content<Message> = Message extends { content: infer Bodies } ? Bodies[keyof Bodies] : void;
type Responses<Name extends keyof operations> = operations[Name]['responses'];

export interface FakeRequest<Body = unknown> {
  database: FakeDatabase;
  token: string;
  /** The value of the route's one path parameter. */
  pathParameter: string;
  query: URLSearchParams;
  headers: Headers;
  body: Body;
}

interface FakeRoute {
  pattern: RegExp;
  handleRequest(request: FakeRequest): unknown;
}

/** `Name` is the OpenAPI operation, which types the handler. `template` is like "PUT /blocks/{id}". */
export function defineRoute<Name extends keyof operations>(
  template: string,
  handleRequest: (
    request: FakeRequest<Content<operations[Name]['requestBody']>>,
  ) => Content<Responses<Name>[Exclude<keyof Responses<Name>, 'default'>]>,
): FakeRoute {
  const source = template.replace(' ', ' /api/v1').replace(/\{\w+\}/, '([^/]+)');
  return { pattern: new RegExp(`^${source}$`), handleRequest };
}

/** Also accepts a suspended account. */
export function authenticateUser({ database, token }: FakeRequest): FakeUser {
  const user = database.findUserByToken(token);
  if (!user) throw new ApiError(401, 'unauthorized');
  return user;
}

export function getCaller(request: FakeRequest): FakeUser {
  const user = authenticateUser(request);
  if (user.isSuspended) throw new ApiError(403, 'account_suspended');
  return user;
}

export function createPage<Item>(items: Item[], query: URLSearchParams): Page<Item> {
  const offset = Number(query.get('offset'));
  const endOffset = offset + Number(query.get('limit') ?? DEFAULT_PAGE_SIZE);
  return { items: items.slice(offset, endOffset), nextOffset: endOffset < items.length ? endOffset : null };
}
