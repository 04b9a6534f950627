import { type Kysely, sql } from 'kysely';

export const UUID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';

/** Uses a binary collation: MySQL's default treats ขาว and ข้าว, and upper and lower case, as equal. */
export async function createTable(
  database: Kysely<unknown>,
  name: string,
  definition: string,
): Promise<void> {
  await sql`
    CREATE TABLE IF NOT EXISTS ${sql.id(name)} (${sql.raw(definition)})
    ENGINE = InnoDB DEFAULT CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_bin
  `.execute(database);
}
