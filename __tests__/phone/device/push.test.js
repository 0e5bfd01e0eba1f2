import {getApps} from '@react-native-firebase/app';
import * as fcm from '@react-native-firebase/messaging';
import {Platform} from 'react-native';
import {createPush} from '../../../src/device/phone/push/index.js';
import {emitFromNative, native, on} from './nativeModules.js';

const [NOT_ASKED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [DISMISSED, PRESS] = [0, 1];
const data = {bookingId: 'booking-1', audience: 'traveler'};
const notifee = native.NotifeeApiModule;

const settled = () => new Promise(resolve => setImmediate(resolve));
const emitFromFcm = (subscribe, event) => subscribe.mock.lastCall[1](event);
const emitFromNotifee = (type, notification) =>
  emitFromNative('app.notifee.notification-event', {
    type,
    detail: {notification},
  });

const announceToken = Platform.select({
  ios: deviceToken =>
    emitFromNative('remoteNotificationsRegistered', {deviceToken}),
  android: token => emitFromFcm(fcm.onTokenRefresh, token),
});
const askSystemForToken = Platform.select({
  ios: native.RNCPushNotificationIOS?.requestPermissions,
  android: fcm.getToken,
});

function permissionIs(authorizationStatus) {
  const settings = {authorizationStatus, ios: {}, android: {alarm: 0}};
  notifee.requestPermission.mockResolvedValue(settings);
  notifee.getNotificationSettings.mockResolvedValue(settings);
}

let push;
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  permissionIs(AUTHORIZED);
  getApps.mockReturnValue([{name: '[DEFAULT]'}]);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.displayNotification.mockResolvedValue();
  push = createPush();
});

test('tells whether the person allowed notifications', async () => {
  expect(await push.requestPermission()).toBe(true);
  permissionIs(DENIED);
  expect(await push.requestPermission()).toBe(false);
});

test.each([NOT_ASKED, DENIED])(
  'has no token, and never prompts for one, at status %d',
  async status => {
    permissionIs(status);
    expect(await push.getToken()).toBeNull();
    expect(askSystemForToken).not.toHaveBeenCalled();
    expect(notifee.requestPermission).not.toHaveBeenCalled();
  },
);

test('gives the token, then each new one until stopped', async () => {
  askSystemForToken.mockImplementationOnce(async () =>
    Platform.OS === 'ios' ? announceToken('first') : 'first',
  );
  const platform = Platform.OS;
  const stop = push.onTokenChange(listener);
  expect(await push.getToken()).toEqual({token: 'first', platform});
  announceToken('second');
  stop();
  announceToken('third');
  expect(listener.mock.calls).toEqual([[{token: 'second', platform}]]);
});

test('throws when the system refuses a token', async () => {
  const message = 'Not available';
  askSystemForToken.mockImplementationOnce(async () =>
    Platform.OS === 'ios'
      ? emitFromNative('remoteNotificationRegistrationError', {message})
      : Promise.reject(new Error(message)),
  );
  await expect(push.getToken()).rejects.toThrow(message);
});

test('a tap opens its booking, and nothing else does', () => {
  const stop = push.onOpen(listener);
  emitFromNotifee(DISMISSED, {data});
  emitFromNotifee(PRESS, {title: 'With no booking'});
  emitFromNotifee(PRESS, {data});
  stop();
  emitFromNotifee(PRESS, {data});
  expect(listener.mock.calls).toEqual([[data]]);
});

test('a tap that comes before the app listens is delivered once', () => {
  emitFromNotifee(PRESS, {data});
  push.onOpen(listener)();
  push.onOpen(listener)();
  expect(listener.mock.calls).toEqual([[data]]);
});

test('clears the notifications on show', async () => {
  await push.clear();
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
});

on('android', () => {
  test('a build without google-services.json has no push', () => {
    getApps.mockReturnValue([]);
    expect(createPush()).toBeNull();
  });

  test.each([
    ['the system', fcm.getInitialNotification, {data}],
    ['Notifee', notifee.getInitialNotification, {notification: {data}}],
  ])('starts on the booking of a push that %s showed', async (_, ask, tap) => {
    ask.mockResolvedValueOnce(tap);
    const stop = push.onOpen(listener);
    await settled();
    stop();
    expect(listener.mock.calls).toEqual([[data]]);
  });

  test('returns from the background to the booking of a push', () => {
    const stop = push.onOpen(listener);
    emitFromFcm(fcm.onNotificationOpenedApp, {data});
    stop();
    expect(listener.mock.calls).toEqual([[data]]);
  });

  test('shows a push that arrives in the foreground, as plain text', async () => {
    const notification = {title: 'Confirmed', body: '<b>Salt & Stone'};
    await emitFromFcm(fcm.onMessage, {notification, data});
    expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
      title: 'Confirmed',
      body: '&lt;b>Salt &amp; Stone',
      data,
      android: {
        channelId: 'bookings',
        pressAction: {launchActivity: 'default'},
      },
    });
  });
});
