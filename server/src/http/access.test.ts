import { describe, expect, it } from 'vitest';

import { createSession, revokeSession } from '../auth/session.service';
import { rotateApiKey } from '../properties/property.service';
import { buildServer } from '../server';
import {
  createAccessToken,
  createApprovedTenant,
  createFormerTenant,
  createLandlord,
  createPendingTenant,
} from '../testing/fixtures';
import { clock, context, database } from '../testing/test-server';

import { MANAGEMENT_ACCESS, PUBLIC_ACCESS, TENANT_ACCESS } from './testing/access-table';
import { MANAGEMENT_SAMPLES } from './testing/management-samples';
import { PUBLIC_SAMPLES } from './testing/public-samples';
import { type SampleRequest, sendRequest, type Tenant } from './testing/sample-request';
import { TENANT_SAMPLES } from './testing/tenant-samples';

type TokensByCaller = Record<string, string | undefined>;

const TENANT_ROUTES = TENANT_ACCESS.map(([route]) => route);
const MANAGEMENT_ROUTES = MANAGEMENT_ACCESS.map(([route]) => route);

/** A list, `/me` or the property: a read whose path names no resource. */
function isListRoute(route: string) {
  return /^GET [^:*]+$/.test(route);
}

function isWriteRoute(route: string) {
  return !route.startsWith('GET');
}

/** Omits the HEAD route that Fastify derives from each GET route. */
async function listRegisteredRoutes() {
  const routes = new Set<string>();
  const app = buildServer(context, { logger: context.logger });
  app.addHook(
    'onRoute',
    ({ method, url }) => void routes.add(`${method === 'HEAD' ? 'GET' : method} ${url}`),
  );
  await app.ready();
  await app.close();
  return [...routes];
}

/** Returns credentials of `owner` that no route accepts. */
async function createInvalidTokens({ userId }: Tenant) {
  const liveSession = await createSession(database, context.jwtSecret, userId, clock.now());
  const revokedSession = await createSession(database, context.jwtSecret, userId, clock.now());
  await revokeSession(context, revokedSession.refreshToken);
  return {
    noToken: undefined,
    revokedSession: createAccessToken(revokedSession),
    refreshToken: liveSession.refreshToken,
  };
}

const INVALID_TOKEN_STATUSES = { noToken: 401, revokedSession: 401, refreshToken: 401 };

async function createOtherUserTokens({ landlord }: Tenant) {
  const users = await Promise.all([
    createPendingTenant({ landlord, roomNumber: '101' }),
    createFormerTenant({ landlord, roomNumber: '102' }),
    createApprovedTenant({ landlord, roomNumber: '103' }),
    createApprovedTenant(),
  ]);
  const [pendingUser, formerTenant, samePropertyTenant, otherPropertyTenant] = users.map(createAccessToken);
  return { pendingUser, formerTenant, samePropertyTenant, otherPropertyTenant };
}

/** Sends the same request as each caller, in order. */
async function getStatuses(route: string, sample: SampleRequest, tokens: TokensByCaller) {
  const statuses = {};
  for (const [caller, token] of Object.entries(tokens)) {
    statuses[caller] = (await sendRequest(route, sample, token)).statusCode;
  }
  return statuses;
}

/** Returns the callers whose response contains the sample's `privateId`. */
async function listReaders(route: string, sample: SampleRequest, tokens: TokensByCaller) {
  const readers = [];
  for (const [caller, token] of Object.entries(tokens)) {
    if ((await sendRequest(route, sample, token)).body.includes(sample.privateId)) readers.push(caller);
  }
  return readers;
}

function readAllLists(routes: string[], token: string) {
  return Promise.all(
    routes.filter(isListRoute).map(async (route) => (await sendRequest(route, {}, token)).json()),
  );
}

describe('the access table', () => {
  it('has exactly the registered routes', async () => {
    const tableRoutes = [...PUBLIC_ACCESS, ...TENANT_ACCESS, ...MANAGEMENT_ACCESS].map(([route]) => route);

    expect(tableRoutes.sort()).toEqual((await listRegisteredRoutes()).sort());
  });
});

