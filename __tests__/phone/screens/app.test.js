// One file, because each test file loads the whole app afresh.
import {format} from 'node:util';
import {cleanup} from '@testing-library/react-native';
import {screens} from '../../../src/navigators/screens/index.js';
import {TEST_START} from '../../support/clock.js';
import {FLOWS} from './flows.js';
import {expectShown, openApp, press} from './openApp.js';
import {INNER_VISITS, SCREEN_VISITS} from './visits.js';

// The native side would measure these. Without them nothing is drawn.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: {x: 0, y: 0, width: 390, height: 844},
    insets: {top: 47, right: 0, bottom: 34, left: 0},
  },
}));

// With a cold cache, the first photo pager waits while Babel reads all of Reanimated.
jest.setTimeout(300_000);

const complaints = [];

beforeEach(() => {
  jest.useFakeTimers({now: new Date(TEST_START)});
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...said) => complaints.push(format(...said)));
  }
});

afterEach(async () => {
  await cleanup();
  jest.clearAllTimers();
  expect(complaints.splice(0)).toEqual([]);
});

test('every screen is visited', () => {
  expect(Object.keys(SCREEN_VISITS).sort()).toEqual(
    Object.keys(screens).sort(),
  );
});

test.each(Object.entries({...SCREEN_VISITS, ...INNER_VISITS}))(
  'shows %s',
  async (name, {path, as, presses = [], shows}) => {
    await openApp(path, as);
    for (const control of presses) {
      await press(...[control].flat());
    }
    expectShown(...shows);
  },
);

test.each(Object.entries(FLOWS))('%s', (name, flow) => flow());
