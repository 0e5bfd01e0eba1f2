import {keptForUser, pagedEndpoint, serverData} from './serverData.js';

const showsBookings = {providesTags: ['Booking'], ...keptForUser};

/** Shows a write's reply at once, so that its button cannot be tapped again. */
const mergedInto =
  (endpoint, argumentOf = () => undefined) =>
  (input, {dispatch, queryFulfilled}) =>
    queryFulfilled.then(
      ({data}) =>
        dispatch(
          serverData.util.updateQueryData(
            endpoint,
            argumentOf(input),
            known => ({
              ...known,
              ...data,
            }),
          ),
        ),
      // Whoever started the write shows its refusal.
      () => {},
    );

const changesAvailability = {
  invalidatesTags: ['Place'],
  onQueryStarted: mergedInto('availability'),
};

export const {
  useInboxInfiniteQuery,
  useInboxCountsQuery,
  useDeskBookingQuery,
  useAnswerBookingMutation,
  useTodayInfiniteQuery,
  useVisitSearchInfiniteQuery,
  useAvailabilityQuery,
  useClosingQuery,
  useSetPausedMutation,
  useSetClosedMutation,
} = serverData.injectEndpoints({
  endpoints: build => ({
    inbox: pagedEndpoint(build, {
      fetchPage: (api, query) => api.desk.list(query),
      ...showsBookings,
    }),
    inboxCounts: build.query({
      query: () => api => api.desk.count(),
      ...showsBookings,
    }),
    deskBooking: build.query({
      query: id => api => api.desk.get(id),
      ...showsBookings,
      providesTags: ['Booking', 'Place'],
    }),
    answerBooking: build.mutation({
      query:
        ({verb, ...input}) =>
        api =>
          api.desk[verb](input),
      invalidatesTags: ['Booking'],
      onQueryStarted: mergedInto('deskBooking', ({id}) => id),
    }),
    // Its `date` only keeps one day's saved list from standing in for the next.
    today: pagedEndpoint(build, {
      fetchPage: (api, {date, ...query}) => api.desk.listToday(query),
      ...showsBookings,
    }),
    visitSearch: pagedEndpoint(build, {
      fetchPage: (api, query) => api.desk.listToday(query),
      providesTags: ['Booking'],
      keepUnusedDataFor: 0,
    }),
    availability: build.query({
      query: () => api => api.desk.getAvailability(),
      ...showsBookings,
      providesTags: ['Booking', 'Place'],
    }),
    closing: build.query({
      query: date => api => api.desk.getClosing(date),
      providesTags: ['Booking'],
      // An old answer could hide a booking from somebody about to close its date.
      keepUnusedDataFor: 0,
    }),
    setPaused: build.mutation({
      query: paused => api => api.desk.setPaused(paused),
      ...changesAvailability,
    }),
    setClosed: build.mutation({
      query:
        ({date, closed}) =>
        api =>
          closed ? api.desk.closeDate(date) : api.desk.reopenDate(date),
      ...changesAvailability,
    }),
  }),
});

export const useNewRequestCount = () => useInboxCountsQuery().data?.new ?? 0;
