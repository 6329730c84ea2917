import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards to the SMTP server on `targetPort`. While stalled, it accepts connections and never answers. */
export async function startSmtpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  const stalledSockets: Socket[] = [];
  let isStalled = false;

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    // A peer that times out or is killed resets its connection.
    return socket.on('error', () => socket.destroy());
  }

  function forwardConnection(client: Socket) {
    client.pipe(trackSocket(connect(targetPort, '127.0.0.1'))).pipe(client);
  }

  const server = createServer(client => {
    trackSocket(client);
    if (isStalled) {
      stalledSockets.push(client);
    } else {
      forwardConnection(client);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`,
    getStalledCount: () => stalledSockets.length,
    stall() {
      isStalled = true;
    },
    resume() {
      isStalled = false;
      stalledSockets.splice(0).forEach(forwardConnection);
    },
    async stop() {
      sockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
