import assert from 'node:assert/strict';
import {after, afterEach} from 'node:test';
import axe from 'axe-core';
import {chromium} from 'playwright-core';
import which from 'which';
import {DEV_BUILD_DIR} from '../../dev/buildDir.js';
import {REFRESH_COOKIE} from '../../server/accounts/signInReply.js';
import {serverForThisFile} from './testServer.js';

export const PHONE = {width: 390, height: 844};
export const SMALL_PHONE = {width: 320, height: 568};
export const LAPTOP = {width: 1280, height: 800};

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  assert.ok(
    executablePath,
    'Put Chromium on PATH, or set CHROMIUM_PATH to it.',
  );
  return chromium.launch({
    executablePath,
    args: ['--disable-gpu', '--disable-quic'],
  });
}

/** What a browser holds once `user` has signed in. */
async function signedInState(server, user) {
  const {refreshToken} = await server.signIn(user);
  return {
    cookies: [
      {
        name: REFRESH_COOKIE,
        value: refreshToken,
        domain: '127.0.0.1',
        path: '/auth',
        httpOnly: true,
        sameSite: 'Strict',
      },
    ],
    origins: [
      {
        origin: server.url,
        localStorage: [{name: 'session', value: JSON.stringify({user})}],
      },
    ],
  };
}

/** A phone-sized browser in Los Angeles, signed in as `as` if that is given. */
export async function newVisitor(browser, server, {as, ...options} = {}) {
  const context = await browser.newContext({
    viewport: PHONE,
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    baseURL: `${server.url}/app/`,
    storageState: as && (await signedInState(server, as)),
    ...options,
  });
  context.setDefaultTimeout(20_000);
  return context.newPage();
}

function watchForFaults(page, serverUrl, faults) {
  page.on('pageerror', error => faults.push(error.stack));
  page.on('console', message => {
    // Chromium itself reports each refused or cut request this way.
    const isNetworkReport =
      /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (['error', 'warning'].includes(message.type()) && !isNetworkReport) {
      faults.push(message.text());
    }
  });
  page.on('request', request => {
    if (
      request.url().startsWith('http') &&
      !request.url().startsWith(serverUrl)
    ) {
      faults.push(`A request left our server: ${request.url()}`);
    }
  });
}

/**
 * The real server and Chromium for one test file. `open(path, options)` gives a
 * page. A test fails if the console is not clean or a request leaves the server.
 */
export async function appForThisFile(options) {
  const browser = await launchChromium();
  after(() => browser.close());
  const server = await serverForThisFile({
    browserBuildDir: DEV_BUILD_DIR,
    ...options,
  });
  const faults = [];
  afterEach(async () => {
    await Promise.all(browser.contexts().map(context => context.close()));
    assert.deepEqual(faults.splice(0), []);
  });

  async function open(path, visitor) {
    const page = await newVisitor(browser, server, visitor);
    watchForFaults(page, server.url, faults);
    await page.goto(path);
    return page;
  }
  return {server, open};
}

/** Screens behind the current one stay in the page, so only visible text counts. */
export const shown = (page, text) =>
  page
    .getByText(text, {exact: true})
    .filter({visible: true})
    .and(page.locator(':not([aria-hidden="true"] *)'));

export const see = (page, text) => shown(page, text).first().waitFor();

export const tap = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).click();

export async function assertAccessible(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
    }),
  );
  assert.deepEqual(
    violations.flatMap(({id, nodes}) =>
      nodes.map(({html}) => `${id}: ${html.slice(0, 300)}`),
    ),
    [],
  );
}
