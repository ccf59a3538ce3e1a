import { once } from 'node:events';
import net from 'node:net';

/**
 * Puts a loopback TCP proxy in front of each of `targetPorts`, so that one device can lose its
 * connection. `setMode` takes 'online', 'unreachable' (connections are reset) or 'stalled'
 * (connections are accepted and never answered).
 */
export async function startNetworkProxy(targetPorts, initialMode) {
  const sockets = new Set();
  let mode = initialMode;

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
    return socket;
  }

  function handleConnection(client, targetPort) {
    trackSocket(client);
    if (mode === 'unreachable') client.resetAndDestroy();
    if (mode !== 'online') return;
    const upstream = trackSocket(net.connect(targetPort, '127.0.0.1'));
    client.on('close', () => upstream.destroy());
    client.pipe(upstream).pipe(client);
  }

  function setMode(nextMode) {
    mode = nextMode;
    sockets.forEach((socket) => socket.destroy());
  }

  const servers = [];
  const ports = {};
  for (const [name, targetPort] of Object.entries(targetPorts)) {
    const server = net.createServer((client) => handleConnection(client, targetPort));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    servers.push(server);
    ports[name] = server.address().port;
  }

  function stopProxy() {
    setMode('unreachable');
    servers.forEach((server) => server.close());
  }

  return { ports, setMode, stopProxy };
}
