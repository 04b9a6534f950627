import type { Database } from '../database/connection';
import type { PasswordResetTable } from '../database/tables/accounts';

export function lockPasswordReset(
  transaction: Database,
  email: string,
): Promise<PasswordResetTable | undefined> {
  return transaction
    .selectFrom('password_resets')
    .selectAll()
    .where('email', '=', email)
    .forUpdate()
    .executeTakeFirst();
}

export async function upsertPasswordReset(
  transaction: Database,
  { email, ...codeColumns }: PasswordResetTable,
): Promise<void> {
  await transaction
    .insertInto('password_resets')
    .values({ email, ...codeColumns })
    .onDuplicateKeyUpdate(codeColumns)
    .execute();
}

export async function deletePasswordReset(transaction: Database, email: string): Promise<void> {
  await transaction.deleteFrom('password_resets').where('email', '=', email).execute();
}
