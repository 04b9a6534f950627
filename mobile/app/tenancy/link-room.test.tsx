import type { Room } from '@hongdee/contract/schemas/property';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/runtime/navigation-ref';
import { buildRoom } from '@/testing/account-builders';
import { buildPage, buildPaidBill, buildTenancy, buildUser, PROPERTY_ID } from '@/testing/builders';
import { FakeApi, throwNetworkError } from '@/testing/fake-api';
import { launchApp } from '@/testing/launch-app';
import { pressButton, pressText, typeText } from '@/testing/user-actions';

const LOOKUP_ROUTE = 'GET /property/RK2570';
const REQUEST_ROUTE = 'POST /tenancy-requests';

function buildLookup(rooms: Room[]) {
  return { id: PROPERTY_ID, name: 'หอพักริมคลอง', rooms };
}

function storePendingTenancy(api: FakeApi) {
  const tenancy = buildTenancy({ status: 'pending' });
  api.setResponse('GET /me', buildUser({ tenancy }));
  return tenancy;
}

function createApi(rooms = [buildRoom('204', 2), buildRoom('205', 2)]) {
  const api = new FakeApi({ 'GET /me': buildUser({ tenancy: null }), [LOOKUP_ROUTE]: buildLookup(rooms) });
  api.setHandler(REQUEST_ROUTE, () => storePendingTenancy(api));
  api.setError('GET /property/ZZ9999', 'PROPERTY_NOT_FOUND');
  return api;
}

async function openRoomList(rooms?: Room[]) {
  const app = await launchApp({ api: createApi(rooms) });
  await typeText('Property code', 'RK2570');
  await screen.findByText('หอพักริมคลอง');
  return app;
}

async function requestRoom() {
  await pressText('204');
  await pressButton('Request room 204');
}

it('finds a property by a lower-case code with spaces', async () => {
  await launchApp({ api: createApi(), locale: 'th' });

  await typeText('รหัสหอพัก', ' rk 25 70');

  expect(await screen.findByRole('radio', { name: 'ห้อง 204' })).toBeOnTheScreen();
});

it('shows "Code not found" beside an unknown code', async () => {
  await launchApp({ api: createApi() });

  await typeText('Property code', 'zz9999');

  expect(await screen.findByHintText('Code not found')).toHaveDisplayValue('ZZ9999');
});

it('returns from the rooms to the code', async () => {
  await openRoomList();

  await pressButton('Change code');

  expect(screen.getByLabelText('Property code')).toHaveDisplayValue('RK2570');
});

it("returns from the rooms to the code on the system's back action", async () => {
  await openRoomList();

  await act(async () => navigationRef.goBack());

  expect(screen.getByLabelText('Property code')).toBeOnTheScreen();
});

it('groups the rooms by floor, 2 before 10', async () => {
  await openRoomList([buildRoom('A', null), buildRoom('B', 10), buildRoom('C', 2)]);

  const headings = await screen.findAllByText(/^Floor|^Other rooms/);

  expect(headings.map((heading) => heading.props.children)).toEqual(['Floor 2', 'Floor 10', 'Other rooms']);
});

it('renders only the first rows of 500 rooms', async () => {
  await openRoomList(Array.from({ length: 500 }, (_, index) => buildRoom(String(index + 1), 1)));

  expect((await screen.findAllByRole('radio')).length).toBeLessThan(100);
});

it('says what to do when no room is open', async () => {
  await openRoomList([]);

  expect(await screen.findByText(/^Ask the office to open your room/)).toBeVisible();
});

it('requests the selected room and opens Awaiting approval', async () => {
  const { api } = await openRoomList();

  await requestRoom();

  await screen.findByText('Awaiting approval');
  expect(api.listRequests(REQUEST_ROUTE)).toMatchObject([
    { body: { propertyCode: 'RK2570', roomId: 'room-204' } },
  ]);
});

it('marks only the last selected room', async () => {
  await openRoomList();
  await pressText('204');

  await pressText('205');

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Room 205');
});

it('asks for the push permission after the request', async () => {
  const { device } = await openRoomList();
  expect(device.pushService.permission).toBe('undetermined');

  await requestRoom();

  await waitFor(() => expect(device.pushService.permission).toBe('granted'));
});

it('removes a taken room from the list', async () => {
  const { api } = await openRoomList();
  api.setError(REQUEST_ROUTE, 'ROOM_UNAVAILABLE');
  api.setResponse(LOOKUP_ROUTE, buildLookup([buildRoom('205', 2)]));

  await requestRoom();

  expect(await screen.findByRole('button', { name: 'Choose your room' })).toBeDisabled();
  expect(screen.getByText(/^That room was just taken/)).toBeOnTheScreen();
  expect(screen.queryByText('204')).toBeNull();
});

it('opens Awaiting approval when only the response to the request is lost', async () => {
  const { api } = await openRoomList();
  api.setHandler(REQUEST_ROUTE, () => {
    storePendingTenancy(api);
    throwNetworkError();
  });

  await requestRoom();

  expect(await screen.findByText('Awaiting approval')).toBeVisible();
});

describe('after an ended tenancy', () => {
  function launchEndedTenancy(hasBillHistory: boolean) {
    const user = buildUser({ tenancy: buildTenancy({ status: 'ended' }), hasBillHistory });
    return launchApp({ api: new FakeApi({ 'GET /me': user, 'GET /bills': buildPage([buildPaidBill()]) }) });
  }

  it('says so, and offers no past bills to a user who has none', async () => {
    await launchEndedTenancy(false);

    expect(await screen.findByText('Your stay in room 204 at หอพักริมคลอง has ended.')).toBeVisible();
    expect(screen.queryByText('Past bills')).toBeNull();
  });

  it('opens the past bills', async () => {
    await launchEndedTenancy(true);

    await pressButton('Past bills');

    expect(await screen.findByText(/January 2027/)).toBeOnTheScreen();
  });
});
