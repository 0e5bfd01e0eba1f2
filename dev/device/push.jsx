import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {PushStrip} from './PushStrip.jsx';

const TOKEN_KEY = 'devPushToken';
const RECONNECT_MS = 2000;

const newToken = () =>
  Array.from({length: 64}, () =>
    Math.floor(Math.random() * 16).toString(16),
  ).join('');

/** A `device.push` whose pushes come through the APNs and FCM stand-ins. */
export function createStandInPush(serverUrl, storage) {
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  let show = () => {};
  let open = null;
  let socket = null;

  async function connect() {
    const token = await storage.getItem(TOKEN_KEY).catch(() => null);
    if (!token || !open || socket) {
      return;
    }
    socket = new WebSocket(
      `${serverUrl.replace(/^http/, 'ws')}/dev/push/phones/${token}`,
    );
    socket.onmessage = ({data}) => {
      const arrived = JSON.parse(data);
      return arrived.tapped ? open?.(arrived.data) : show(arrived);
    };
    socket.onclose = () => {
      socket = null;
      setTimeout(connect, RECONNECT_MS);
    };
  }

  const push = {
    async requestPermission() {
      if (await push.getToken()) {
        return true;
      }
      const reply = await fetch(`${serverUrl}/dev/push/permission`);
      const {granted} = await reply.json();
      if (granted) {
        await storage.setItem(TOKEN_KEY, newToken());
        await connect();
      }
      return granted;
    },
    async getToken() {
      const token = await storage.getItem(TOKEN_KEY);
      return token && {token, platform};
    },
    onTokenChange: () => () => {},
    onOpen(listener) {
      open = listener;
      connect();
      return () => {
        open = null;
        socket?.close();
      };
    },
    clear: () => show(null),
  };

  function PushBanner() {
    const [shown, setShown] = useState(null);
    useEffect(() => {
      show = setShown;
    }, []);
    function openShown() {
      push.clear();
      open?.(shown.data);
    }
    return (
      shown && (
        <PushStrip
          title={shown.title}
          body={shown.body}
          onOpen={openShown}
          onDismiss={push.clear}
        />
      )
    );
  }

  return {push, PushBanner};
}
