/** Why the server closed a live socket. docs/notifications.md has the protocol. */
export const CLOSE_CODES = {
  tryLater: 1013,
  tokenRefused: 4401,
  accessChanged: 4403,
};
