import type { Page, PageQuery } from '@hongdee/contract/schemas/common';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import type { z } from 'zod';

import { createValidationError } from '../http/api-error';

import type { Tables } from './tables';

/** The keys of `cursorSchema` are the sort columns of `table`, in order. The last one must be unique. */
export interface SortOrder {
  table: keyof Tables;
  direction: 'asc' | 'desc';
  cursorSchema: z.ZodObject;
}

function encodeCursor(row: object, columns: string[]): string {
  return Buffer.from(JSON.stringify(row, columns)).toString('base64url');
}

function decodeCursor(cursor: string, { cursorSchema }: SortOrder): Record<string, unknown> {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: 'Must be a nextCursor of this list.' });
  }
}

/** Builds `a < ? OR (a = ? AND b < ?)`, because MySQL uses no index range for `(a, b) < (?, ?)`. */
function buildCursorFilter(cursor: string, order: SortOrder): Expression<SqlBool> {
  const operator = sql.raw(order.direction === 'desc' ? '<' : '>');
  const keys = Object.entries(decodeCursor(cursor, order)).map(([name, value]) => ({
    column: sql.id(order.table, name),
    value,
  }));
  const alternatives = keys.map(({ column, value }, index) => {
    const equalities = keys.slice(0, index).map((key) => sql`${key.column} = ${key.value}`);
    return sql.join([...equalities, sql`${column} ${operator} ${value}`], sql` AND `);
  });
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

/** Returns one page of `query`, which must select every sort column. */
export async function selectPage<Schema, Table extends keyof Schema, Row extends object>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  order: SortOrder,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const columns = Object.keys(order.cursorSchema.shape);
  let pageQuery = cursor ? query.where(buildCursorFilter(cursor, order)) : query;
  for (const column of columns) {
    pageQuery = pageQuery.orderBy(sql.id(order.table, column), order.direction);
  }

  const rows = await pageQuery.limit(limit + 1).execute();
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? encodeCursor(lastItem, columns) : null };
}
