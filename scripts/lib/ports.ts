import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

export const LOOPBACK = '127.0.0.1';

/** Checks that each port is free. For a 0 it picks one that is. */
export async function claimPorts<Name extends string>(
  wanted: Record<Name, number>,
): Promise<Record<Name, number>> {
  const claimed = { ...wanted };
  const servers = [];
  for (const name of Object.keys(wanted) as Name[]) {
    const server = createServer().listen(wanted[name], LOOPBACK);
    await once(server, 'listening').catch(cause => {
      throw new Error(
        `Port ${wanted[name]} (${name}) is busy. Stop the program that uses it, or move every port: PORT_OFFSET=100 npm run demo`,
        { cause },
      );
    });
    claimed[name] = (server.address() as AddressInfo).port;
    servers.push(server);
  }
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return claimed;
}
