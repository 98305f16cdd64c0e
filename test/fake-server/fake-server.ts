import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ContentByLocale } from '@blinkbench/contracts/content';
import { parseJson } from '@blinkbench/contracts/records';
import { FakeBackend, type FakeRequest } from './fake-backend';

export interface Faults {
  /** Added between handling a request and replying to it. */
  delayMs: number;
  /** Resets every connection without handling its request. */
  isOffline: boolean;
  /** Runs before each request is handled. If it returns a status, that is the reply. */
  interceptRequest?: (request: FakeRequest) => number | void | Promise<number | void>;
}

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** Serves the API from memory on a free loopback port. Set `faults` for delay and offline; revoke sessions for 401. */
export async function startFakeServer(content?: ContentByLocale) {
  const backend = new FakeBackend(content);
  const faults: Faults = { delayMs: 0, isOffline: false };
  const requests: FakeRequest[] = [];

  async function serveRequest(message: IncomingMessage, response: ServerResponse) {
    if (faults.isOffline) return message.socket.destroy();
    const url = new URL(message.url ?? '', 'http://localhost');
    const bodyBytes = await readBuffer(message);
    const request = {
      method: message.method ?? '',
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      token: message.headers.authorization?.replace('Bearer ', '') ?? '',
      body: parseJson(bodyBytes.toString()),
    };
    requests.push(request);
    const interceptedStatus = await faults.interceptRequest?.(request);
    if (interceptedStatus) return response.writeHead(interceptedStatus).end();

    const { status, body } = backend.computeReply(request, bodyBytes.length);
    const json = JSON.stringify(body) ?? '';
    const etag = `"${createHash('sha1').update(json).digest('hex')}"`;
    if (faults.delayMs > 0) await sleep(faults.delayMs, undefined, { ref: false });
    if (message.headers['if-none-match'] === etag) return response.writeHead(304).end();
    return response.writeHead(status, { 'content-type': 'application/json', etag }).end(json);
  }

  const server = createServer(serveRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults,
    requests,
    revokeSessions: () => backend.revokeSessions(),
    backUpRecords: async (userId: string) => backend.backUpRecords(userId),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
