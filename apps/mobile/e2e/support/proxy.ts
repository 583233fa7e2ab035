import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Forwards TCP connections to `targetUrl`, and cuts them all while it is blocked. */
export async function startProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isBlocked = false;

  const server = createServer((socket) => {
    if (isBlocked) {
      socket.destroy();
    } else {
      sockets.add(socket);
      pipeline(socket, connect(Number(port), hostname), socket, () => sockets.delete(socket));
    }
  }).listen(0, hostname);
  await once(server, 'listening');

  function setIsBlocked(value: boolean) {
    isBlocked = value;
    sockets.forEach((socket) => socket.destroy());
  }

  function close() {
    setIsBlocked(true);
    server.close();
  }

  return {
    url: `http://${hostname}:${(server.address() as AddressInfo).port}`,
    setIsBlocked,
    close,
  };
}
