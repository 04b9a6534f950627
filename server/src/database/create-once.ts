import { ApiError, requireFound } from '../http/api-error';

import { isDuplicateKeyError } from './errors';
import { createId } from './ids';

export interface CreationResult<Resource> {
  resource: Resource;
  /** 201 for a new resource, 200 for a repeated request. */
  statusCode: 200 | 201;
}

interface CreateOnceOptions<Resource> {
  clientId: string | undefined;
  /** Looks only at the caller's own resources, deleted ones included. */
  find: (id: string) => Promise<Resource | undefined>;
  create: (id: string) => Promise<unknown>;
}

/** Creates a resource, or returns the one that an earlier or concurrent request created with `clientId`. */
export async function createOnce<Resource>({
  clientId,
  find,
  create,
}: CreateOnceOptions<Resource>): Promise<CreationResult<Resource>> {
  const existingResource = clientId === undefined ? undefined : await find(clientId);
  if (existingResource) return { resource: existingResource, statusCode: 200 };

  const id = clientId ?? createId();
  try {
    await create(id);
  } catch (error) {
    const isIdTaken = isDuplicateKeyError(error, 'PRIMARY');
    if (!isIdTaken && !(error instanceof ApiError)) throw error;

    const concurrentResource = await find(id);
    if (concurrentResource) return { resource: concurrentResource, statusCode: 200 };
    throw isIdTaken ? new ApiError('ID_CONFLICT', `Id ${id} belongs to a different resource.`) : error;
  }

  return { resource: requireFound(await find(id), `Resource ${id}`), statusCode: 201 };
}
