import websocket from '@fastify/websocket';
import {CLOSE_CODES} from '@ongi/rules/live';
import {findCaller} from '../accounts/sessions.js';
import {sendNotFound} from '../http/errors.js';
import {createListeners} from './listeners.js';

const MAX_MESSAGE_BYTES = 512;
const TOKEN_DUE_MS = 10_000;

/** Gives a sweep that drops each socket that has not answered since the sweep before. */
function pulseCheck(sockets) {
  const silent = new WeakSet();
  return async () =>
    sockets.forEach(socket => {
      if (silent.has(socket)) {
        socket.terminate();
        return;
      }
      silent.add(socket);
      socket.once('pong', () => silent.delete(socket)).ping();
      // Apps cannot see a ping, and they too must notice a dead connection.
      socket.send(JSON.stringify({type: 'pulse'}));
    });
}

export default async function live(app) {
  await app.register(websocket, {
    options: {maxPayload: MAX_MESSAGE_BYTES},
    // These are a client's breaches of the protocol, not faults of ours.
    errorHandler: (error, socket) => socket.terminate(),
    // A polite close would wait for phones that have lost their signal.
    preClose: async () => sockets.forEach(socket => socket.terminate()),
  });
  const sockets = app.websocketServer.clients;
  const listeners = createListeners(app);
  app.sweeps.add(pulseCheck(sockets));

  async function admit(socket, accessToken) {
    const caller = await findCaller(app, accessToken);
    return caller
      ? listeners.add(socket, caller)
      : socket.close(CLOSE_CODES.tokenRefused);
  }

  app.get('/live', {
    // The token comes as the first message, since URLs end up in proxies' logs.
    config: {access: 'anyone'},
    schema: {summary: 'A WebSocket that tells of changes to my bookings'},
    handler: sendNotFound,
    wsHandler(socket) {
      const deadline = setTimeout(() => socket.terminate(), TOKEN_DUE_MS);
      socket.once('close', () => clearTimeout(deadline));
      socket.once('message', accessToken => {
        clearTimeout(deadline);
        admit(socket, String(accessToken)).catch(() =>
          socket.close(CLOSE_CODES.tryLater),
        );
      });
    },
  });
}

// An upgrade can be asked of any route, so the plugin must see them all to end it.
live[Symbol.for('skip-override')] = true;
