import {bookingAt} from '@ongi/rules/bookings/states';
import {isAnyOf} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';
import {useServerNow} from './clock.js';
import {keptForUser, pagedEndpoint, serverData} from './serverData.js';
import {useUser} from './session.js';
import {useAllPages} from './useAllPages.js';

const BOOKINGS_PER_PAGE = 50;

const bookingData = serverData.injectEndpoints({
  endpoints: build => ({
    myBookings: pagedEndpoint(build, {
      fetchPage: (api, {cursor}) =>
        api.bookings.list({cursor, limit: BOOKINGS_PER_PAGE, history: true}),
      // Too long to fetch at each change: see sagas/listedBookings.js.
      providesTags: ['MyBookings'],
      ...keptForUser,
    }),
    myBooking: build.query({
      query: id => api => api.bookings.get(id),
      providesTags: ['Booking'],
      ...keptForUser,
    }),
    // Bookings of one program share a copy.
    bookingPlace: build.query({
      query: booking => api => api.bookings.getPlace(booking.id),
      serializeQueryArgs: ({queryArgs: {programId}}) => ({programId}),
      providesTags: ['Place'],
      ...keptForUser,
    }),
    unseenBookings: build.query({
      query: () => api => api.bookings.countUnseen(),
      providesTags: ['Booking'],
      ...keptForUser,
    }),
    answerTime: build.query({
      query: placeId => api => api.bookings.getAnswerTime(placeId),
    }),
    requestBooking: build.mutation({
      query: request => api => api.bookings.request(request),
      invalidatesTags: ['Booking', 'MyBookings'],
    }),
    cancelMyBooking: build.mutation({
      query: input => api => api.bookings.cancel(input),
      invalidatesTags: ['Booking', 'MyBookings'],
    }),
    sendVisitMessage: build.mutation({
      query: input => api => api.bookings.sendMessage(input),
      invalidatesTags: ['Booking'],
    }),
    markBookingSeen: build.mutation({
      query: input => api => api.bookings.markSeen(input),
      invalidatesTags: ['Booking'],
    }),
  }),
});

export const {
  useAnswerTimeQuery,
  useRequestBookingMutation,
  useCancelMyBookingMutation,
  useSendVisitMessageMutation,
  useMarkBookingSeenMutation,
} = bookingData;

export const {myBookings, myBooking, bookingPlace} = bookingData.endpoints;
const {unseenBookings, sendVisitMessage, markBookingSeen} =
  bookingData.endpoints;

/** Matches the writes that change no booking but their own. */
export const isSmallChange = isAnyOf(
  sendVisitMessage.matchFulfilled,
  markBookingSeen.matchFulfilled,
);

export const itemsOf = data => data?.pages.flatMap(page => page.items) ?? [];

/**
 * One booking as it reads now. The copy in the list stands in when that is newer,
 * so a booking opens at once, and offline even if it was never opened before.
 */
export function useBookingQuery(id) {
  const now = useServerNow();
  const query = myBooking.useQuery(id ?? skipToken);
  const list = myBookings.useInfiniteQueryState();
  const listed = itemsOf(list.currentData).find(each => each.id === id);
  const fetched = query.currentData;
  const isListNewer =
    listed &&
    (!fetched ||
      (list.fulfilledTimeStamp > query.fulfilledTimeStamp &&
        listed.updatedAt >= fetched.updatedAt));
  const known = isListNewer ? listed : fetched;
  const booking = known && bookingAt(known, now);
  const {fulfilledTimeStamp} = isListNewer ? list : query;
  return {...query, data: booking, currentData: booking, fulfilledTimeStamp};
}

/** A booking's place with its program, also when no longer on offer. */
export function useBookingPlaceQuery(id, {skip = false} = {}) {
  const bookingQuery = useBookingQuery(skip ? undefined : id);
  const programId = bookingQuery.currentData?.programId;
  const placeQuery = bookingPlace.useQuery(
    programId ? {id, programId} : skipToken,
  );
  return programId ? placeQuery : bookingQuery;
}

/** The bookings with a status, or all of them. Filtering here also works offline. */
export function useBookingListQuery(status) {
  const now = useServerNow();
  const query = myBookings.useInfiniteQuery();
  const known = query.currentData;
  const currentData = useMemo(
    () =>
      known && {
        pages: known.pages.map(({items}) => ({
          items: items
            .map(booking => bookingAt(booking, now))
            .filter(booking => !status || booking.status === status),
        })),
      },
    [known, status, now],
  );
  return {...query, currentData};
}

/** The listed bookings as they read now, without asking the server again. */
export function useKnownBookings() {
  const now = useServerNow();
  const {currentData} = myBookings.useInfiniteQueryState();
  return itemsOf(currentData).map(booking => bookingAt(booking, now));
}

/** How many bookings have changed since they were last opened. */
export function useUnseenCount() {
  const skip = !useUser();
  // The tab is always mounted, so every booking is saved for offline use
  // whether or not My Bookings is ever opened.
  useAllPages(myBookings.useInfiniteQuery(undefined, {skip}));
  return unseenBookings.useQuery(undefined, {skip}).currentData?.count ?? 0;
}
