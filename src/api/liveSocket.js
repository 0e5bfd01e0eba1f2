import {CLOSE_CODES} from '@ongi/rules/live';
import {Refusal, refusals} from '@ongi/rules/refusals';

const READY_DUE_MS = 15_000;
// The server sends a pulse twice a minute.
const SILENCE_MS = 75_000;

/**
 * Opens one socket and gives the function that closes it. `onEvent` gets the
 * server's messages, and `{type: "closed"}` once no more will come.
 */
export function listen({serverUrl, session}, onEvent) {
  let isStopped = false;
  let hangUp = () => {};

  const stayOpen = accessToken =>
    new Promise((resolve, reject) => {
      const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
      // A dead connection may never report its close, so this waits for nothing.
      function end({code} = {}) {
        clearTimeout(watchdog);
        socket.onmessage = socket.onclose = null;
        socket.close();
        return code === CLOSE_CODES.tokenRefused
          ? reject(new Refusal(refusals.signedOut))
          : resolve();
      }
      let watchdog = setTimeout(end, READY_DUE_MS);
      hangUp = socket.onclose = end;
      socket.onopen = () => socket.send(accessToken);
      socket.onmessage = ({data}) => {
        clearTimeout(watchdog);
        watchdog = setTimeout(end, SILENCE_MS);
        onEvent(JSON.parse(data));
      };
    });

  const reportClosed = () => isStopped || onEvent({type: 'closed'});
  session
    .withToken(accessToken => isStopped || stayOpen(accessToken))
    .then(reportClosed, reportClosed);

  return () => {
    isStopped = true;
    hangUp();
  };
}
