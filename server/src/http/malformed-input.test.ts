import { randomUUID } from 'node:crypto';

import { ERROR_STATUS_CODES } from '@hongdee/contract/errors';
import { SAMPLE_IMAGE } from '@hongdee/dev/fixtures/sample-image';
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createImage } from '../media/testing/sample-files';
import { app } from '../testing/test-server';

import { malformedValueArbitrary } from './testing/arbitraries';
import { MANAGEMENT_SAMPLES } from './testing/management-samples';
import { PUBLIC_SAMPLES } from './testing/public-samples';
import { getRightfulToken, type SampleRequest, sendRequest } from './testing/sample-request';
import { TENANT_SAMPLES } from './testing/tenant-samples';

const SEED = 2027;
const RUN_COUNT = 15;

const SAMPLES = { ...PUBLIC_SAMPLES, ...TENANT_SAMPLES, ...MANAGEMENT_SAMPLES };
const ROUTES = Object.keys(SAMPLES);

/** The sort columns of all lists. A list ignores the columns that are not its own. */
const CURSOR_COLUMNS = {
  id: randomUUID(),
  number: '204',
  period: '2027-01',
  status: 'waiting',
  pinned: 1,
  arrivedAt: TEST_START_TIME,
  createdAt: TEST_START_TIME,
  issuedAt: TEST_START_TIME,
  publishedAt: TEST_START_TIME,
  requestedAt: TEST_START_TIME,
};

const openApiDocument = (await app.inject('/openapi.json')).json();

function getOperation(route: string) {
  const [method, path] = route.split(' ');
  return openApiDocument.paths[path.replace(/:(\w+)|(\*)/, '{$1$2}')][method.toLowerCase()];
}

/** Returns the path of each field below `path`. An array contributes its first element. */
function listSchemaPaths(schema, path: string[]): string[][] {
  if (schema.anyOf) return schema.anyOf.flatMap((option) => listSchemaPaths(option, path));
  const fieldSchemas = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return Object.entries(fieldSchemas).flatMap(([name, fieldSchema]) => [
    [...path, name],
    ...listSchemaPaths(fieldSchema, [...path, name]),
  ]);
}

/** Returns the path within a `SampleRequest` of each input that the OpenAPI document declares. */
function listInputPaths(route: string) {
  const { parameters = [], requestBody } = getOperation(route);
  return [
    ...parameters.map((parameter) => (parameter.in === 'path' ? ['parameter'] : ['query', parameter.name])),
    ...listSchemaPaths(requestBody?.content['application/json']?.schema ?? {}, ['body']),
  ];
}

function replaceField(target, [name, ...remainingPath]: string[], value: unknown) {
  if (name === undefined) return value;
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[name] = replaceField(copy[name], remainingPath, value);
  return copy;
}

function encodeCursor(columns: object) {
  return Buffer.from(JSON.stringify(columns)).toString('base64url');
}

/** Expects a success or a 4xx in the error format, and returns the status. */
async function expectNoServerError(route: string, sample: SampleRequest) {
  const response = await sendRequest(route, sample, getRightfulToken(route, sample));
  expect(response.statusCode, response.body).toBeLessThan(500);
  if (response.statusCode >= 400) expect(ERROR_STATUS_CODES[response.json().code]).toBe(response.statusCode);
  return response.statusCode;
}

/** `caseIndex` gives each test case its own repeatable values. */
function assertProperty(arbitrary, caseIndex: number, predicate, runCount = RUN_COUNT) {
  return fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: SEED + caseIndex, numRuns: runCount });
}

describe('no server error', () => {
  const documentedRoutes = ROUTES.filter((route) => route !== 'GET /openapi.json');
  const inputCases = documentedRoutes.flatMap((route) =>
    listInputPaths(route).map((path) => [route, path.join('.')]),
  );
  const cursorRoutes = inputCases
    .filter(([route, path]) => path === 'query.cursor' && route !== 'GET /management/events')
    .map(([route]) => route);

  it.each(ROUTES)('%s with arbitrary input', async (route) => {
    const { owner } = await SAMPLES[route]();
    const inputArbitrary = fc.record({
      parameter: malformedValueArbitrary,
      query: fc.dictionary(fc.string(), malformedValueArbitrary, { maxKeys: 3 }),
      body: fc.oneof(malformedValueArbitrary, fc.object()),
    });

    await assertProperty(inputArbitrary, ROUTES.indexOf(route), async (input) => {
      await expectNoServerError(route, { ...input, owner });
    });
  });

  it.each(inputCases.map((inputCase, index) => [...inputCase, index]))(
    '%s with only %s replaced',
    async (route, path, caseIndex) => {
      let sample = await SAMPLES[route]();

      await assertProperty(malformedValueArbitrary, caseIndex, async (value) => {
        const status = await expectNoServerError(route, replaceField(sample, path.split('.'), value));
        // A completed write or a reached rate limit would end the next request before it uses its value.
        const isSampleUsed = status === 429 || (status < 400 && !route.startsWith('GET'));
        if (isSampleUsed) sample = await SAMPLES[route]();
      });
    },
  );

  it.each(cursorRoutes)('%s with one column of a cursor replaced', async (route) => {
    const { owner } = await SAMPLES[route]();
    const sendCursor = (columns) =>
      expectNoServerError(route, { owner, query: { cursor: encodeCursor(columns) } });
    const columnArbitrary = fc.tuple(
      fc.constantFrom(...Object.keys(CURSOR_COLUMNS)),
      malformedValueArbitrary,
    );
    expect(await sendCursor(CURSOR_COLUMNS)).toBe(200);

    await assertProperty(
      columnArbitrary,
      ROUTES.indexOf(route),
      async ([name, value]) => {
        await sendCursor({ ...CURSOR_COLUMNS, [name]: value });
      },
      4 * RUN_COUNT,
    );
  });

  it.each(['POST /media', 'POST /management/media'])(
    '%s with one byte of an image replaced',
    async (route) => {
      const sample = await SAMPLES[route]();
      const fileArbitrary = fc
        .tuple(
          fc.constantFrom(SAMPLE_IMAGE, await createImage(8, 8).jpeg().toBuffer()),
          fc.nat(),
          fc.nat(255),
        )
        .map(([image, index, byte]) => image.with(index % image.length, byte));

      await assertProperty(
        fileArbitrary,
        ROUTES.indexOf(route),
        async (file) => {
          await expectNoServerError(route, { ...sample, file });
        },
        4 * RUN_COUNT,
      );
    },
  );
});
