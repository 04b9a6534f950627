import type { Property, UpdatePropertyInput } from '@hongdee/contract/schemas/property';
import type { Insertable } from 'kysely';

import type { Database } from '../database/connection';
import type { PropertyTable } from '../database/tables/properties';

export async function insertProperty(
  transaction: Database,
  property: Insertable<PropertyTable>,
): Promise<void> {
  await transaction.insertInto('properties').values(property).execute();
  await transaction.insertInto('property_counters').values({ propertyId: property.id }).execute();
}

export function getProperty(database: Database, propertyId: string): Promise<Property> {
  return database.selectFrom('properties').selectAll().where('id', '=', propertyId).executeTakeFirstOrThrow();
}

export function findPropertyByCode(database: Database, code: string): Promise<Property | undefined> {
  return database.selectFrom('properties').selectAll().where('code', '=', code).executeTakeFirst();
}

export async function findPropertyIdByApiKeyHash(
  database: Database,
  apiKeyHash: Buffer,
): Promise<string | undefined> {
  const property = await database
    .selectFrom('properties')
    .select('id')
    .where('apiKeyHash', '=', apiKeyHash)
    .executeTakeFirst();
  return property?.id;
}

export async function updateProperty(
  database: Database,
  propertyId: string,
  changes: UpdatePropertyInput,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database
    .updateTable('properties')
    .set({ ...changes, promptPay: changes.promptPay && JSON.stringify(changes.promptPay) })
    .where('id', '=', propertyId)
    .execute();
}

/** Returns whether the property exists. */
export async function updateApiKeyHash(
  database: Database,
  propertyId: string,
  apiKeyHash: Buffer,
): Promise<boolean> {
  const result = await database
    .updateTable('properties')
    .set({ apiKeyHash })
    .where('id', '=', propertyId)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}
