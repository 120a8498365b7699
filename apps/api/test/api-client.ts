import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  request as createHttpRequest,
  type IncomingMessage,
  type OutgoingHttpHeaders,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

export type HttpMethod = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE' | 'OPTIONS';

export interface RequestOptions {
  headers?: Record<string, string>;
  /** The socket's address. Only an in-process server supports it. */
  remoteAddress?: string;
}

export interface TestResponse {
  status: number;
  headers: OutgoingHttpHeaders;
  /** Parsed JSON, or else text. It is untyped because its shape is what tests assert. */
  body: ReturnType<typeof JSON.parse>;
  bytes: Buffer;
}

/** Sends a `Buffer` as it is, and any other `body` as JSON. Resolves for every status. */
export type SendRequest = (
  method: HttpMethod,
  path: string,
  body?: unknown,
  options?: RequestOptions,
) => Promise<TestResponse>;

/** An API in this process or in another one. */
export interface ApiClient {
  origin: string;
  request: SendRequest;
}

export interface TestUser {
  api: ApiClient;
  id: string;
  email: string;
  sessionToken: string;
  /** Sends a request with this user's session. */
  request: SendRequest;
}

/** Signs in through `dev/fakeAuth` as `<name>@example.test`; by default, as a new user. */
export async function signInTestUser(
  api: ApiClient,
  name = `user${randomBytes(6).toString('hex')}`,
): Promise<TestUser> {
  const identityToken = `dev-token:${name}`;
  const response = await api.request('POST', '/auth/session', {
    provider: 'google',
    identityToken,
  });
  return createTestUser(api, getBody(response, 200));
}

/** Wraps an existing session. */
export function createTestUser(
  api: ApiClient,
  { sessionToken, user }: { sessionToken: string; user: Pick<TestUser, 'id' | 'email'> },
): TestUser {
  const authorization = `Bearer ${sessionToken}`;
  return {
    api,
    id: user.id,
    email: user.email,
    sessionToken,
    request: (method, path, body, options) =>
      api.request(method, path, body, {
        ...options,
        headers: { authorization, ...options?.headers },
      }),
  };
}

/** @throws unless `response` has `expectedStatus`. */
export function getBody(response: TestResponse, expectedStatus: number): TestResponse['body'] {
  if (response.status === expectedStatus) return response.body;
  throw new Error(`expected status ${expectedStatus}, got ${response.status}: ${response.bytes}`);
}

export function encodeRequest(body: unknown, headers: Record<string, string> = {}) {
  if (body === undefined || Buffer.isBuffer(body)) return { payload: body, headers };
  return {
    payload: JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers },
  };
}

export function decodeResponse(
  status: number,
  headers: OutgoingHttpHeaders,
  bytes: Buffer,
): TestResponse {
  const isJson = bytes.length > 0 && String(headers['content-type']).startsWith('application/json');
  return {
    status,
    headers,
    bytes,
    get body() {
      return isJson ? JSON.parse(bytes.toString()) : bytes.toString();
    },
  };
}

export async function readResponse(response: IncomingMessage): Promise<TestResponse> {
  return decodeResponse(Number(response.statusCode), response.headers, await buffer(response));
}

export function createHttpClient(origin: string): ApiClient {
  return {
    origin,
    async request(method, path, body, options) {
      const { payload, headers } = encodeRequest(body, options?.headers);
      const request = createHttpRequest(origin, { method, path, headers, family: 4 });
      const [response] = await once(request.end(payload), 'response');
      return readResponse(response);
    },
  };
}
