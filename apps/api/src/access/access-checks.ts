// The eight access checks in order, for each of a recipient's four calls. The first check that
// does not pass decides the request. `decideAccess` reads their input and stores their decision.
import type { CheckResponse, OpenRequest, OpenResponse, ReleaseResponse } from '@ebbkey/shared';
import type { AccessContext, Decision, Denial } from './decision';
import { checkEmailCode } from './email-check';
import {
  checkAccessToken,
  checkIpAllowList,
  checkRateLimit,
  checkState,
  UNKNOWN_LINK_DENIAL,
} from './link-checks';
import { checkPin } from './pin-check';
import { acceptToken } from './recipient-tokens';
import { describeFile, describeSecret, grantAccess, releaseHeader, type FileBody } from './release';
import { checkSecurityKey } from './security-key-check';

function runLinkChecks(context: AccessContext, accessToken: string): Denial | null {
  return (
    checkAccessToken(context, accessToken) ?? // Step 1
    checkState(context) ?? // Step 2
    checkRateLimit(context) ?? // Step 3
    checkIpAllowList(context) // Step 4
  );
}

export function decideCheck(context: AccessContext, accessToken: string): Decision<CheckResponse> {
  return runLinkChecks(context, accessToken) ?? describeSecret(context);
}

export async function decideOpen(
  context: AccessContext,
  request: OpenRequest,
): Promise<Decision<OpenResponse>> {
  const linkDenial = runLinkChecks(context, request.accessToken); // Steps 1 to 4
  if (linkDenial !== null) return linkDenial;

  const pinDecision = checkPin(context, request); // Step 5
  if (pinDecision !== null) return pinDecision;

  const email = await checkEmailCode(context, request); // Step 6
  if (!('consumption' in email)) return email;

  const key = await checkSecurityKey(context, request); // Step 7
  if (!('consumption' in key)) return key;

  return grantAccess(context, [...email.consumption, ...key.consumption]); // Step 8
}

// For a file, `open` ends with a download token, which then stands for steps 1, 3 and 5 to 7.

export async function decideDownload(
  context: AccessContext,
  downloadToken: string,
): Promise<Decision<FileBody>> {
  const token = await acceptToken(context, 'download', downloadToken);
  if (token === null) return UNKNOWN_LINK_DENIAL;
  return checkState(context) ?? checkIpAllowList(context) ?? describeFile(context);
}

export async function decideRelease(
  context: AccessContext,
  downloadToken: string,
): Promise<Decision<ReleaseResponse>> {
  const token = await acceptToken(context, 'download', downloadToken);
  if (token === null) return UNKNOWN_LINK_DENIAL;
  return (
    checkState(context) ?? checkIpAllowList(context) ?? releaseHeader(context, token.consumption)
  );
}
