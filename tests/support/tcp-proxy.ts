import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

const HOST = '127.0.0.1';
const DEFAULT_MYSQL_PORT = 3306;

/**
 * - `refusing`: like a stopped service. Connections close, and new ones are refused.
 * - `unresponsive`: like a network partition. Connections open and stay open, and neither side gets data.
 */
export const OUTAGE_KINDS = ['refusing', 'unresponsive'] as const;
type OutageKind = (typeof OUTAGE_KINDS)[number];

/** Starts a proxy on loopback. Its `url` is `targetUrl` with the proxy's address. */
export async function startTcpProxy(targetUrl: string) {
  const target = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  const targetSockets = new Set<Socket>();
  let outageKind: OutageKind | undefined;

  function trackSocket(sockets: Set<Socket>, socket: Socket) {
    sockets.add(socket);
    // A killed process resets its connections. `close` follows every error.
    socket.on('error', () => {}).on('close', () => sockets.delete(socket));
  }

  function forwardData(source: Socket, destination: Socket) {
    source.pipe(destination);
    const endDestination = () => destination.end();
    source.on('close', endDestination);
    destination.on('unpipe', () => source.off('close', endDestination));
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    trackSocket(clientSockets, clientSocket);
    if (outageKind) return;
    const targetPort = Number(target.port || DEFAULT_MYSQL_PORT);
    const targetSocket = connect({ host: target.hostname, port: targetPort, noDelay: true });
    trackSocket(targetSockets, targetSocket);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;

  function stopProxy() {
    server.close();
    for (const socket of [...clientSockets, ...targetSockets]) socket.destroy();
  }

  function startOutage(kind: OutageKind) {
    outageKind = kind;
    if (kind === 'refusing') stopProxy();
    else for (const socket of [...clientSockets, ...targetSockets]) socket.unpipe();
  }

  /** Closes the clients' interrupted connections. The target never learns that they ended. */
  async function endOutage() {
    if (!outageKind) return;
    outageKind = undefined;
    for (const socket of clientSockets) socket.destroy();
    if (!server.listening) await once(server.listen(port, HOST), 'listening');
  }

  const proxyUrl = new URL(targetUrl);
  proxyUrl.host = `${HOST}:${port}`;
  return { url: proxyUrl.href, startOutage, endOutage, stop: stopProxy };
}
