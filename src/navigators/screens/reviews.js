export const reviewsScreens = {
  ReviewEditor: {
    path: 'bookings/:bookingId/review',
    access: 'signedIn',
    load: () => import('../../screens/ReviewEditor/ReviewEditor.jsx'),
  },
  MyReviews: {
    path: 'me/reviews',
    access: 'signedIn',
    load: () => import('../../screens/MyReviews/MyReviews.jsx'),
  },
  PlaceReviews: {
    path: 'places/:placeId/reviews',
    access: 'anyone',
    load: () => import('../../screens/PlaceReviews/PlaceReviews.jsx'),
  },
  BlockedAuthors: {
    path: 'me/blocked',
    access: 'signedIn',
    load: () => import('../../screens/BlockedAuthors/BlockedAuthors.jsx'),
  },
};
