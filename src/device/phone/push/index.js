import {Platform} from 'react-native';
import {notifications} from './notifications.js';
import {createService} from './service';

const addressOf = token => ({token, platform: Platform.OS});

export function createPush() {
  const tokenListeners = new Set();
  let open = null;
  // A tap can start the app, and so come before anything listens.
  let heldTap = null;

  function onTap(data) {
    if (!data?.bookingId) {
      return;
    }
    const tap = {bookingId: data.bookingId, audience: data.audience};
    heldTap = open ? null : tap;
    open?.(tap);
  }

  const service = createService({
    onTap,
    onNewToken: token =>
      tokenListeners.forEach(listener => listener(addressOf(token))),
  });
  if (!service) {
    return null;
  }
  notifications.onTap(onTap);

  return {
    requestPermission: notifications.requestPermission,
    getToken: async () =>
      (await notifications.areAllowed())
        ? addressOf(await service.getToken())
        : null,
    onTokenChange(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    onOpen(listener) {
      open = listener;
      onTap(heldTap);
      service.launchTap().then(onTap);
      return () => {
        open = null;
      };
    },
    clear: notifications.clear,
  };
}
