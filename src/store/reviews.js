import {refusals} from '@ongi/rules/refusals';
import {MAX_BLOCKED_AUTHORS} from '@ongi/rules/reviews/limits';
import {reviewRefusals} from '@ongi/rules/reviews/refusals';
import {useCallback, useMemo} from 'react';
import {
  keptForAnyone,
  keptForUser,
  pagedEndpoint,
  serverData,
} from './serverData.js';
import {useUser} from './session.js';

const onSuccess =
  (...tags) =>
  (result, error) =>
    error ? [] : tags;

const onRefusal =
  ({code}, recover) =>
  error =>
    error.code === code ? recover(error.details) : Promise.reject(error);

// After a lost reply, a second try finds its work done and must not fail for it.
const save =
  ({id, bookingId, ...content}) =>
  ({reviews}) =>
    id
      ? reviews.edit({id, ...content})
      : reviews
          .add({bookingId, ...content})
          .catch(
            onRefusal(reviewRefusals.alreadyReviewed, ({reviewId}) =>
              reviews.edit({id: reviewId, ...content}),
            ),
          );
const remove =
  id =>
  ({reviews}) =>
    reviews.remove(id).catch(onRefusal(refusals.notFound, () => null));

const reviewData = serverData
  .enhanceEndpoints({addTagTypes: ['BlockedAuthor']})
  .injectEndpoints({
    endpoints: build => ({
      placeReviews: pagedEndpoint(build, {
        fetchPage: (api, query) => api.reviews.listOfPlace(query),
        providesTags: ['Review'],
        ...keptForAnyone,
      }),
      myReviews: pagedEndpoint(build, {
        fetchPage: (api, query) => api.reviews.listMine(query),
        providesTags: ['Review'],
        ...keptForUser,
      }),
      reviewOfBooking: build.query({
        query: bookingId => api => api.reviews.listMine({bookingId}),
        transformResponse: ({items: [review = null]}) => ({review}),
        providesTags: ['Review'],
        ...keptForUser,
      }),
      saveReview: build.mutation({
        query: save,
        invalidatesTags: onSuccess('Review', 'Place'),
      }),
      deleteReview: build.mutation({
        query: remove,
        invalidatesTags: onSuccess('Review', 'Place'),
      }),
      reportReview: build.mutation({
        query: report => api => api.reviews.report(report),
        invalidatesTags: onSuccess('Review'),
      }),
      blockedAuthors: build.query({
        query: () => api =>
          api.reviews.listBlocked({limit: MAX_BLOCKED_AUTHORS}),
        providesTags: ['BlockedAuthor'],
        ...keptForUser,
      }),
      blockAuthor: build.mutation({
        query: reviewId => api => api.reviews.blockAuthorOf(reviewId),
        invalidatesTags: onSuccess('BlockedAuthor'),
      }),
      unblockAuthor: build.mutation({
        query: authorId => api => api.reviews.unblock(authorId),
        invalidatesTags: onSuccess('BlockedAuthor'),
      }),
      reviewQueue: pagedEndpoint(build, {
        fetchPage: (api, query) => api.reviews.listQueue(query),
        providesTags: ['Review'],
      }),
      setReviewHidden: build.mutation({
        query: decision => api => api.reviews.setHidden(decision),
        invalidatesTags: onSuccess('Review', 'Place'),
      }),
      dismissReports: build.mutation({
        query: id => api => api.reviews.dismissReports(id),
        invalidatesTags: onSuccess('Review'),
      }),
    }),
  });

export const {
  useMyReviewsInfiniteQuery,
  useReviewOfBookingQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useReportReviewMutation,
  useBlockedAuthorsQuery,
  useBlockAuthorMutation,
  useUnblockAuthorMutation,
  useReviewQueueInfiniteQuery,
  useSetReviewHiddenMutation,
  useDismissReportsMutation,
} = reviewData;

/** Gives `isBlocked(authorId)`. The server sends everybody the same reviews. */
export function useIsBlocked() {
  const {currentData} = useBlockedAuthorsQuery(undefined, {skip: !useUser()});
  return useCallback(
    authorId => Boolean(currentData?.items.some(({id}) => id === authorId)),
    [currentData],
  );
}

/** A place's reviews, without those by blocked authors. */
export function usePlaceReviewsQuery(placeId) {
  const isBlocked = useIsBlocked();
  const query = reviewData.usePlaceReviewsInfiniteQuery({placeId});
  const pages = query.currentData?.pages;
  const currentData = useMemo(
    () =>
      pages && {
        pages: pages.map(({items}) => ({
          items: items.filter(({author}) => !isBlocked(author.id)),
        })),
      },
    [pages, isBlocked],
  );
  return {...query, currentData};
}
