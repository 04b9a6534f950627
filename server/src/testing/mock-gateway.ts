import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

const MAX_NOTIFICATION_COUNT = 100;

interface GatewayNotification {
  notif_id: string;
  tokens: [string];
  platform: number;
  title: string;
  message: string;
  data: { body: { type: string; resourceId: string } };
}

export type MockGateway = Awaited<ReturnType<typeof startMockGateway>>;

function sendJson(response: ServerResponse, statusCode: number, body: object) {
  response.writeHead(statusCode, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Starts a server on loopback that replies like gorush with `core.sync: true`. */
export async function startMockGateway() {
  const server = createServer((request, response) => {
    // A client that is killed during its request leaves an incomplete body.
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const gateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    /** `unavailable` replies 503, and `unresponsive` never replies. */
    state: 'available' as 'available' | 'unavailable' | 'unresponsive',
    deliveredNotifications: [] as GatewayNotification[],
    /** The number of notifications in each request. */
    requestSizes: [] as number[],
    /** A delivery to one of these tokens fails with its APNs or FCM error text. */
    errorsByToken: new Map<string, string>(),
    /** A request that contains one of these tokens gets 400. */
    refusedTokens: new Set<string>(),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    if (gateway.state === 'unresponsive') return;
    if (gateway.state === 'unavailable') return sendJson(response, 503, { code: 503 });
    if (request.method !== 'POST' || request.url !== '/api/push')
      return sendJson(response, 404, { code: 404 });

    const { notifications } = (await json(request)) as { notifications: GatewayNotification[] };
    gateway.requestSizes.push(notifications.length);
    const hasRefusedToken = notifications.some(({ tokens }) => gateway.refusedTokens.has(tokens[0]));
    if (notifications.length === 0 || notifications.length > MAX_NOTIFICATION_COUNT || hasRefusedToken) {
      return sendJson(response, 400, { code: 400 });
    }

    const logs = [];
    for (const notification of notifications) {
      const error = gateway.errorsByToken.get(notification.tokens[0]);
      if (error)
        logs.push({ notif_id: notification.notif_id, type: 'failed-push', token: '**********', error });
      else gateway.deliveredNotifications.push(notification);
    }
    sendJson(response, 200, { success: 'ok', counts: notifications.length, logs });
  }

  return gateway;
}
