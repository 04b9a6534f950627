import { MAX_IMAGE_BYTES } from '@hongdee/contract/limits';
import { idParamsSchema } from '@hongdee/contract/schemas/common';
import { leaseResponseSchema } from '@hongdee/contract/schemas/lease';
import { mediaParamsSchema } from '@hongdee/contract/schemas/media';
import { submitRepairSchema } from '@hongdee/contract/schemas/repair';
import { requireFound } from '@hongdee/server/http/api-error';
import type { AppInstance } from '@hongdee/server/http/app-instance';
import { CONTENT_TYPES, detectExtension } from '@hongdee/server/media/file-format';
import { getIncomingFile } from '@hongdee/server/media/multipart-upload';

import { addSampleFile } from '../fixtures/sample/sample-context';
import { buildRepair } from '../fixtures/sample/sample-repairs';

import { buildPage, getCurrentTimestamp, getItem, type StubState, updateItem } from './stub-state';

const schema = { params: idParamsSchema };

/** Repairs, packages, lease documents and announcements. */
export function registerServiceRoutes(app: AppInstance, state: StubState): void {
  const { repairs, packages, leaseDocuments, announcements } = state;

  app.get('/repairs', () => buildPage(repairs));
  app.get('/repairs/:id', { schema }, ({ params }) => getItem(repairs, params.id));
  app.post('/repairs', { schema: { body: submitRepairSchema } }, ({ body }, reply) => {
    const repair = { ...buildRepair(state, { ...body, createdAt: getCurrentTimestamp() }), ...body };
    repairs.unshift(repair);
    return reply.status(201).send(repair);
  });
  app.post('/repairs/:id/cancel', { schema }, ({ params }) => {
    const repair = getItem(repairs, params.id);
    repair.statusHistory.push({ status: 'cancelled', at: getCurrentTimestamp() });
    return updateItem(repair, { status: 'cancelled' });
  });

  app.get('/packages', () => buildPage(packages));
  app.post('/packages/:id/collect', { schema }, ({ params }) =>
    updateItem(getItem(packages, params.id), { status: 'collected', collectedAt: getCurrentTimestamp() }),
  );

  app.get('/lease', () => buildPage(leaseDocuments));
  app.post('/lease/:id/respond', { schema: { ...schema, body: leaseResponseSchema } }, ({ params, body }) =>
    updateItem(getItem(leaseDocuments, params.id), {
      status: body.decision === 'accept' ? 'accepted' : 'declined',
      respondedAt: getCurrentTimestamp(),
    }),
  );

  app.get('/announcements', () => buildPage(announcements));
  app.post('/announcements/:id/read', { schema }, ({ params }) =>
    updateItem(getItem(announcements, params.id), { readAt: getCurrentTimestamp() }),
  );
}

export function registerMediaRoutes(app: AppInstance, { files }: StubState): void {
  app.post('/media', async (request, reply) => {
    const content = await getIncomingFile(request, MAX_IMAGE_BYTES).readContent();
    return reply.status(201).send({ key: addSampleFile(files, 'jpg', () => Promise.resolve(content)) });
  });
  app.get('/media/*', { schema: { params: mediaParamsSchema } }, async ({ params }, reply) => {
    const loadFile = requireFound(files.get(params['*']), `Media ${params['*']}`);
    const content = await loadFile();
    return reply.type(CONTENT_TYPES[detectExtension(content) ?? 'jpg']).send(content);
  });
}
