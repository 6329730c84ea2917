import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Resolves to `port` if it is free, or to any free port if `port` is 0. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function readPort(variable: string, defaultPort: number): number {
  return Number(process.env[variable] ?? defaultPort);
}