describe('a public route', () => {
  it.each(PUBLIC_ACCESS)('%s needs no token', async (route, expectedStatus) => {
    const response = await sendRequest(route, await PUBLIC_SAMPLES[route](), undefined);

    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe.concurrent('a tenant route', () => {
  it.each(TENANT_ACCESS)(
    '%s gives each caller the status in the table',
    async (
      route,
      owner,
      _ownerAfterTenancyEnd,
      pendingUser,
      formerTenant,
      samePropertyTenant,
      otherPropertyTenant,
    ) => {
      const sample = await TENANT_SAMPLES[route]();

      const statuses = await getStatuses(route, sample, {
        ...(await createInvalidTokens(sample.owner)),
        ...(await createOtherUserTokens(sample.owner)),
        ownKey: sample.owner.landlord.apiKey,
        otherPropertyKey: (await createLandlord()).apiKey,
        owner: createAccessToken(sample.owner),
      });

      expect(statuses).toEqual({
        ...INVALID_TOKEN_STATUSES,
        pendingUser,
        formerTenant,
        samePropertyTenant,
        otherPropertyTenant,
        ownKey: 401,
        otherPropertyKey: 401,
        owner,
      });
    },
  );

  it.each(TENANT_ACCESS)(
    '%s goes from %i to %i when the tenancy ends',
    async (route, _owner, expectedStatus) => {
      const { owner, ...input } = await TENANT_SAMPLES[route]();
      await owner.managementClient.endTenancy(owner.tenancyId, { allowUnpaidBills: true });

      const response = await sendRequest(route, input, createAccessToken(owner));

      expect(response.statusCode).toBe(expectedStatus);
    },
  );

  it.each(TENANT_ROUTES.filter(isListRoute))("%s hides the owner's items from others", async (route) => {
    const sample = await TENANT_SAMPLES[route]();
    const tokens = { owner: createAccessToken(sample.owner), ...(await createOtherUserTokens(sample.owner)) };
    const expectedReaders = route === 'GET /announcements' ? ['owner', 'samePropertyTenant'] : ['owner'];

    expect(await listReaders(route, sample, tokens)).toEqual(expectedReaders);
  });

  it.each(TENANT_ROUTES.filter(isWriteRoute))("%s by others keeps the owner's data", async (route) => {
    const sample = await TENANT_SAMPLES[route]();
    const ownerToken = createAccessToken(sample.owner);
    const expectedLists = await readAllLists(TENANT_ROUTES, ownerToken);

    await getStatuses(route, sample, await createOtherUserTokens(sample.owner));

    expect(await readAllLists(TENANT_ROUTES, ownerToken)).toEqual(expectedLists);
  });

  it('requires the token for HEAD too', async () => {
    expect((await sendRequest('HEAD /bills', {}, undefined)).statusCode).toBe(401);
  });
});

describe.concurrent('a management route', () => {
  it.each(MANAGEMENT_ACCESS)(
    '%s gives each caller the status in the table',
    async (route, ownKey, otherPropertyKey) => {
      const sample = await MANAGEMENT_SAMPLES[route]();
      const { landlord } = sample.owner;

      const statuses = await getStatuses(route, sample, {
        ...(await createInvalidTokens(sample.owner)),
        ...(await createOtherUserTokens(sample.owner)),
        owner: createAccessToken(sample.owner),
        rotatedKey: landlord.apiKey,
        otherPropertyKey: (await createLandlord()).apiKey,
        ownKey: await rotateApiKey(database, landlord.propertyId),
      });

      expect(statuses).toEqual({
        ...INVALID_TOKEN_STATUSES,
        pendingUser: 401,
        formerTenant: 401,
        samePropertyTenant: 401,
        otherPropertyTenant: 401,
        owner: 401,
        rotatedKey: 401,
        otherPropertyKey,
        ownKey,
      });
    },
  );

  it.each(MANAGEMENT_ROUTES.filter(isListRoute))(
    '%s hides its items from another property',
    async (route) => {
      const sample = await MANAGEMENT_SAMPLES[route]();
      const tokens = {
        ownKey: sample.owner.landlord.apiKey,
        otherPropertyKey: (await createLandlord()).apiKey,
      };

      expect(await listReaders(route, sample, tokens)).toEqual(['ownKey']);
    },
  );

  it.each(MANAGEMENT_ROUTES.filter(isWriteRoute))(
    "%s by another property keeps the owner's data",
    async (route) => {
      const sample = await MANAGEMENT_SAMPLES[route]();
      const { apiKey } = sample.owner.landlord;
      const expectedLists = await readAllLists(MANAGEMENT_ROUTES, apiKey);

      await sendRequest(route, sample, (await createLandlord()).apiKey);

      expect(await readAllLists(MANAGEMENT_ROUTES, apiKey)).toEqual(expectedLists);
    },
  );
});
