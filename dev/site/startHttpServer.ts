import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

export interface HttpServer {
  origin: string;
  port: number;
  close(): Promise<void>;
}

/** Listens on loopback; port 0 selects a free port. */
export async function startHttpServer(
  handleRequest: http.RequestListener,
  port = 0,
): Promise<HttpServer> {
  const server = http.createServer(handleRequest).listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${address.port}`,
    port: address.port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
