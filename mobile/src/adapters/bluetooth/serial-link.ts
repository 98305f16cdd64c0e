import mitt from 'mitt';

import { NoSerialServiceError, type BluetoothLink } from './bluetooth-link';
import { CONNECT_TIMEOUT_MS, runOnAbort, type GattTransport } from './gatt-transport';
import { createLineDecoder } from './line-framing';
import { selectSerialCharacteristics } from './serial-characteristics';
import { WriteQueue } from './write-queue';

const SCAN_TIMEOUT_MS = 10_000;
const FLUSH_TIMEOUT_MS = 500;

interface Connection {
  controller: AbortController;
  /** Absent until the connection is established. */
  queue?: WriteQueue;
}

/** Adds timeouts, the choice of characteristics, line framing and the write queue to `transport`. */
export function createSerialLink(transport: GattTransport): BluetoothLink {
  const events = mitt<{ line: string; disconnect: undefined }>();
  let activeConnection: Connection | null = null;

  function closeConnection(connection: Connection): void {
    if (connection === activeConnection) activeConnection = null;
    connection.queue?.close();
    connection.controller.abort();
  }

  async function openConnection(deviceId: string, connection: Connection): Promise<WriteQueue> {
    function handleLinkLoss(): void {
      const wasEstablished = connection === activeConnection && connection.queue !== undefined;
      closeConnection(connection);
      if (wasEstablished) events.emit('disconnect');
    }

    const characteristics = await transport.connect(deviceId, handleLinkLoss, connection.controller.signal);
    const selection = selectSerialCharacteristics(characteristics);
    if (!selection) throw new NoSerialServiceError(deviceId);
    const { writer, notifier } = selection;
    await notifier?.subscribe(createLineDecoder((line) => events.emit('line', line)));
    // A failed write may have cut a line in two or dropped a stop command, so it counts as a lost link.
    return new WriteQueue(
      (packet) =>
        writer.canWriteWithoutResponse ? writer.writeWithoutResponse(packet) : writer.writeWithResponse(packet),
      handleLinkLoss,
    );
  }

  return {
    ...transport,

    async scan(onDevice, signal) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
      runOnAbort(signal, () => controller.abort());
      try {
        await transport.scan(onDevice, controller.signal);
      } finally {
        clearTimeout(timer);
        controller.abort();
      }
    },

    async connect(deviceId) {
      if (activeConnection) closeConnection(activeConnection);
      const connection: Connection = { controller: new AbortController() };
      activeConnection = connection;
      const timer = setTimeout(() => closeConnection(connection), CONNECT_TIMEOUT_MS);
      const cancellation = new Promise<never>((_resolve, reject) =>
        runOnAbort(connection.controller.signal, () => reject(new Error(`Connection to deviceId ${deviceId} aborted`))),
      );
      try {
        connection.queue = await Promise.race([cancellation, openConnection(deviceId, connection)]);
      } catch (error) {
        closeConnection(connection);
        throw error;
      } finally {
        clearTimeout(timer);
      }
    },

    send: async (line, coalescingKey) => activeConnection?.queue?.enqueueLine(line, coalescingKey) ?? false,

    onLine(listener) {
      events.on('line', listener);
      return () => events.off('line', listener);
    },

    onDisconnect(listener) {
      events.on('disconnect', listener);
      return () => events.off('disconnect', listener);
    },

    async disconnect() {
      const connection = activeConnection;
      if (!connection) return;
      const timer = setTimeout(() => closeConnection(connection), FLUSH_TIMEOUT_MS);
      if (connection.queue) await connection.queue.waitUntilEmpty();
      clearTimeout(timer);
      closeConnection(connection);
    },
  };
}
