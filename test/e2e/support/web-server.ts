import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';
import { API_PATH } from './web-export';

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;

/** Serves a web export on a free loopback port. `API_PATH` answers 503 until a listener is mounted. */
export async function startWebServer(exportDirectory: string) {
  const serveFile = sirv(exportDirectory, { single: true, dev: true });
  let apiListener: RequestListener = (_request, response) => response.writeHead(503).end();
  const server = createServer((request, response) => {
    if (!request.url?.startsWith(`${API_PATH}/`)) return serveFile(request, response);
    request.url = request.url.slice(API_PATH.length);
    apiListener(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    mountApi(listener: RequestListener) {
      apiListener = listener;
    },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
