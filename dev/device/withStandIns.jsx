import {createStandInLogins} from './logins.jsx';
import {createStandInPush} from './push.jsx';

/**
 * Gives a device whose provider logins and pushes go through the local
 * stand-ins, and an app that also draws what the system would draw for them.
 */
export function withStandIns(App, device, serverUrl) {
  const {logins, LoginPrompt} = createStandInLogins(serverUrl);
  const {push, PushBanner} = createStandInPush(serverUrl, device.storage);

  const DevApp = props => (
    <>
      <App {...props} />
      <LoginPrompt />
      <PushBanner />
    </>
  );
  return {DevApp, device: {...device, logins, push}};
}
