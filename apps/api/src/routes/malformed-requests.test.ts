import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createAdmin } from '../../test/accounts';
import { createMalformedRequestArbitrary, type RawRequest } from '../../test/malformed-requests';
import { formatRequestLine, ROUTE_EXAMPLES, type Route } from '../../test/route-examples';
import { useTestApi } from '../../test/test-api';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 40);

// Trusting the peer makes the server parse the generated X-Forwarded-For headers.
const api = useTestApi({ env: { TRUSTED_PROXIES: '127.0.0.1' } });

it.each(Object.keys(ROUTE_EXAMPLES) as Route[])(
  'answers no malformed request to %s with a server error',
  async (route) => {
    const admin = await createAdmin(api);
    const example = await ROUTE_EXAMPLES[route]({ api, admin, owner: admin });

    async function checkRequest(request: RawRequest): Promise<void> {
      const response = await api.server.inject({
        ...formatRequestLine(route, request),
        headers: { authorization: `Bearer ${admin.sessionToken}`, ...request.headers },
        payload: request.payload,
      });
      expect(response.statusCode).toBeLessThan(500);
    }

    const property = fc.asyncProperty(createMalformedRequestArbitrary(example), checkRequest);
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
);
