import {CLOSE_CODES} from '@ongi/rules/live';
import {sql} from '../database/sql.js';

const MAX_SOCKETS_PER_USER = 50;
const CURATORS = 'curators';

const roomsOf = ({id, role, placeId}) =>
  [id, placeId, role === 'curator' && CURATORS].filter(Boolean);

const send = (socket, message) => socket.send(JSON.stringify(message));

/** This server's signed-in sockets, in rooms by person, by place and for curators. */
export function createListeners({db, bus}) {
  const callers = new Map();
  const rooms = new Map();
  const socketsIn = (...names) =>
    new Set(names.flatMap(name => [...(rooms.get(name) ?? [])]));

  function leave(socket) {
    for (const name of roomsOf(callers.get(socket))) {
      rooms.get(name).delete(socket);
      if (rooms.get(name).size === 0) {
        rooms.delete(name);
      }
    }
    callers.delete(socket);
  }

  /** Closes the sockets whose sign-in, role or place is no longer what it was. */
  async function checkAccess(sockets) {
    const checked = [...sockets].map(socket => ({
      socket,
      ...callers.get(socket),
    }));
    try {
      const sessions = await db.many(sql`
        select s.id, u.role, u.place_id from sessions s join users u on u.id = s.user_id
        where s.id = any(${checked.map(({sessionId}) => sessionId)})`);
      const byId = new Map(sessions.map(session => [session.id, session]));
      for (const {socket, sessionId, role, placeId} of checked) {
        const session = byId.get(sessionId);
        if (session?.role !== role || session.placeId !== placeId) {
          socket.close(CLOSE_CODES.accessChanged);
        }
      }
    } catch {
      checked.forEach(({socket}) => socket.close(CLOSE_CODES.tryLater));
    }
  }

  /** Says that nothing is missed from here on. A closed socket sends nothing. */
  async function welcome(sockets) {
    await checkAccess(sockets);
    for (const socket of sockets.filter(each => callers.has(each))) {
      const {role, placeId} = callers.get(socket);
      send(socket, {type: 'ready', role, placeId});
    }
  }

  bus.on('booking_changed', payload => {
    if (callers.size > 0) {
      const {id, travelerId, placeId} = JSON.parse(payload);
      socketsIn(travelerId, placeId, CURATORS).forEach(socket =>
        send(socket, {type: 'booking', id}),
      );
    }
  });
  bus.on('access_changed', id => rooms.has(id) && checkAccess(socketsIn(id)));
  bus.on('restored', () => welcome([...callers.keys()]));

  return {
    async add(socket, caller) {
      if (socketsIn(caller.id).size >= MAX_SOCKETS_PER_USER) {
        socket.close(CLOSE_CODES.tryLater);
      }
      if (socket.readyState !== socket.OPEN) {
        return;
      }
      callers.set(socket, caller);
      for (const name of roomsOf(caller)) {
        rooms.set(name, (rooms.get(name) ?? new Set()).add(socket));
      }
      socket.on('close', () => leave(socket));
      // Its check also covers a change of access since the token was read.
      await welcome([socket]);
    },
  };
}
