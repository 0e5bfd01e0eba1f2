const routesByReason = {
  request: /^RequestForm$/,
  bookings: /^(MyBookings|BookingDetail|VisitPass)$/,
  saved: /^SavedPlaces$/,
  reviews: /^(ReviewEditor|MyReviews|BlockedAuthors)$/,
  feedback: /^SendFeedback$/,
  deletion: /^DeleteAccount$/,
  desk: /^(Inbox|DeskBooking|Today|Availability)$/,
  admin: /^(Admin|SheetImport)/,
};

/** Which of the strings' reasons Welcome gives in place of a route's screen. */
export const reasonToSignIn = routeName =>
  Object.keys(routesByReason).find(reason =>
    routesByReason[reason].test(routeName),
  ) ?? 'welcome';
