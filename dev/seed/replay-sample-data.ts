import type { Registration, TokenPair } from '@hongdee/contract/schemas/auth';
import { isTenantMediaPurpose, type MediaPurpose } from '@hongdee/contract/schemas/media';
import type { User } from '@hongdee/contract/schemas/user';
import type { ServerContext } from '@hongdee/server/context';
import { deliverEmails } from '@hongdee/server/emails/email-outbox';
import { requireFound } from '@hongdee/server/http/api-error';
import { hashApiKey } from '@hongdee/server/properties/api-key';
import { insertProperty } from '@hongdee/server/properties/property.repository';
import { buildServer } from '@hongdee/server/server';
import type { WorkerContext } from '@hongdee/server/worker/worker-context';
import type { Logger } from 'pino';

import { ApiClient } from '../clients/api-client';
import { ManagementClient } from '../clients/management-client';
import { TenantClient } from '../clients/tenant-client';
import { FakeClock } from '../fakes/fake-clock';
import { FakeEmailSender, FakePushSender } from '../fakes/fake-senders';
import { SAMPLE_API_KEY, SAMPLE_PASSWORD } from '../fixtures/credentials';
import { buildSampleData, type SampleData } from '../fixtures/sample/sample-data';

import { listSeedSteps } from './seed-steps';

interface ReplayContext extends WorkerContext {
  clock: FakeClock;
  emailSender: FakeEmailSender;
}

async function registerUser(
  context: ReplayContext,
  publicClient: ApiClient,
  { email, displayName, createdAt }: User,
): Promise<TokenPair> {
  context.clock.setTime(createdAt);
  const registration = await publicClient.post<Registration>('/auth/register', {
    email,
    displayName,
    password: SAMPLE_PASSWORD,
  });
  await deliverEmails(context);
  const verificationCode = context.emailSender.sentEmails.at(-1)?.text.match(/\d{6}/)?.[0];
  return publicClient.post('/auth/verify', { ...registration, verificationCode });
}

async function createSampleProperty(
  { database, clock }: ReplayContext,
  managementClient: ManagementClient,
  { property, tenancy, vacantRooms }: SampleData,
): Promise<void> {
  const { contactPhone, promptPay, ...columns } = property;
  // The operator's create-property command would choose a random code and API key.
  await insertProperty(database, {
    ...columns,
    apiKeyHash: hashApiKey(SAMPLE_API_KEY),
    createdAt: clock.now(),
  });
  await managementClient.updateProperty({ contactPhone, promptPay });
  for (const { propertyId, ...room } of [tenancy.room, ...vacantRooms])
    await managementClient.createRoom(room);
}

async function sendSampleRequests(context: ReplayContext, apiUrl: string, data: SampleData): Promise<void> {
  const publicClient = new ApiClient(apiUrl);
  const managementClient = new ManagementClient(apiUrl, SAMPLE_API_KEY);
  await createSampleProperty(context, managementClient, data);

  let tokens = await registerUser(context, publicClient, data.tenant);
  const tenantClient = new TenantClient(apiUrl, () => tokens.accessToken);
  const { id, roomId, property } = data.tenancy;
  await tenantClient.requestTenancy({ id, roomId, propertyCode: property.code });
  await managementClient.approveTenancy(id);

  async function uploadSampleFile(purpose: MediaPurpose, sampleKey: string): Promise<string> {
    const loadFile = requireFound(data.files.get(sampleKey), `Sample file ${sampleKey}`);
    const client = isTenantMediaPurpose(purpose) ? tenantClient : managementClient;
    return client.uploadMedia(purpose, await loadFile());
  }

  for (const step of listSeedSteps({ managementClient, tenantClient, uploadSampleFile }, data)) {
    context.clock.setTime(step.timestamp);
    tokens = await publicClient.post('/auth/refresh', { refreshToken: tokens.refreshToken });
    await step.sendRequests();
  }
  await registerUser(context, publicClient, data.userWithoutRoom);
}

/** Creates the sample data through a private instance of the real API, whose clock starts at the move-in. */
export async function replaySampleData(serverContext: ServerContext, logger: Logger): Promise<void> {
  const data = buildSampleData(serverContext.clock.now());
  const context: ReplayContext = {
    ...serverContext,
    logger,
    clock: new FakeClock(data.tenant.createdAt),
    emailSender: new FakeEmailSender(),
    pushSender: new FakePushSender(),
  };
  const app = buildServer(context, { logger });
  try {
    await sendSampleRequests(context, await app.listen({ host: '127.0.0.1', port: 0 }), data);
  } finally {
    await app.close();
  }
}
