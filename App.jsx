import {useEffect, useState} from 'react';
import {StatusBar} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ServerUrlContext} from './src/components/hooks/serverUrl.js';
import {ToastHost} from './src/components/overlays/Toast.jsx';
import {DeviceContext} from './src/device/context.js';
import {RootNavigator} from './src/navigators/RootNavigator.jsx';
import {createStore} from './src/store/index.js';
import {Language} from './src/strings/Language.jsx';

/** `api` is what `src/api` makes; docs/device.md describes `device`. */
export default function App({api, device}) {
  const [{store, runSagas}] = useState(() => createStore({api, device}));
  useEffect(runSagas, [runSagas]);

  return (
    <Provider store={store}>
      <DeviceContext value={device}>
        <ServerUrlContext value={api.serverUrl}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <device.keyboard.Provider>
              <Language code="en">
                <StatusBar barStyle="dark-content" />
                <ToastHost>
                  <RootNavigator />
                </ToastHost>
              </Language>
            </device.keyboard.Provider>
          </SafeAreaProvider>
        </ServerUrlContext>
      </DeviceContext>
    </Provider>
  );
}
