import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { buildWeb, WEB_BUILD } from './build';

export interface ServedApp {
  url: string;
  close(): void;
}

/** Builds the app if need be, and serves it on loopback: on `PORT`, or else on any free port. */
export async function serveApp(): Promise<ServedApp> {
  buildWeb();
  const server = createServer(
    sirv(WEB_BUILD, {
      etag: true,
      // The name reader unpacks its own .gz file, which sirv would have the browser unpack first.
      setHeaders: (response) => response.setHeader('Content-Encoding', 'identity'),
    }),
  );
  await once(server.listen(Number(process.env.PORT ?? 0), '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
