import {createElement, Fragment} from 'react';
import App from '../App.jsx';
import {browserDevice as device} from '../src/device/browser/index.js';
import {mountApp} from '../src/device/browser/mountApp.js';
import {createStandIn} from './standInApi/index.js';
import {sampleData} from './standInApi/sampleData.js';
import {SwitchBar} from './standInApi/SwitchBar.jsx';

// The data outlasts a reload, and a new tab starts afresh.
const KEPT_AS = 'standInData';

const clock = {now: () => new Date()};
const data =
  JSON.parse(sessionStorage.getItem(KEPT_AS)) ??
  (await sampleData(clock.now()));
const {connect, switches} = createStandIn({
  data,
  clock,
  afterCall: () => sessionStorage.setItem(KEPT_AS, JSON.stringify(data)),
});

const AppWithSwitches = props =>
  createElement(
    Fragment,
    null,
    createElement(App, props),
    createElement(SwitchBar, {switches}),
  );

mountApp(AppWithSwitches, {
  device,
  api: connect({serverUrl: window.location.origin, ...device}),
});
