import {startApnsStandIn} from './apns.js';
import {startFcmStandIn} from './fcm.js';
import {createPhones} from './phones.js';
import {pushRoutes} from './routes.js';

/**
 * `apns` and `fcm` each have the switches `hangs`, `failure` (`{status, retryAfter}`)
 * and `expired` (those of its `credentials` to refuse). `grantsPermission` is
 * what the dev device answers when the app asks to send notifications.
 */
export async function startPushStandIns({clock}) {
  const phones = createPhones();
  const [apns, fcm] = await Promise.all([
    startApnsStandIn({clock, phones}),
    startFcmStandIn({clock, phones}),
  ]);
  const standIn = {
    apns,
    fcm,
    grantsPermission: false,
    pushes: phones.pushes,
    sentTo: phones.sentTo,
    uninstall: phones.uninstall,
    environment: {...apns.environment, ...fcm.environment},
    close: () => Promise.all([apns.close(), fcm.close()]),
  };
  return Object.assign(standIn, {routes: pushRoutes(standIn, phones)});
}
