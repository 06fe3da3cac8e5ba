import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

export type TcpProxy = {
  port: number;
  connections: Set<Socket>;
  /** Destroys every connection and rejects new ones until `allowConnections`. */
  blockConnections(): void;
  allowConnections(): void;
  /** Destroys the next connection whose response contains `text`, before forwarding that chunk. */
  dropConnectionAt(text: string): Promise<void>;
  stop(): Promise<void>;
};

/** A fault-injecting proxy to `targetPort` on loopback. */
export async function startTcpProxy(targetPort: number): Promise<TcpProxy> {
  const connections = new Set<Socket>();
  let isBlocked = false;
  let pendingDrop: { text: string; resolve(): void } | undefined;
  const server = createServer(client => {
    if (isBlocked) {
      client.destroy();
      return;
    }
    connections.add(client);
    client.on('close', () => connections.delete(client));
    const upstream = connect(targetPort, '127.0.0.1').on('data', chunk => {
      if (pendingDrop && chunk.includes(pendingDrop.text)) {
        client.destroy();
        pendingDrop.resolve();
        pendingDrop = undefined;
      }
    });
    pipeline(client, upstream, client, () => upstream.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function blockConnections(): void {
    isBlocked = true;
    connections.forEach(client => client.destroy());
  }

  return {
    port: (server.address() as AddressInfo).port,
    connections,
    blockConnections,
    allowConnections() {
      isBlocked = false;
    },
    dropConnectionAt: text =>
      new Promise(resolve => {
        pendingDrop = { text, resolve };
      }),
    async stop() {
      blockConnections();
      await once(server.close(), 'close');
    },
  };
}
