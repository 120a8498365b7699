import {
  createSecretRequestSchema,
  getExpirySeconds,
  secretSchema,
  secretSettingsSchema,
  type PolicySubject,
  type Secret,
  type SecretSettings,
} from '@ebbkey/shared';
import { hashPinProof } from '../access/pin-check';
import { assertOwnedIds } from '../auth/permissions';
import { addSeconds } from '../clock';
import type { ReceivedBody } from '../db/ciphertexts';
import { insertSecret, type NewSecret } from '../db/secret-insertion';
import { findSecretByAccessToken } from '../db/secrets';
import type { Session } from '../db/sessions';
import type { ApiDependencies, RoutePlugin } from '../dependencies';
import { createIdempotently } from '../http/idempotent-create';
import { assertPolicy } from '../http/policy';
import { getSession } from '../http/request-guard';
import { generateId, hashToken } from '../tokens';
import { receiveBody } from '../uploads/receive-body';
import {
  readUploadRequest,
  type UploadRequest,
  type UploadSchemas,
} from '../uploads/upload-request';

const uploadSchemas: UploadSchemas<SecretSettings> = {
  json: createSecretRequestSchema,
  settings: secretSettingsSchema,
};

export const secretCreationRoutes: RoutePlugin = (server, dependencies, done) => {
  const { database, clock } = dependencies;

  server.post(
    '/secrets',
    {
      config: { uploadSchemas },
      schema: {
        summary: 'Create a secret, or return the one that has the same access token',
        response: { 200: secretSchema, 201: secretSchema },
      },
    },
    async (request, reply) => {
      const session = getSession(request);
      const upload = await readUploadRequest(request, uploadSchemas);
      const { statusCode, resource } = await createIdempotently({
        create: () => createSecret(dependencies, session, upload),
        findExisting: () => {
          const accessTokenHash = hashToken(upload.settings.accessToken);
          const key = { ownerId: session.userId, accessTokenHash };
          return findSecretByAccessToken(database, key, clock.now());
        },
      });
      return reply.code(statusCode).send(resource);
    },
  );

  done();
};

async function createSecret(
  dependencies: ApiDependencies,
  session: Session,
  { settings, source }: UploadRequest<SecretSettings>,
): Promise<Secret | null> {
  const { database, clock } = dependencies;
  assertPolicy(session.policy, toPolicySubject(settings, clock.now()));
  await assertOwnedIds(database, session, settings);

  return receiveBody(
    dependencies,
    { type: settings.type, source, ownerId: session.userId, uploader: 'owner' },
    // A preset lifetime starts when the upload ends, so a slow upload does not shorten it.
    (body) => insertSecret(database, toNewSecret(session.userId, settings, body, clock.now())),
  );
}

function toPolicySubject(settings: SecretSettings, now: Date): PolicySubject {
  return {
    expirySeconds: getExpirySeconds(settings, now.getTime()),
    maxOpens: settings.maxOpens,
    protections: {
      pin: Boolean(settings.pinProof),
      email: Boolean(settings.emailCheck),
      key: settings.requireKeyIds.length > 0,
    },
  };
}

function toNewSecret(
  ownerId: string,
  settings: SecretSettings,
  body: ReceivedBody,
  now: Date,
): NewSecret {
  const pin = settings.pinProof ? hashPinProof(settings.pinProof) : null;
  return {
    id: generateId(),
    ownerId,
    type: settings.type,
    title: settings.title === '' ? null : (settings.title ?? null),
    accessTokenHash: hashToken(settings.accessToken),
    hasPin: pin !== null,
    pinSalt: pin?.pinSalt ?? null,
    pinHash: pin?.pinHash ?? null,
    emailCheck: settings.emailCheck ?? null,
    requireKeyIds: settings.requireKeyIds,
    ipAllow: settings.ipAllow,
    labelIds: settings.labelIds,
    maxOpens: settings.maxOpens,
    createdAt: now,
    expiresAt: addSeconds(now, getExpirySeconds(settings, now.getTime())),
    ciphertextId: generateId(),
    header: settings.ciphertextHeader,
    ...body,
  };
}
