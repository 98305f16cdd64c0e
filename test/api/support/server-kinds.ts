import { afterAll, beforeAll, describe } from 'vitest';
import { startFakeServer } from '../../fake-server/fake-server';
import { startRealServer, type RealServer } from './real-server';
import { TEST_CONTENT } from './test-content';

/** Runs a suite against the production server and against the fake one. `server.url` is set once the tests run. */
export function describeEachServer(
  defineSuite: (server: Pick<RealServer, 'url' | 'backUpRecords'> & { name: string }) => void,
) {
  describe.each([
    ['real', startRealServer],
    ['fake', startFakeServer],
  ])('%s server', (name, startServer) => {
    const server = { name, url: '', close: async () => {} };
    beforeAll(async () => void Object.assign(server, await startServer(TEST_CONTENT)));
    afterAll(() => server.close());
    defineSuite(server);
  });
}
