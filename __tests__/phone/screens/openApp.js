import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import App from '../../../App.jsx';
import {TEST_PASSWORD} from '../../../dev/sample/logins.js';
import {createStandIn} from '../../../dev/standInApi/index.js';
import {sampleData} from '../../../dev/standInApi/sampleData.js';
import {TEST_START} from '../../support/clock.js';
import {createTestDevice} from './testDevice.js';

const sample = sampleData(new Date(TEST_START)).then(JSON.stringify);

/** Lets the app's calls, timers and animations run. */
export const pass = (millis = 300) =>
  act(() => jest.advanceTimersByTimeAsync(millis));

export async function press(name, role = 'button') {
  await userEvent.press(screen.getAllByRole(role, {name})[0]);
  await pass();
}

export async function type(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
}

export const expectShown = (...texts) =>
  texts.forEach(text => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

/** The ids of the sample's records that paths can name, as in "places/:place". */
function landmarksOf({places, programs, users, bookings}) {
  const idOf = (records, wanted) =>
    records.find(record =>
      Object.entries(wanted).every(([name, value]) => record[name] === value),
    ).id;
  const travelerId = idOf(users, {email: 'traveler@ongi.test'});
  const booking = status => idOf(bookings, {travelerId, status});
  return {
    place: idOf(places, {ref: 'plum-courtyard'}),
    program: idOf(programs, {ref: 'mugwort'}),
    staff: idOf(users, {email: 'desk@ongi.test'}),
    request: booking('request'),
    confirmed: booking('confirmed'),
    completed: booking('completed'),
  };
}

/** Starts the app from a link. `as` is a test login, without its "@ongi.test". */
export async function openApp(path, as) {
  const data = JSON.parse(await sample);
  const ids = landmarksOf(data);
  const device = createTestDevice();
  const {connect, switches} = createStandIn({
    data,
    clock: {now: () => new Date()},
  });
  const api = connect({serverUrl: 'https://ongi.test', ...device});
  if (as) {
    const user = await api.auth.signIn({
      email: `${as}@ongi.test`,
      password: TEST_PASSWORD,
    });
    await device.storage.setItem('session', JSON.stringify({user}));
  }
  Linking.getInitialURL.mockResolvedValue(
    `ongi://${path.replace(/:(\w+)/g, (_, name) => ids[name])}`,
  );
  await render(<App api={api} device={device} />);
  await pass();
  await pass();
  return {api, data, device, ids, switches};
}
