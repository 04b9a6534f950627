import type { Page } from '@hongdee/contract/schemas/common';
import type { Room, RoomListQuery, UpdateRoomInput } from '@hongdee/contract/schemas/property';
import type { Insertable } from 'kysely';
import { z } from 'zod';

import type { Database } from '../database/connection';
import { isDuplicateKeyError } from '../database/errors';
import { filterByOwner, type PropertyOwner } from '../database/owner';
import { selectPage, type SortOrder } from '../database/pagination';
import type { RoomTable } from '../database/tables/properties';
import { ApiError, requireFound } from '../http/api-error';

const ROOM_ORDER: SortOrder = {
  table: 'rooms',
  direction: 'asc',
  cursorSchema: z.object({ number: z.string() }),
};

/** Sorts 901 before 1001. */
const ROOM_NUMBER_COLLATOR = new Intl.Collator('th', { numeric: true });

function rethrowRoomError(error: unknown, roomNumber: string | undefined): never {
  if (!isDuplicateKeyError(error, 'rooms_number')) throw error;
  throw new ApiError('ROOM_NUMBER_TAKEN', `The property already has a room with number "${roomNumber}".`);
}

export async function insertRoom(database: Database, room: Insertable<RoomTable>): Promise<void> {
  await database
    .insertInto('rooms')
    .values(room)
    .execute()
    .catch((error: unknown) => rethrowRoomError(error, room.number));
}

export async function updateRoom(
  database: Database,
  roomId: string,
  changes: UpdateRoomInput,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await database
    .updateTable('rooms')
    .set(changes)
    .where('id', '=', roomId)
    .execute()
    .catch((error: unknown) => rethrowRoomError(error, changes.number));
}

export function findRoom(
  database: Database,
  owner: PropertyOwner,
  roomId: string,
): Promise<Room | undefined> {
  return database
    .selectFrom('rooms')
    .selectAll()
    .where(filterByOwner('rooms', owner))
    .where('id', '=', roomId)
    .executeTakeFirst();
}

export async function getRoom(database: Database, owner: PropertyOwner, roomId: string): Promise<Room> {
  return requireFound(await findRoom(database, owner, roomId), `Room ${roomId}`);
}

/** Serializes the requests and decisions for one room. */
export async function lockRoom(transaction: Database, roomId: string): Promise<void> {
  await transaction.selectFrom('rooms').select('id').where('id', '=', roomId).forUpdate().execute();
}

export function listRooms(
  database: Database,
  owner: PropertyOwner,
  listQuery: RoomListQuery,
): Promise<Page<Room>> {
  let query = database.selectFrom('rooms').selectAll().where(filterByOwner('rooms', owner));
  if (listQuery.status) query = query.where('occupancy', '=', listQuery.status);
  return selectPage(query, ROOM_ORDER, listQuery);
}

/** A room is open while it has no approved tenancy, whatever its `occupancy`. */
export async function listOpenRooms(database: Database, propertyId: string): Promise<Room[]> {
  const rooms = await database
    .selectFrom('rooms')
    .leftJoin('tenancies', 'tenancies.approvedRoomId', 'rooms.id')
    .selectAll('rooms')
    .where('rooms.propertyId', '=', propertyId)
    .where('tenancies.id', 'is', null)
    .execute();
  return rooms.sort((left, right) => ROOM_NUMBER_COLLATOR.compare(left.number, right.number));
}
