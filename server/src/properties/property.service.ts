import { randomInt } from 'node:crypto';

import { PROPERTY_CODE_LENGTH } from '@hongdee/contract/limits';
import type { CreatePropertyInput, Property } from '@hongdee/contract/schemas/property';

import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { isDuplicateKeyError } from '../database/errors';
import { createId } from '../database/ids';
import { runTransaction } from '../database/transaction';
import { ApiError } from '../http/api-error';

import { generateApiKey, hashApiKey } from './api-key';
import { findPropertyByCode, insertProperty, updateApiKeyHash } from './property.repository';

// Omits 0, O, 1, I and L, which tenants confuse when they copy a code from paper.
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export interface PropertyCredentials {
  propertyId: string;
  propertyCode: string;
  apiKey: string;
}

function generatePropertyCode(): string {
  return Array.from({ length: PROPERTY_CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

export async function createProperty(
  database: Database,
  input: CreatePropertyInput,
  now: Date,
): Promise<PropertyCredentials> {
  const apiKey = generateApiKey();
  const property = {
    ...input,
    id: createId(),
    code: generatePropertyCode(),
    apiKeyHash: hashApiKey(apiKey),
    createdAt: now,
  };
  try {
    await runTransaction(database, (transaction) => insertProperty(transaction, property));
  } catch (error) {
    if (isDuplicateKeyError(error, 'properties_code')) return createProperty(database, input, now);
    throw error;
  }
  return { propertyId: property.id, propertyCode: property.code, apiKey };
}

/** Returns the new key. The previous key stops working at once. */
export async function rotateApiKey(database: Database, propertyId: string): Promise<string> {
  const apiKey = generateApiKey();
  const isUpdated = await updateApiKeyHash(database, propertyId, hashApiKey(apiKey));
  if (!isUpdated) throw new ApiError('PROPERTY_NOT_FOUND', `Property ${propertyId} does not exist.`);
  return apiKey;
}

/** Counts each lookup against the user's rate limit, so that codes cannot be enumerated. */
export async function lookUpProperty(
  { database, rateLimiter }: ServerContext,
  userId: string,
  code: string,
): Promise<Property> {
  await rateLimiter.consumePoint('propertyLookupsPerUser', userId);
  const property = await findPropertyByCode(database, code);
  if (!property) throw new ApiError('PROPERTY_NOT_FOUND', `No property has the code "${code}".`);
  return property;
}
