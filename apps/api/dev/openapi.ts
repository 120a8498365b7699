import { errorBodySchema } from '@ebbkey/shared';
import fastifySwagger, { type SwaggerTransform } from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { version } from '../package.json';
import type { UploadSchemas } from '../src/uploads/upload-request';

const BEARER_SCHEME = { type: 'http', scheme: 'bearer' } as const;
const ERROR_RESPONSE = { description: 'An error', $ref: 'Error#' };
const BINARY_CONTENT = { 'application/octet-stream': { schema: {} } };

/** The download route streams its response, so it has no schema to generate this from. */
const DOWNLOAD_DESCRIPTION = {
  security: [{ downloadToken: [] }],
  response: {
    200: { description: 'The ciphertext body', content: BINARY_CONTENT },
    206: { description: 'The requested range of it', content: BINARY_CONTENT },
    default: ERROR_RESPONSE,
  },
};

function toJsonSchema(schema: z.ZodType): object {
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

/** Upload routes parse their own body, so that a file is streamed. */
function describeUploadBody({ json, settings }: UploadSchemas<unknown>): object {
  const multipart = z.object({ settings, ciphertextBody: z.file() });
  return {
    content: {
      'application/json': { schema: toJsonSchema(json) },
      'multipart/form-data': { schema: toJsonSchema(multipart) },
    },
  };
}

/** A route without a summary, such as a page or a provider's callback, is not part of the API. */
const describeRoute: SwaggerTransform = (input) => {
  const { url, route } = input;
  if (route.schema?.summary === undefined) return { url, schema: { hide: true } };

  const { isPublic = false, uploadSchemas } = route.config ?? {};
  const { schema } = jsonSchemaTransform(input);
  return {
    url,
    schema: {
      ...schema,
      ...(uploadSchemas && { body: describeUploadBody(uploadSchemas) }),
      tags: url.split('/').slice(1, 2),
      security: isPublic ? [] : [{ sessionToken: [] }],
      response: { ...(schema.response as object), default: ERROR_RESPONSE },
      ...(url === '/access/:id/body' && DOWNLOAD_DESCRIPTION),
    },
  };
};

/** Adds `server.swagger()`, which builds the OpenAPI document from the route schemas. */
export const openApiPlugin = fastifyPlugin(async (server) => {
  server.addSchema({ ...toJsonSchema(errorBodySchema), $id: 'Error' });
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ebbkey API', version },
      components: {
        securitySchemes: { sessionToken: BEARER_SCHEME, downloadToken: BEARER_SCHEME },
      },
    },
    refResolver: { buildLocalReference: (schema) => schema.$id as string },
    transform: describeRoute,
  });
});
