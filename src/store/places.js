import {MAX_SAVED_PLACES} from '@ongi/rules/places/limits';
import {useMemo} from 'react';
import {useBookingPlaceQuery} from './bookings.js';
import {
  keptForAnyone,
  keptForUser,
  pagedEndpoint,
  serverData,
} from './serverData.js';
import {useAllPages} from './useAllPages.js';

const FIRST_CARDS = 20;
const CARDS_PER_PAGE = 250;
const SAVED_PLACES = {type: 'Place', id: 'saved'};

const placeData = serverData.injectEndpoints({
  endpoints: build => ({
    catalog: pagedEndpoint(build, {
      fetchPage: (api, {cursor}) =>
        api.places.list({cursor, limit: cursor ? CARDS_PER_PAGE : FIRST_CARDS}),
      providesTags: ['Place'],
      ...keptForAnyone,
    }),
    place: build.query({
      query: id => api => api.places.get(id),
      providesTags: ['Place'],
      ...keptForAnyone,
    }),
    savedPlaces: build.query({
      query: () => api => api.places.listSaved({limit: MAX_SAVED_PLACES}),
      providesTags: [SAVED_PLACES],
      ...keptForUser,
    }),
    setPlaceSaved: build.mutation({
      query:
        ({card, saved}) =>
        api =>
          saved ? api.places.save(card.id) : api.places.unsave(card.id),
      async onQueryStarted({card, saved}, {dispatch, queryFulfilled}) {
        const {undo} = dispatch(
          placeData.util.updateQueryData('savedPlaces', undefined, list => {
            const others = list.items.filter(({id}) => id !== card.id);
            list.items = saved ? [card, ...others] : others;
          }),
        );
        try {
          await queryFulfilled;
        } catch {
          undo();
          return;
        }
        if (saved) {
          // So that it can be read offline without ever having been opened.
          dispatch(placeData.util.prefetch('place', card.id, {}));
        }
        // A fetch that is already under way may bring the list as it was before.
        await dispatch(placeData.util.getRunningQueryThunk('savedPlaces'));
        dispatch(placeData.util.invalidateTags([SAVED_PLACES]));
      },
    }),
  }),
});

export const {usePlaceQuery, useSavedPlacesQuery, useSetPlaceSavedMutation} =
  placeData;

/** The `cards` of all places: a short page first, and the rest in the background. */
export function useCatalog() {
  const query = placeData.useCatalogInfiniteQuery();
  useAllPages(query);
  const {currentData} = query;
  const cards = useMemo(
    () => currentData?.pages.flatMap(page => page.items) ?? [],
    [currentData],
  );
  return {query, cards};
}

/** A route's place. Through a booking, it opens even when no longer published. */
export function useRoutedPlaceQuery({placeId, bookingId}) {
  const published = usePlaceQuery(placeId, {skip: Boolean(bookingId)});
  const booked = useBookingPlaceQuery(bookingId, {skip: !bookingId});
  return bookingId ? booked : published;
}
