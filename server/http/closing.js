const CHECK_EVERY_MS = 50;

/**
 * A closing server waits for every connection. Node ends those that are idle just
 * then, but neither one that falls idle later nor one that was never used.
 */
export function endConnectionsOnClose(app) {
  const sockets = new Set();
  app.server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  function endIdleConnections() {
    app.server.closeIdleConnections();
    sockets.forEach(socket => socket.bytesRead === 0 && socket.destroy());
  }

  let timer;
  app.addHook('preClose', async () => {
    timer = setInterval(endIdleConnections, CHECK_EVERY_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
