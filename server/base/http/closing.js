const SWEEP_MS = 20;

/**
 * Node ends only the connections that are idle when closing begins. One that is
 * answered later, or has never spoken, would hold the server for over a minute.
 */
export function dropIdleConnectionsOnClose(app) {
  const sockets = new Set();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  function sweep() {
    app.server.closeIdleConnections();
    for (const socket of sockets) if (!socket.bytesRead) socket.destroy();
  }
  let sweeping;
  app.addHook('preClose', async () => {
    sweeping = setInterval(sweep, SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweeping));
}
