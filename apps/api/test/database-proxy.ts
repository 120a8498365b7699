import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

export type DatabaseProxy = Awaited<ReturnType<typeof startDatabaseProxy>>;

/** A TCP proxy in front of PostgreSQL that can cut its connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isAvailable = true;
  let remainingPacketCount = Infinity;

  function cutConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  function forwardPackets(source: Socket, destination: Socket): void {
    sockets.add(source.setNoDelay());
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    source.on('data', (packet) => {
      remainingPacketCount -= 1;
      if (remainingPacketCount === -1) cutConnections();
      else destination.write(packet);
    });
  }

  const server = createServer((clientSocket) => {
    if (!isAvailable) return clientSocket.destroy();
    const databaseSocket = connect(target);
    forwardPackets(clientSocket, databaseSocket);
    forwardPackets(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');

  return {
    url: url.href,
    cutConnections,
    setAvailable(value: boolean): void {
      isAvailable = value;
      if (!isAvailable) cutConnections();
    },
    /** Forwards `packetCount` packets, in either direction, and cuts at the next one. */
    async runWithCut<Result>(packetCount: number, operation: () => Promise<Result>) {
      remainingPacketCount = packetCount;
      const result = await operation();
      const wasCut = remainingPacketCount < 0;
      remainingPacketCount = Infinity;
      return { result, wasCut };
    },
    async close(): Promise<void> {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
