// A test file that imports this module gets one server for all its tests. Each test starts at TEST_START_TIME.
import { TEST_START_TIME } from '@hongdee/dev/fixtures/test-data';
import { afterAll, beforeEach } from 'vitest';

import { startTestServer } from './start-test-server';

const testServer = await startTestServer();

export const { app, apiUrl, context } = testServer;
export const { clock, database } = context;

beforeEach(() => clock.setTime(TEST_START_TIME));
afterAll(testServer.stopServer);
