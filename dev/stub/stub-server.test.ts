import { buildServer } from '@hongdee/server/server';
import { pino } from 'pino';
import { expect, it } from 'vitest';

import { DEV_JWT_SECRET, SAMPLE_PASSWORD, TENANT_EMAIL } from '../fixtures/credentials';
import { SAMPLE_IMAGE } from '../fixtures/sample-image';

import { buildStubServer } from './stub-server';
import { createStubState } from './stub-state';

const LOGIN = { email: TENANT_EMAIL, password: SAMPLE_PASSWORD };

/** The real server's routes carry the contract's response schemas. */
async function listTenantRoutes() {
  const routes = [];
  const realApp = buildServer({ jwtSecret: DEV_JWT_SECRET }, { logger: pino({ level: 'error' }) });
  realApp.addHook('onRoute', ({ method, url, schema }) => void routes.push({ method, url, schema }));
  await realApp.ready();
  return routes.filter(({ method, url }) => method !== 'HEAD' && !/^\/(management|health|openapi)/.test(url));
}

async function createSignedInStub() {
  const state = createStubState();
  const app = buildStubServer(state);
  const { accessToken } = (await app.inject({ method: 'POST', url: '/auth/login', body: LOGIN })).json();
  const headers = { authorization: `Bearer ${accessToken}` };
  const sendRequest = (method, url, body) => app.inject({ method, url, body, headers });
  return { state, sendRequest };
}

function buildUrl(routeUrl, state) {
  const parameterByResource = {
    announcements: state.announcements[0].id,
    bills: state.bills[0].id,
    lease: state.leaseDocuments[0].id,
    media: state.leaseDocuments[0].fileKey,
    packages: state.packages[0].id,
    property: state.property.code,
    receipts: state.bills[1].receipt.id,
    repairs: state.repairs[0].id,
    slips: state.bills[1].slips[0].id,
    'tenancy-requests': state.tenancy.id,
  };
  return routeUrl.replace(/:\w+|\*/, parameterByResource[routeUrl.split('/')[1]]);
}

function buildUploadBody() {
  const body = new FormData();
  body.append('file', new Blob([SAMPLE_IMAGE]), 'photo.png');
  return body;
}

function buildBody(routeName, { tenant, property, vacantRooms }) {
  return {
    'POST /auth/register': { ...LOGIN, email: 'other@example.com', displayName: 'ผู้เช่าทดสอบ' },
    'POST /auth/verify': { registrationId: tenant.id, verificationCode: '123456' },
    'POST /auth/login': LOGIN,
    'POST /auth/refresh': { refreshToken: tenant.id },
    'PATCH /me': { locale: 'en', notifyPrefs: { bills: false } },
    'POST /tenancy-requests': { propertyCode: property.code, roomId: vacantRooms[0].id },
    'POST /media': buildUploadBody(),
    'POST /bills/:id/slips': { imageKey: 'slips/a.jpg', transferredAt: '2027-01-05T10:00:00+07:00' },
    'POST /repairs': { category: 'other', description: 'ลูกบิดประตูห้องหลวม' },
    'POST /lease/:id/respond': { decision: 'accept' },
  }[routeName];
}

async function callRoute({ method, url }) {
  const { state, sendRequest } = await createSignedInStub();
  return sendRequest(method, buildUrl(url, state), buildBody(`${method} ${url}`, state));
}

const routes = await listTenantRoutes();
const fileRoutes = routes.filter(({ schema }) => schema.response[200]?.content);
const jsonRoutes = routes.filter((route) => !fileRoutes.includes(route));

it.each(jsonRoutes)('answers $method $url as the contract says', async (route) => {
  const { statusCode, body } = await callRoute(route);

  expect(Object.keys(route.schema.response)).toContain(String(statusCode));
  expect(route.schema.response[statusCode].safeParse(JSON.parse(body || 'null')).error).toBeUndefined();
});

it.each(fileRoutes)('answers $method $url with a file type of the contract', async (route) => {
  const { headers } = await callRoute(route);

  expect(Object.keys(route.schema.response[200].content)).toContain(headers['content-type']);
});

it('shows a submitted slip on its bill', async () => {
  const { state, sendRequest } = await createSignedInStub();
  const billUrl = `/bills/${state.bills[0].id}`;

  const slip = (await sendRequest('POST', `${billUrl}/slips`, { imageKey: 'slips/a.jpg' })).json();

  expect((await sendRequest('GET', billUrl)).json()).toMatchObject({
    status: 'slip_submitted',
    slips: [slip],
  });
});

it('serves an uploaded image', async () => {
  const { sendRequest } = await createSignedInStub();

  const { key } = (await sendRequest('POST', '/media', buildUploadBody())).json();

  expect((await sendRequest('GET', `/media/${key}`)).rawPayload).toEqual(SAMPLE_IMAGE);
});

it('refuses a refresh token of another server, so the app returns to sign-in', async () => {
  const { sendRequest } = await createSignedInStub();

  const response = await sendRequest('POST', '/auth/refresh', { refreshToken: 'unknown' });

  expect(response.statusCode).toBe(401);
});
