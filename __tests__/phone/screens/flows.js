import {act, screen} from '@testing-library/react-native';
import {TEST_PASSWORD} from '../../../dev/sample/logins.js';
import {sheetImport} from '../../../server/openapi/replies/sheets.js';
import {expectShown, openApp, pass, press, type} from './openApp.js';

const NOTE = 'A quiet room, please';
const OFFLINE = "You're offline – try again";

// Only the server reads spreadsheets, so this is held to its documented reply.
const SHEET_PREVIEW = sheetImport.parse({
  kind: 'places',
  worksheet: null,
  worksheets: [],
  headerLine: 1,
  categories: [],
  plan: 'digest',
  columns: [
    {letter: 'A', header: 'Name', sample: 'Cedar House', field: 'name'},
    {letter: 'B', header: 'Hours', sample: 'late', field: 'hours'},
  ],
  rows: [
    {
      line: 2,
      action: 'create',
      label: 'Cedar House',
      record: {name: 'Cedar House', category: 'spa'},
      problems: [
        {
          line: 2,
          column: 'Hours',
          letter: 'B',
          field: 'hours',
          message: 'Write hours like 10:00-21:00',
          value: 'late',
        },
      ],
    },
  ],
});

async function fillInRequest() {
  const app = await openApp('places/:place/programs/:program', 'traveler');
  await press('Request booking');
  await press('Tue 23 Mar', 'checkbox');
  await press('Tue 23 Mar, 15:00', 'checkbox');
  await type('Note', NOTE);
  await press(/Share my note/, 'checkbox');
  const sent = () => app.data.bookings.filter(({note}) => note === NOTE);
  return {...app, sent};
}

async function sendAndExpectOne({sent}) {
  await press('Send request');
  expectShown('Waiting for an answer');
  expect(sent()).toMatchObject([
    {status: 'request', options: [{date: '2027-03-23', slots: ['15:00']}]},
  ]);
}

export const FLOWS = {
  async 'a traveler requests a visit, and goes on after refusing pushes'() {
    const app = await fillInRequest();
    const {requestPermission} = app.device.push;
    expect(requestPermission).not.toHaveBeenCalled();
    await sendAndExpectOne(app);
    expect(requestPermission).toHaveBeenCalledTimes(1);
  },

  async 'a request sent offline keeps its input for another try'() {
    const app = await fillInRequest();
    app.switches.offline = true;
    await press('Send request');
    expectShown(OFFLINE);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
    expect(app.sent()).toEqual([]);
    app.switches.offline = false;
    await sendAndExpectOne(app);
  },

  async 'a request that timed out is not doubled by another try'() {
    const app = await fillInRequest();
    app.switches.timeout = true;
    await press('Send request');
    expect(screen.getByRole('button', {name: 'Send request'})).toBeBusy();
    await pass(15_000);
    expectShown(OFFLINE);
    app.switches.timeout = false;
    await sendAndExpectOne(app);
  },

  async 'a 401 asks for a sign-in, and the form is still there after it'() {
    const app = await fillInRequest();
    app.switches.unauthorized = true;
    await press('Send request');
    expectShown('Please sign in again');
    app.switches.unauthorized = false;
    await type('E-mail', 'traveler@ongi.test');
    await type('Password', TEST_PASSWORD);
    await press('Sign in');
    await sendAndExpectOne(app);
  },

  async 'a desk confirms a request from its Inbox'() {
    const {api, ids} = await openApp('inbox', 'desk');
    await press(/Maya Chen/);
    await press(/Fri 12 Mar, 15:00/, 'radio');
    await press(/^Confirm Fri 12 Mar/);
    expectShown('Confirmed. We are telling the guest');
    expect(await act(() => api.desk.get(ids.request))).toMatchObject({
      status: 'confirmed',
      confirmedStart: '2027-03-12T06:00:00.000Z',
    });
  },

  async 'a 409 is explained, and the booking is loaded afresh'() {
    const {data, ids, switches} = await openApp('inbox/:request', 'desk');
    await press(/Fri 12 Mar, 15:00/, 'radio');
    switches.conflict = true;
    Object.assign(
      data.bookings.find(({id}) => id === ids.request),
      {status: 'canceled', canceledBy: 'traveler'},
    );
    await press(/^Confirm Fri 12 Mar/);
    expectShown('This request was already updated', 'Canceled');
    expect(screen.queryByRole('button', {name: 'Decline'})).toBeNull();
  },

  async 'the Inbox asks for pushes, and a tapped one opens its booking'() {
    const {device, ids} = await openApp('inbox', 'desk');
    expect(device.push.requestPermission).toHaveBeenCalledTimes(1);
    const [tap] = device.push.onOpen.mock.lastCall;
    await act(() => tap({bookingId: ids.request, audience: 'desk'}));
    await pass();
    expectShown(/sister’s birthday/);
  },

  async 'a refused photo permission points to the settings'() {
    const {device} = await openApp('bookings/:completed/review', 'traveler');
    await press(/Add photos/);
    expectShown(/not allowed to see your photos/);
    await press('Open Settings');
    expect(device.openSettings).toHaveBeenCalledTimes(1);
  },

  async 'a picked spreadsheet is shown row by row before it is saved'() {
    const {api, device} = await openApp('admin/import', 'curator');
    device.files.pickSheet.mockResolvedValue({
      name: 'shops.csv',
      size: 40,
      file: {},
    });
    await press(/Choose a file/);
    expectShown(/needs the real server/);
    api.sheets.send = async () => SHEET_PREVIEW;
    await press(/Choose a file/);
    expectShown('shops.csv', /Cedar House/, /Write hours like/);
  },

  async 'a refused location leaves Discover working'() {
    const {device} = await openApp('discover');
    expect(device.location.current).not.toHaveBeenCalledWith({ask: true});
    await press(/Sort/);
    await press(/Nearest/, 'radio');
    expect(device.location.current).toHaveBeenCalledWith({ask: true});
    expectShown(/couldn't get your location/, 'Open settings');
    await press('Close');
    await type('Search places, areas or needs', 'tideline');
    expectShown('1 place', /Tideline/);
  },
};
