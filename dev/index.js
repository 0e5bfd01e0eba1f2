import '../src/device/phone/runtime.js';
import App from '../App.jsx';
import {createApi} from '../src/api/index.js';
import {createPhoneDevice} from '../src/device/phone/index.js';
import {registerApp} from '../src/device/phone/registerApp.jsx';
import {withStandIns} from './device/withStandIns.jsx';

// The iOS Simulator shares this address, and `npm run android` forwards it.
const serverUrl = 'http://127.0.0.1:4100';
const phone = createPhoneDevice({serverUrl});
const {DevApp, device} = withStandIns(App, phone, serverUrl);

registerApp(DevApp, {device, api: createApi({serverUrl, ...device})});
