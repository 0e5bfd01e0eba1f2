import App from './App.jsx';
import {createApi} from './src/api/index.js';
import {browserDevice as device} from './src/device/browser/index.js';
import {mountApp} from './src/device/browser/mountApp.js';

mountApp(App, {
  device,
  api: createApi({serverUrl: window.location.origin, ...device}),
});
