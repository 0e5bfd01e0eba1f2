import App from '../App.jsx';
import {createApi} from '../src/api/index.js';
import {browserDevice} from '../src/device/browser/index.js';
import {mountApp} from '../src/device/browser/mountApp.js';
import {withStandIns} from './device/withStandIns.jsx';

const serverUrl = window.location.origin;
const {DevApp, device} = withStandIns(App, browserDevice, serverUrl);

mountApp(DevApp, {device, api: createApi({serverUrl, ...device})});
