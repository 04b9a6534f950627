import { type Expression, sql, type SqlBool } from 'kysely';

import type { Tables } from './tables';

export interface PropertyOwner {
  propertyId: string;
}

/** The tenant, tenancy or property whose rows a query may read. */
export type Owner = { userId: string } | { tenancyId: string } | PropertyOwner;

/** Restricts `table` to the rows of `owner`, so that another owner's row reads as missing. */
export function filterByOwner(table: keyof Tables, owner: Owner): Expression<SqlBool> {
  if ('tenancyId' in owner) return sql`${sql.id(table, 'tenancyId')} = ${owner.tenancyId}`;
  if ('userId' in owner) return sql`${sql.id(table, 'userId')} = ${owner.userId}`;
  return sql`${sql.id(table, 'propertyId')} = ${owner.propertyId}`;
}
