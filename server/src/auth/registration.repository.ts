import type { Database } from '../database/connection';
import type { CodeColumns, RegistrationTable } from '../database/tables/accounts';

function selectRegistration(database: Database, registrationId: string) {
  return database.selectFrom('registrations').selectAll().where('id', '=', registrationId);
}

export function findRegistration(
  database: Database,
  registrationId: string,
): Promise<RegistrationTable | undefined> {
  return selectRegistration(database, registrationId).executeTakeFirst();
}

export function lockRegistration(
  transaction: Database,
  registrationId: string,
): Promise<RegistrationTable | undefined> {
  return selectRegistration(transaction, registrationId).forUpdate().executeTakeFirst();
}

export async function insertRegistration(
  transaction: Database,
  registration: RegistrationTable,
): Promise<void> {
  await transaction.insertInto('registrations').values(registration).execute();
}

export async function updateRegistration(
  transaction: Database,
  registrationId: string,
  changes: Partial<CodeColumns>,
): Promise<void> {
  await transaction.updateTable('registrations').set(changes).where('id', '=', registrationId).execute();
}

export async function deleteRegistration(transaction: Database, registrationId: string): Promise<void> {
  await transaction.deleteFrom('registrations').where('id', '=', registrationId).execute();
}

export async function deleteRegistrationsByEmail(transaction: Database, email: string): Promise<void> {
  await transaction.deleteFrom('registrations').where('email', '=', email).execute();
}
