// What a `SearchedList` needs to know: the `section` that holds its words, its
// query, its row, and each of its `views` as the filter that it asks for.
import {BOOKING_VIEWS} from '@ongi/rules/admin/vocabulary';
import {
  useAdminBookingsInfiniteQuery,
  useAdminPlacesInfiniteQuery,
  useAdminProgramsInfiniteQuery,
  useAdminStaffInfiniteQuery,
} from '../../../store/admin.js';
import {BookingRow} from './BookingRow.jsx';
import {PlaceRow} from './PlaceRow.jsx';
import {ProgramRow} from './ProgramRow.jsx';
import {StaffRow} from './StaffRow.jsx';

export const placeList = {
  section: 'places',
  useItems: useAdminPlacesInfiniteQuery,
  ItemRow: PlaceRow,
  views: {all: {}, published: {published: true}, drafts: {published: false}},
};

export const programList = {
  section: 'programs',
  useItems: useAdminProgramsInfiniteQuery,
  ItemRow: ProgramRow,
  views: {all: {}, active: {active: true}, inactive: {active: false}},
};

export const staffList = {
  section: 'staff',
  useItems: useAdminStaffInfiniteQuery,
  ItemRow: StaffRow,
};

export const bookingList = {
  section: 'bookings',
  useItems: useAdminBookingsInfiniteQuery,
  ItemRow: BookingRow,
  views: Object.fromEntries(BOOKING_VIEWS.map(view => [view, {view}])),
};
