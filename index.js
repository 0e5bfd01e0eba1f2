import './src/device/phone/runtime.js';
import App from './App.jsx';
import settings from './phone.settings.json';
import {createApi} from './src/api/index.js';
import {createPhoneDevice} from './src/device/phone/index.js';
import {registerApp} from './src/device/phone/registerApp.jsx';

const {serverUrl} = settings;
const device = createPhoneDevice(settings);

registerApp(App, {device, api: createApi({serverUrl, ...device})});
