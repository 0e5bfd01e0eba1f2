const follows = ({id, role, placeId}, booking) =>
  role === 'curator' ||
  booking.travelerId === id ||
  booking.placeId === placeId;

/** Stands in for the live socket. */
export function createLive(switches) {
  const sockets = new Set();

  function close(socket) {
    if (sockets.delete(socket)) {
      socket.onEvent({type: 'closed'});
    }
  }

  return {
    listen(findingUser, onEvent) {
      const socket = {onEvent};
      sockets.add(socket);
      findingUser.then(
        user => {
          socket.user = user;
          if (sockets.has(socket)) {
            onEvent({type: 'ready', role: user.role, placeId: user.placeId});
          }
        },
        () => close(socket),
      );
      return () => sockets.delete(socket);
    },

    announce(booking) {
      for (const socket of sockets) {
        if (switches.offline || switches.timeout) {
          close(socket);
        } else if (socket.user && follows(socket.user, booking)) {
          socket.onEvent({type: 'booking', id: booking.id});
        }
      }
    },
  };
}
