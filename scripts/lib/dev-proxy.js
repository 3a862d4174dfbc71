import { createServer, request } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';

/** @typedef {{ host: string, port: number }} Target */

/**
 * Puts several local servers at one address, with their WebSockets, so that the app finds the API at its own origin.
 * @param {(path: string) => Target} targetOf
 */
export function createProxy(targetOf) {
  const proxy = createServer((incoming, outgoing) => {
    const { method, url: path = '/', headers } = incoming;
    const passed = request({ ...targetOf(path), method, path, headers }, (reply) => {
      outgoing.writeHead(reply.statusCode ?? 502, reply.headers);
      pipeline(reply, outgoing, () => {});
    });
    passed.on('error', () => (outgoing.headersSent ? outgoing : outgoing.writeHead(502)).end('Still starting.'));
    incoming.pipe(passed);
  });

  return proxy.on('upgrade', ({ method, url = '/', headers }, socket, head) => {
    const upstream = connect(targetOf(url));
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${String(value)}\r\n`);
    upstream.write(`${method} ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    upstream.write(head);
    pipeline(socket, upstream, socket, () => {});
  });
}
