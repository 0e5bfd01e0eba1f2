import {Refusal} from '@ongi/rules/refusals';
import {createAction, isFulfilled} from '@reduxjs/toolkit';
import {createApi} from '@reduxjs/toolkit/query/react';

/** Carries stored query entries by their cache key. */
export const cacheRestored = createAction('cache/restored');

// An endpoint's `query` is `argument => api => promise`, on the API handed to App.
async function callApi(call, {extra: {api}}, {keptFor} = {}) {
  try {
    return {data: await call(api), meta: {keptFor}};
  } catch (error) {
    if (error instanceof Refusal) {
      return {
        error: {status: error.status, ...error.toJSON()},
        meta: {keptFor},
      };
    }
    throw error;
  }
}

/** What the app knows of the server. Each resource adds its endpoints to this. */
export const serverData = createApi({
  reducerPath: 'serverData',
  baseQuery: callApi,
  tagTypes: ['Account', 'Booking', 'MyBookings', 'Place', 'Review'],
  endpoints: () => ({}),
  // What is known shows at once, and is then fetched afresh.
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // Otherwise a live update waits for every call under way, uploads included.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action =>
    cacheRestored.match(action)
      ? {queries: action.payload, mutations: {}, provided: {tags: {}, keys: {}}}
      : undefined,
});

/** Fetches again all that is on screen. */
export const caughtUp = serverData.internalActions.onOnline;

/** Spread into an endpoint whose result stays readable offline. */
export const keptForAnyone = {extraOptions: {keptFor: 'anyone'}};
export const keptForUser = {extraOptions: {keptFor: 'user'}};

export const isKeptResult = action =>
  isFulfilled(action) && Boolean(action.meta.baseQueryMeta?.keptFor);

/** An endpoint for an `{items, nextCursor}` list. Its argument is the list's query. */
export const pagedEndpoint = (build, {fetchPage, ...options}) =>
  build.infiniteQuery({
    query:
      ({queryArg, pageParam}) =>
      api =>
        fetchPage(api, {...queryArg, cursor: pageParam || undefined}),
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => page.nextCursor,
    },
    ...options,
  });
