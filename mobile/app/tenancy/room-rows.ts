import type { Room } from '@hongdee/contract/schemas/property';

export interface RoomRow {
  key: string;
  floor: number | null;
  isFirstOfFloor: boolean;
  rooms: Room[];
}

/** Lays `rooms` out as a grid, lowest floor first and rooms with no floor last. A floor keeps the order of `rooms`. */
export function buildRoomRows(rooms: Room[], columnCount: number): RoomRow[] {
  const floors = [...new Set(rooms.map((room) => room.floor))];
  floors.sort((left, right) => (left ?? Infinity) - (right ?? Infinity));

  return floors.flatMap((floor) => {
    const floorRooms = rooms.filter((room) => room.floor === floor);
    return Array.from({ length: Math.ceil(floorRooms.length / columnCount) }, (_, rowIndex) => ({
      key: `${floor}:${rowIndex}`,
      floor,
      isFirstOfFloor: rowIndex === 0,
      rooms: floorRooms.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    }));
  });
}
