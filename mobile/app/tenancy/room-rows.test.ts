import { buildRoom } from '@/testing/account-builders';

import { buildRoomRows } from './room-rows';

it('orders floors by number, and rooms with no floor last', () => {
  const rooms = [
    buildRoom('A', null),
    buildRoom('1001', 10),
    buildRoom('201', 2),
    buildRoom('G1', 0),
    buildRoom('B1', -1),
  ];

  expect(buildRoomRows(rooms, 4).map((row) => row.floor)).toEqual([-1, 0, 2, 10, null]);
});

it('splits a floor into rows of columnCount rooms', () => {
  const rooms = ['1', '2', '10'].map((number) => buildRoom(number, 1));

  expect(buildRoomRows(rooms, 2)).toMatchObject([
    { isFirstOfFloor: true, rooms: [{ number: '1' }, { number: '2' }] },
    { isFirstOfFloor: false, rooms: [{ number: '10' }] },
  ]);
});
