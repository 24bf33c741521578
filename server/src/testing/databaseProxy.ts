import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

import { Client } from "pg";
import { onTestFinished } from "vitest";

type DatabaseProxy = {
  databaseUrl: string;
  /** Closes every connection and refuses new ones, like a stopped server. */
  stop(): void;
  /** Accepts connections again, on the same port. */
  restart(): Promise<void>;
  /** Discards all later traffic of the open connections, like a server that lost its network. */
  stallConnections(): void;
};

/** Starts a loopback TCP proxy to the server of databaseUrl, until the current test ends. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const sockets: Socket[] = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connectToServer(databaseUrl);
    clientSocket.on("error", () => databaseSocket.destroy()).pipe(databaseSocket);
    databaseSocket.on("error", () => clientSocket.destroy()).pipe(clientSocket);
    sockets.push(clientSocket, databaseSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const { port } = server.address() as AddressInfo;
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set("host", "127.0.0.1");
  proxyUrl.searchParams.set("port", String(port));

  function stop(): void {
    server.close();
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(stop);

  return {
    databaseUrl: proxyUrl.href,
    stop,
    async restart() {
      await once(server.listen(port, "127.0.0.1"), "listening");
    },
    stallConnections: () => sockets.forEach((socket) => socket.unpipe().resume()),
  };
}

function connectToServer(databaseUrl: string): Socket {
  const { host, port } = new Client(databaseUrl);
  return host.startsWith("/") ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}
