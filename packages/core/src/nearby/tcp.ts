/** The little of TCP that the protocol needs. Both `node:net` and react-native-tcp-socket are a `Net`. */

export interface Socket {
  /** Text comes only after `setEncoding`, which is never called. */
  on(event: 'data', listener: (data: Uint8Array | string) => void): unknown;
  on(event: 'close' | 'error', listener: () => void): unknown;
  write(data: Uint8Array): unknown;
  destroy(): unknown;
}

interface Server {
  on(event: 'error', listener: () => void): unknown;
  listen(options: Address, onListening: () => void): unknown;
  address(): { port?: number } | string | null;
  close(): unknown;
}

export interface Address {
  host: string;
  port: number;
}

export interface Net {
  createServer(onSocket: (socket: Socket) => void): Server;
  createConnection(options: Address & { connectTimeout: number }, onConnect: () => void): Socket;
}

export const CONNECT_MS = 8000;

/**
 * Resolves to null if there is no answer. The socket is handed over only once it is connected, because on Android
 * destroying one sooner can crash the app.
 */
export const connect = (net: Net, { host, port }: Address): Promise<Socket | null> =>
  new Promise((resolve) => {
    const socket = net.createConnection({ host, port, connectTimeout: CONNECT_MS }, () => resolve(socket));
    socket.on('error', () => resolve(null));
    socket.on('close', () => resolve(null));
  });

interface Listening {
  onPort: (port: number) => void;
  onSocket: (socket: Socket) => void;
  onFailure: () => void;
}

/**
 * Listens on a free port, and returns how to stop. The phones' library ignores a `close` that comes before the port is
 * open, closes by itself on an error, and on Android crashes at a second one.
 */
export function listen(net: Net, host: string, { onPort, onSocket, onFailure }: Listening): () => void {
  let wanted = true;
  let open = false;
  const stop = () => {
    if (open) server.close();
    wanted = open = false;
  };
  const server = net.createServer((socket) => (wanted ? onSocket(socket) : socket.destroy()));
  server.on('error', () => {
    if (wanted) onFailure();
    wanted = open = false;
  });
  server.listen({ host, port: 0 }, () => {
    open = true;
    const address = server.address();
    if (!wanted) stop();
    else if (typeof address === 'object' && address?.port) onPort(address.port);
  });
  return stop;
}
