import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { expect, it } from 'vitest';
import { useTestApi } from '../test/test-api';
import { openApiPlugin } from './openapi';

const DOCUMENT_PATH = fileURLToPath(new URL('../../../docs/openapi.json', import.meta.url));

const api = useTestApi({ plugins: [openApiPlugin] });

it('matches docs/openapi.json (update it with `npm run openapi -w @ebbkey/api`)', async () => {
  const options = { ...(await resolveConfig(DOCUMENT_PATH)), filepath: DOCUMENT_PATH };
  const document = await format(JSON.stringify(api.server.swagger()), options);
  await expect(document).toMatchFileSnapshot(DOCUMENT_PATH);
});
