import net from 'node:net';

const HOST = '127.0.0.1';

/**
 * The native sides of react-native-tcp-socket, on real loopback sockets, and of react-native-zeroconf, which sends
 * nothing. Call it in `launchApp`'s `prepare`.
 */
export function plugInLocalNetwork() {
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  const emit = (name, body) => void DeviceEventEmitter.emit(name, body);
  const open = new Map();
  let nextId = 5000;

  function adopt(id, socket) {
    open.set(id, socket.unref());
    socket.on('data', (data) => emit('data', { id, data: data.toString('base64') }));
    socket.on('error', (error) => emit('error', { id, error: error.message }));
    return socket.on('close', () => emit('close', { id }));
  }

  NativeModules.TcpSockets = {
    addListener() {},
    removeListeners() {},
    connect: (id, _host, port) =>
      adopt(
        id,
        net.connect(port, HOST, () => emit('connect', { id, connection: {} })),
      ),
    listen(id) {
      const server = net.createServer((socket) => {
        adopt(++nextId, socket);
        emit('connection', { id, info: { id: nextId, connection: {} } });
      });
      const listening = () =>
        emit('listening', { id, connection: { localAddress: HOST, localPort: server.address().port } });
      open.set(id, server.listen(0, HOST, listening).unref());
    },
    write: (id, base64, msgId) => open.get(id).write(base64, 'base64', () => emit('written', { id, msgId })),
    destroy: (id) => open.get(id).destroy(),
    // As on Android, closing a server twice throws.
    close(id) {
      open.get(id).close();
      open.delete(id);
    },
  };

  const network = {
    allowed: true,
    attempts: 0,
    scanning: false,
    /** What this device announces, by name. */
    published: new Map(),
    /** Another device announces itself. */
    announce: (service) => emit('RNZeroconfResolved', { addresses: [HOST], ...service }),
  };
  NativeModules.RNZeroconf = {
    scan: () => (network.scanning = true),
    stop: () => (network.scanning = false),
    registerService(type, protocol, _domain, name, port, txt) {
      network.attempts++;
      if (!network.allowed) return;
      network.published.set(name, { type: `_${type}._${protocol}`, host: HOST, port, txt });
      setImmediate(() => emit('RNZeroconfServiceRegistered', { name }));
    },
    unregisterService: (name) => network.published.delete(name),
  };
  return network;
}
