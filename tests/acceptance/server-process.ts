// Runs the real API and worker outside Jest, whose React Native environment cannot load them.
// A second listener lets the tests set the clock and read what the fake senders received.
import { TEST_PROPERTY } from '@hongdee/dev/fixtures/test-data';
import { createProperty } from '@hongdee/server/properties/property.service';
import { startTestServer } from '@hongdee/server/testing/start-test-server';
import { startWorker } from '@hongdee/server/worker/worker';
import { fastify } from 'fastify';

const { apiUrl, context, stopServer } = await startTestServer();
const stopWorker = startWorker(context);

const controlServer = fastify();
controlServer.post('/properties', () => createProperty(context.database, TEST_PROPERTY, context.clock.now()));
controlServer.put<{ Body: { time: string } }>('/clock', async ({ body }) => context.clock.setTime(body.time));
controlServer.get('/emails', () => context.emailSender.sentEmails);
controlServer.get('/pushes', () => context.pushSender.sentPushes);
const controlUrl = await controlServer.listen({ host: '127.0.0.1', port: 0 });

process.once('disconnect', async () => {
  await controlServer.close();
  await stopWorker();
  await stopServer();
});
process.send?.({ apiUrl, controlUrl });
