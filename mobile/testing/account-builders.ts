import type { Room } from '@hongdee/contract/schemas/property';
import type { User } from '@hongdee/contract/schemas/user';

import { buildTokens, buildUser, PROPERTY_ID } from './builders';
import { FakeApi } from './fake-api';

export function buildRoom(number: string, floor: number | null): Room {
  return { id: `room-${number}`, propertyId: PROPERTY_ID, number, floor, occupancy: 'vacant' };
}

/** Accepts every registration, sign-in and reset. The user has no room. */
export function createAuthApi() {
  return new FakeApi({
    'GET /me': buildUser({ tenancy: null }),
    'POST /auth/register': { registrationId: 'registration-1' },
    'POST /auth/verify': buildTokens(),
    'POST /auth/resend': {},
    'POST /auth/login': buildTokens(),
    'POST /auth/forgot': {},
    'POST /auth/reset': '',
  });
}

/** Stores the changes of `PATCH /me`. The user has no room unless `overrides` gives one. */
export function createProfileApi(overrides: Partial<User> = {}) {
  const api = new FakeApi();
  let user = buildUser({ tenancy: null, ...overrides });
  api.setHandler('GET /me', () => user);
  api.setHandler('PATCH /me', ({ body }) => {
    user = { ...user, ...body, notifyPrefs: { ...user.notifyPrefs, ...body.notifyPrefs } };
    return user;
  });
  return api;
}
