import {EventEmitter} from 'node:events';

/** The far side of both push services: every phone, known by its token. */
export function createPhones() {
  const pushes = [];
  const connected = new EventEmitter();
  const waiting = new Map();
  const uninstalled = new Set();

  /** A phone that is away gets the last one when it returns. */
  function deliver(push) {
    if (!connected.emit(`to ${push.token}`, push)) {
      waiting.set(push.token, push);
    }
  }

  return {
    pushes,
    receive(push) {
      pushes.push(push);
      deliver(push);
    },
    /** The phone's next start is by a tap on this push. */
    tap: push => waiting.set(push.token, {...push, tapped: true}),
    /** Gives the function that disconnects. */
    connect(token, listener) {
      connected.on(`to ${token}`, listener);
      if (waiting.has(token)) {
        listener(waiting.get(token));
        waiting.delete(token);
      }
      return () => connected.off(`to ${token}`, listener);
    },
    sentTo: token => pushes.filter(push => push.token === token),
    uninstall: token => uninstalled.add(token),
    isUninstalled: token => uninstalled.has(token),
  };
}
