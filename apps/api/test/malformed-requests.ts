// Arbitraries that damage one part of a valid request, so that the rest still reaches the handler.
import fc from 'fast-check';
import type { RouteExample } from './route-examples';

export interface RawRequest extends Omit<RouteExample, 'body'> {
  headers: Record<string, string>;
  payload?: string | Buffer;
}

const JSON_HEADERS = { 'content-type': 'application/json' };
const MULTIPART_TYPE = 'multipart/form-data; boundary=BOUNDARY';

const textArbitrary = fc.oneof(
  // PostgreSQL rejects NUL in text, so this is the likeliest value to pass a schema and then fail.
  { arbitrary: fc.constant('a\0b'), weight: 2 },
  fc.constantFrom('', ' ', '\ud800', '%', '\\', "'", '{"}', '\r\n', '__proto__'),
  fc.constantFrom(
    '-1',
    '1e400',
    '::/0',
    'fe80::1%eth0',
    '1.1',
    `${'9'.repeat(14)}.${'9'.repeat(9)}`,
  ),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59+23:59', '2027-02-30T00:00:00Z'),
  fc.constantFrom(22, 43, 60, 5_000).map((length) => 'A'.repeat(length)),
  fc.string({ unit: 'binary' }),
);

const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 3 },
  fc.constantFrom(undefined, null, true, -1, 0, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308),
  fc.array(textArbitrary, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Replaces `value` itself, or one value at any depth inside it. */
function mutateJson(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null) return valueArbitrary;
  const mutatedCopies = Object.entries(value).map(([key, child]) =>
    mutateJson(child).map((mutated) => Object.assign(structuredClone(value), { [key]: mutated })),
  );
  return fc.oneof(valueArbitrary, ...mutatedCopies);
}

function mutateQuery(query: Record<string, string>): fc.Arbitrary<Record<string, string>> {
  return fc
    .tuple(fc.constantFrom('unknown', ...Object.keys(query)), textArbitrary)
    .map(([name, value]) => ({ ...query, [name]: value }));
}

function createMultipartArbitrary(settings: object): fc.Arbitrary<string> {
  const formatPart = (disposition: string, content: string) =>
    `--BOUNDARY\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
  const fileSettings = { ...settings, type: 'file' };
  const settingsPart = formatPart('name="settings"', JSON.stringify(fileSettings));
  const filePart = formatPart('name="ciphertextBody"; filename="body"', 'x'.repeat(272));
  const partArbitrary = fc.oneof(
    fc.constantFrom(settingsPart, filePart, formatPart('name="__proto__"', '{')),
    mutateJson(fileSettings).map((value) => formatPart('name="settings"', JSON.stringify(value))),
  );
  const validPayload = `${settingsPart}${filePart}--BOUNDARY--`;
  return fc.oneof(
    fc.array(partArbitrary, { maxLength: 3 }).map((parts) => `${parts.join('')}--BOUNDARY--`),
    fc.nat(validPayload.length - 1).map((length) => validPayload.slice(0, length)),
  );
}

const encodedIdArbitrary = fc.oneof(
  fc.constantFrom('%', '%ff', '%00', '..%2F..'),
  textArbitrary.map((text) => encodeURIComponent(Buffer.from(text).toString())),
);

const rawBodyArbitrary = fc.record({
  payload: fc.oneof(
    fc.constantFrom('', '{', 'null', '{"__proto__":{}}', '['.repeat(10_000), 'state=a&state=b'),
    fc.uint8Array().map((bytes) => Buffer.from(bytes)),
  ),
  headers: fc.record({
    'content-type': fc.constantFrom(
      ...['application/json', 'text/plain', 'application/x-www-form-urlencoded', ';', 'a/b'],
      ...['multipart/form-data', MULTIPART_TYPE],
    ),
  }),
});

const headersArbitrary = fc.dictionary(
  fc.constantFrom('authorization', 'range', 'origin', 'x-forwarded-for', 'accept-encoding'),
  fc.oneof(
    fc.string(),
    fc.string().map((token) => `Bearer ${token}`),
  ),
  { minKeys: 1, maxKeys: 2 },
);

export function createMalformedRequestArbitrary(example: RouteExample): fc.Arbitrary<RawRequest> {
  const { id, query, body } = example;
  const validRequest = body
    ? { id, query, headers: JSON_HEADERS, payload: JSON.stringify(body) }
    : { id, query, headers: {} };

  const changeArbitrary: fc.Arbitrary<Partial<RawRequest>> = fc.oneof(
    rawBodyArbitrary,
    headersArbitrary.map((headers) => ({ headers: { ...validRequest.headers, ...headers } })),
    { weight: id ? 2 : 0, arbitrary: fc.record({ id: encodedIdArbitrary }) },
    { weight: query ? 8 : 0, arbitrary: fc.record({ query: mutateQuery(query ?? {}) }) },
    {
      weight: body ? 8 : 0,
      arbitrary: mutateJson(body).map((value) => ({ payload: JSON.stringify(value) })),
    },
    {
      weight: body && 'ciphertextBody' in body ? 4 : 0,
      arbitrary: createMultipartArbitrary(body ?? {}).map((payload) => ({
        payload,
        headers: { 'content-type': MULTIPART_TYPE },
      })),
    },
  );
  return changeArbitrary.map((change) => ({ ...validRequest, ...change }));
}
