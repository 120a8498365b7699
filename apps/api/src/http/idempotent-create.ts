import { HttpError } from './http-error';

interface CreateOperations<Resource> {
  /** Resolves to `null` if the resource exists already. */
  create: () => Promise<Resource | null>;
  findExisting: () => Promise<Resource | null>;
}

/**
 * Answers a repeated create request with the resource that the first one stored. That holds even
 * if a limit would refuse the request by now: time has passed, and the file counts against the quota.
 */
export async function createIdempotently<Resource>({
  create,
  findExisting,
}: CreateOperations<Resource>): Promise<{ statusCode: 200 | 201; resource: Resource }> {
  let refusal: HttpError | undefined;
  try {
    const resource = await create();
    if (resource !== null) return { statusCode: 201, resource };
  } catch (error) {
    if (!(error instanceof HttpError && error.statusCode === 422)) throw error;
    refusal = error;
  }
  const resource = await findExisting();
  if (resource !== null) return { statusCode: 200, resource };
  throw (
    refusal ?? new HttpError(409, 'deleted', 'This link was deleted while it was being created')
  );
}
